import type { LoggedJob, WorkDate } from './records';
import { groupDigits } from './text';

export interface Totals {
  jobs: number;
  income: number;
  labour: number;
}

export interface SearchTotals extends Totals {
  photos: number;
  /** Both null when no job matches. */
  first: WorkDate | null;
  last: WorkDate | null;
}

export function totalsOf(jobs: LoggedJob[]): Totals {
  return {
    jobs: jobs.length,
    income: jobs.reduce((sum, job) => sum + job.income, 0),
    labour: jobs.flatMap((job) => job.crew).reduce((sum, member) => sum + member.laborCost, 0),
  };
}

export function profitOf({ income, labour }: Totals): number {
  return income - labour;
}

/** One decimal, rounded half away from zero. BigInt, because profit × 2,000 can pass 2^53. */
export function formatMargin(totals: Totals): string {
  if (totals.income === 0) return '–';
  const profit = profitOf(totals);
  const income = BigInt(totals.income);
  const tenths = (BigInt(Math.abs(profit)) * 2000n + income) / (2n * income);
  const sign = profit < 0 && tenths > 0n ? '−' : '';
  return `${sign}${groupDigits(String(tenths / 10n))}.${tenths % 10n}%`;
}
