import moment from 'moment';

import { Refusal } from './errors';
import type { Instant, Month, WorkDate } from './records';

export const FIRST_YEAR = 1970;
export const LAST_YEAR = 2099;

const WORK_DATE = 'YYYY-MM-DD';
const DATE_STYLES = {
  plain: 'MMM D, YYYY',
  withWeekday: 'ddd, MMM D, YYYY',
  short: 'ddd, MMM D',
  greeting: 'dddd, MMMM D',
  spoken: 'dddd, MMMM D, YYYY',
  compact: 'YYYYMMDD',
  month: 'MMMM YYYY',
  shortMonth: 'MMM YYYY',
  monthName: 'MMM',
} as const;

// Work dates are stepped in UTC, where every day has 24 hours.
const calendarDay = (date: WorkDate): moment.Moment => moment.utc(date, WORK_DATE);

export function isWorkDate(text: string): boolean {
  const day = moment.utc(text, WORK_DATE, true);
  return day.isValid() && day.year() >= FIRST_YEAR && day.year() <= LAST_YEAR;
}

export function checkWorkDate(date: WorkDate): void {
  if (!isWorkDate(date)) throw new Refusal(`Choose a date from ${FIRST_YEAR} to ${LAST_YEAR}`);
}

/** The phone's local date at that time. */
export function localDate(time: number | Instant): WorkDate {
  return moment(time).format(WORK_DATE);
}

export function millisecondsToMidnight(now: number): number {
  return moment(now).endOf('day').valueOf() + 1 - now;
}

/** Null past either end of the supported years. */
export function stepDate(date: WorkDate, days: number): WorkDate | null {
  const stepped = calendarDay(date).add(days, 'days').format(WORK_DATE);
  return isWorkDate(stepped) ? stepped : null;
}

/** Null past either end of the supported years. */
export function stepMonth(month: Month, months: number): Month | null {
  const stepped = calendarDay(month).add(months, 'months').format(WORK_DATE);
  return isWorkDate(stepped) ? monthOf(stepped) : null;
}

export function monthOf(date: WorkDate): Month {
  return date.slice(0, 7);
}

export function formatDate(date: WorkDate, style: keyof typeof DATE_STYLES): string {
  return calendarDay(date).format(DATE_STYLES[style]);
}

export function toInstant(time: number): Instant {
  return new Date(time).toISOString();
}

export function formatInstant(instant: Instant): string {
  return moment(instant).format('MMM D, YYYY, HH:mm');
}
