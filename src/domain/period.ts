import moment from 'moment';

import type { Month, WorkDate } from './records';

/** Both ends are included. */
export interface Period {
  from: WorkDate;
  to: WorkDate;
}

const LONGEST_YEARS = 5;

export function wholeMonth(month: Month): Period {
  return { from: `${month}-01`, to: `${month}-${moment.utc(month).daysInMonth()}` };
}

export function periodProblem({ from, to }: Period): string | null {
  if (from > to) return 'From is later than To. Choose an earlier From or a later To.';
  // Compared as text, so that five years from 29 February end with 28 February.
  const anniversary = `${moment.utc(from).year() + LONGEST_YEARS}${from.slice(4)}`;
  return to < anniversary ? null : `A period can be at most ${LONGEST_YEARS} years. Shorten it.`;
}
