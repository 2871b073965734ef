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
  fullMonthName: 'MMMM',
  monthAndDay: 'MMM D',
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

/** "Jan 11 to Jan 16, 2027". */
export function formatDateRange(from: WorkDate, to: WorkDate): string {
  if (from === to) return formatDate(to, 'plain');
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, sameYear ? 'monthAndDay' : 'plain')} to ${formatDate(to, 'plain')}`;
}

/** "Jan 20–22, 25 · Feb 1", with the year where it is not that of `near`. */
export function formatDateList(dates: WorkDate[], near: WorkDate): string {
  const sorted = [...dates].sort();
  const months = [...new Set(sorted.map(monthOf))].map((month) => {
    const days = sorted
      .filter((date) => monthOf(date) === month)
      .map((date) => Number(date.slice(-2)));
    const runs = days
      .filter((day) => !days.includes(day - 1))
      .map((first) => {
        const last = days.find((day) => day >= first && !days.includes(day + 1));
        return last === first ? first : `${first}–${last}`;
      });
    const year = month.slice(0, 4);
    return `${formatDate(month, 'monthName')} ${runs.join(', ')}${near.startsWith(year) ? '' : ` (${year})`}`;
  });
  return months.join(' · ');
}

export function toInstant(time: number): Instant {
  return new Date(time).toISOString();
}

export function formatInstant(instant: Instant): string {
  return moment(instant).format('MMM D, YYYY, HH:mm');
}
