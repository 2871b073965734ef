import { participantName } from './crew';
import { formatDate } from './dates';
import { formatMargin, profitOf, totalsOf, type Totals } from './figures';
import { formatWon } from './money';
import { payeeName, type WorkerPay } from './payday';
import type { Period } from './period';
import type { LoggedJob } from './records';
import { countOf, groupDigits } from './text';

const BYTE_ORDER_MARK = '\uFEFF';

// Short labelled lines and no columns, since messengers use proportional type. CRLF suits Notepad.
const asText = (lines: string[]): string => lines.map((line) => `${line}\r\n`).join('');

export function reportFileName({ from, to }: Period): string {
  return `work-stats_${formatDate(from, 'compact')}-${formatDate(to, 'compact')}.txt`;
}

export function reportHeader({ from, to }: Period, totals: Totals): string {
  return asText([
    `${BYTE_ORDER_MARK}Bandal work statistics`,
    `Period: ${from} to ${to}`,
    '',
    `Jobs: ${groupDigits(totals.jobs)}`,
    `Total income: ${formatWon(totals.income)}`,
    `Total labour: ${formatWon(totals.labour)}`,
    `Total profit: ${formatWon(profitOf(totals))}`,
    `Margin: ${formatMargin(totals)}`,
  ]);
}

export function reportByWorker(workers: WorkerPay[]): string {
  const lines = workers.map(
    (pay) => `- ${payeeName(pay)}: ${countOf(pay.days, 'day')}, ${formatWon(pay.total)}`,
  );
  return lines.length === 0 ? '' : asText(['', 'By worker:', ...lines]);
}

/** Typed text never starts a line, so it cannot pass for a figure. */
export function reportEntry(job: LoggedJob): string {
  const totals = totalsOf([job]);
  const details = job.details.trim().replace(/\n/g, '\r\n    ');
  return asText([
    '',
    '--------------------',
    `${job.workDate} ${job.name}`,
    ...(details === '' ? [] : [`Details: ${details}`]),
    `Income: ${formatWon(totals.income)}`,
    `Labour: ${formatWon(totals.labour)}`,
    `Profit: ${formatWon(profitOf(totals))}`,
    job.crew.length === 0 ? 'Workers: none' : 'Workers:',
    ...job.crew.map((member) => `- ${participantName(member)}: ${formatWon(member.laborCost)}`),
  ]);
}
