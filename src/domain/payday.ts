import { participantName } from './crew';
import { formatDate, formatDateRange } from './dates';
import { formatWon } from './money';
import type { Period } from './period';
import type { LoggedJob } from './records';
import { countOf } from './text';

/** A worker under today's name. Deleted workers have no id, and go by their saved name. */
export interface Payee {
  workerId: string | null;
  name: string;
}

export interface WorkerPay extends Payee {
  /** Different dates. */
  days: number;
  total: number;
}

/** Android closes an app that hands another too long a message. */
export const JOBS_PER_STATEMENT = 1_000;

export function payeeKey({ workerId, name }: Payee): string {
  return workerId ?? `deleted ${name}`;
}

export function payeeName({ workerId, name }: Payee): string {
  return participantName({ workerId, workerNameSnapshot: name });
}

export function payOn({ crew }: LoggedJob, payee: Payee): number {
  return crew
    .filter(
      ({ workerId, workerNameSnapshot: name }) => payeeKey({ workerId, name }) === payeeKey(payee),
    )
    .reduce((sum, member) => sum + member.laborCost, 0);
}

/** A message for the worker. It holds no income, profit, details or anyone else's pay. */
export function payStatement(payee: Payee, { from, to }: Period, jobs: LoggedJob[]): string {
  const days = new Set(jobs.map((job) => job.workDate)).size;
  const total = jobs.reduce((sum, job) => sum + payOn(job, payee), 0);
  const style = from.slice(0, 4) === to.slice(0, 4) ? 'short' : 'withWeekday';
  return [
    `Pay for ${payee.name}`,
    formatDateRange(from, to),
    '',
    ...jobs.map(
      (job) => `${formatDate(job.workDate, style)} · ${job.name}: ${formatWon(payOn(job, payee))}`,
    ),
    '',
    `Total for ${countOf(days, 'day')}: ${formatWon(total)}`,
  ].join('\n');
}
