// `npm test` runs this file again in Seoul, Los Angeles and Kiritimati.
import fc from 'fast-check';

import {
  formatDate,
  formatDateList,
  isWorkDate,
  localDate,
  millisecondsToMidnight,
  stepDate,
  stepMonth,
} from '../../src/domain/dates';
import { wholeMonth } from '../../src/domain/period';
import { formatPhotoTime, timeTaken } from '../../src/domain/photoRules';
import { phoneWithVersion1 } from '../support/fixtures';
import { addJob, unlocked } from '../support/runningApp';

const local = (text) => new Date(text).getTime();

// A leap day, both of Los Angeles's clock changes, and a year's end.
const DAYS = ['2027-01-14', '2028-02-29', '2027-03-14', '2027-11-07', '2026-12-31'];

describe.each(DAYS)('on %s', (day) => {
  test.each(['00:00', '07:30', '23:30', '23:59:59.999'])(
    'a job logged at %s lands on that date',
    async (time) => {
      const app = await unlocked();
      app.phone.wall = local(`${day}T${time}`);
      await addJob(app, { workDate: localDate(app.clock.now()) });
      expect((await app.ledger.month(day.slice(0, 7))).jobsPerDate).toEqual({ [day]: 1 });
    },
  );

  test('the midnight timer ends on the first millisecond of the next date', () => {
    const now = local(`${day}T00:30`);
    const midnight = now + millisecondsToMidnight(now);
    expect([localDate(midnight - 1), localDate(midnight)]).toEqual([day, stepDate(day, 1)]);
  });
});

test('jobs logged at 07:30 in Seoul stay on their dates in this zone', async () => {
  const app = await unlocked(phoneWithVersion1());
  expect((await app.ledger.month('2027-01')).jobsPerDate).toEqual({
    '2027-01-01': 1,
    '2027-01-31': 1,
  });
  expect(formatDate('2027-01-01', 'withWeekday')).toBe('Fri, Jan 1, 2027');
});

test('a step is one calendar day, on any day of the supported years', () => {
  const day = (number) => new Date(number * 86_400_000).toISOString().slice(0, 10);
  fc.assert(
    fc.property(fc.nat(47_480), (number) => {
      expect(stepDate(day(number), 1)).toBe(day(number + 1));
      expect(stepDate(day(number + 1), -1)).toBe(day(number));
    }),
    // Kiritimati's clocks skipped 31 December 1994.
    { numRuns: 1000, examples: [[9129], [9130]] },
  );
});

test('dates end with 1970 and 2099, and February has its real length', () => {
  expect([stepDate('1970-01-01', -1), stepDate('2099-12-31', 1), stepMonth('2099-12', 1)]).toEqual([
    null,
    null,
    null,
  ]);
  expect(['2028-02-29', '2027-02-29', '2027-1-4'].map(isWorkDate)).toEqual([true, false, false]);
  expect(wholeMonth('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test.each([
  ['2022:08:14 14:12:31', 'Aug 14, 2022, 14:12'],
  ['0000:00:00 00:00:00', 'Added Jan 14, 2027, 10:42'],
  ['    :  :     :  :  ', 'Added Jan 14, 2027, 10:42'],
  [null, 'Added Jan 14, 2027, 10:42'],
])('a photo with the EXIF time %j shows %s', (exifTime, shown) => {
  expect(formatPhotoTime(timeTaken(exifTime, local('2027-01-14T10:42')))).toBe(shown);
});

test('chosen dates are listed in runs, by month', () => {
  const dates = ['2027-01-22', '2027-01-20', '2028-02-01', '2027-01-25', '2027-01-21'];
  expect(formatDateList(dates, '2027-01-14')).toBe('Jan 20–22, 25 · Feb 1 (2028)');
});
