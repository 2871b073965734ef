import { expect } from '@playwright/test';

import { drag, test } from './preview';
import { SMALL_PHONE } from '../../dev/browser/screenSizes';

test('today is logged as a repeat of yesterday’s four-worker job in two taps', async ({
  veteran,
}) => {
  await veteran.tap('Job Info', /^Repeat /);
  await veteran.sees(
    'Tue, Jan 19, 2027',
    '박서준, 이하늘, Nguyễn Văn An, 최지우 · ₩600,000',
    'Photos 0/10',
  );
  await expect(veteran.field('Job name')).toHaveValue('욕실방수공사');
  await expect(veteran.field('Income')).toHaveValue('');
});

test('a three-year-old job is two taps and a word away', async ({ veteran }) => {
  await veteran.tap('Choose month', 'Choose year', '2024', 'Jan 2024', 'Job Info');
  await veteran.saveJob('한옥기와교체', '900000');
  await veteran.tap('Back', 'Today');

  await veteran.tap('Search jobs');
  await expect(veteran.field('Search')).toBeFocused();
  await veteran.page.keyboard.insertText('기와');
  await expect(veteran.byId('match')).toHaveText('기와');
  await veteran.tap(/한옥/);
  await veteran.sees('Mon, Jan 1, 2024', 'Edit job');
  await expect(veteran.field('Income')).toHaveValue('900,000');
});

test('search loads more on scroll, and draws only the rows near view', async ({ veteran }) => {
  await veteran.tap('Search jobs');
  await veteran.fill({ Search: '호' });
  await veteran.sees(/^400 jobs · /);
  await expect(async () => {
    await veteran.byId('rows').evaluate((list) => list.scrollBy(0, 1500));
    expect(await veteran.text(/^\w+ \d+, 2022$/).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [100] });
  await expect.poll(() => veteran.button(/Profit/).count()).toBeLessThan(80);
});

test('a job is copied to two dates without its income, then moved with its photos', async ({
  veteran,
}) => {
  await veteran.tap(/January 18,/, /Profit/, 'More', 'Copy to dates', 'Next month');
  await veteran.tap(/February 1,/, /February 2,/, 'Copy');
  await veteran.tap('More', 'Move to date', 'Next month', /February 3,/, 'Move');
  await veteran.sees('Wed, Feb 3, 2027', 'Photos 3/10');
  await veteran.tap('Back');
  await veteran.seesFigures({ Income: '₩1,200,000', Labour: '₩1,800,000', Profit: '−₩600,000' });
  await expect(veteran.byId(/^mark-/)).toHaveCount(3);
});

test('a double click on Add (Modify) saves one job', async ({ user }) => {
  await user.tap('Job Info');
  await user.fill({ 'Job name': 'Roof repair', Income: '1000' });
  await user.button('Add (Modify)').dblclick();
  await user.sees('Job saved');
  await user.tap('Back');
  await user.seesFigures({ Income: '₩1,000' });
});

test('the money field groups digits without throwing the caret', async ({ user }) => {
  await user.tap('Job Info');
  const income = user.field('Income');
  const keys = async (...names) => {
    for (const key of names) await income.press(key);
  };
  await income.pressSequentially('1250000');
  await expect(income).toHaveValue('1,250,000');
  await keys('Home', 'ArrowRight', '7', '8');
  await expect(income).toHaveValue('178,250,000');
  await keys('ArrowRight', 'Backspace', '9');
  await expect(income).toHaveValue('179,250,000');
  await keys('Delete');
  await expect(income).toHaveValue('17,950,000');
  await income.fill('2 480 000원');
  await expect(income).toHaveValue('2,480,000');

  await income.fill('500000');
  await keys('Home', 'ArrowRight', 'ArrowRight', 'Shift+ArrowRight', 'Shift+ArrowRight', '0');
  await expect(income).toHaveValue('500,000');
  await income.clear();
  await income.pressSequentially('180000,50');
  await user.sees(/no decimals/);
  await income.fill('50,000\n3,000');
  await user.sees(/Enter one amount/);
});

test.describe('on a small touch screen', () => {
  test.use({ hasTouch: true, screenSize: SMALL_PHONE });

  test('months of six, four and five weeks are a swipe apart, and each fits', async ({
    veteran,
  }) => {
    for (const lastDay of ['2027-01-31', '2027-02-28', '2027-03-31']) {
      await expect(veteran.byId(`day-${lastDay}`)).toBeInViewport({ ratio: 0.99 });
      await drag(veteran, [
        [260, 250],
        [60, 255],
      ]);
    }
    await veteran.tap('Choose month', 'Previous year', 'Mar 2026');
    await veteran.byId('day-2026-03-31').waitFor();
    await drag(veteran, [
      [60, 250],
      [260, 250],
    ]);
    await expect(veteran.byId('day-2026-02-28')).toBeInViewport({ ratio: 0.99 });
  });
});

for (const [timezoneId, instant] of [
  ['Asia/Seoul', '2028-02-29T07:30+09:00'],
  ['America/Los_Angeles', '2028-02-29T23:30-08:00'],
  ['Pacific/Kiritimati', '2028-02-29T00:10+14:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a job logged today lands on the local date', async ({ open }) => {
      const user = await open('/', new Date(instant));
      await user.setUp();
      await user.tap('Job Info');
      await user.saveJob('Roof repair', '1');
      await user.tap('Back');
      await expect(user.byId('mark-2028-02-29')).toBeVisible();
      await expect(user.byId(/^day-2028-02/)).toHaveCount(29);
    });
  });
}
