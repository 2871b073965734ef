import { expect } from '@playwright/test';

import { asFile, test } from './preview';
import { TEST_LOGIN } from '../../dev/testLogin';
import { drawPhoto } from '../support/drawPhoto';

const { name, password, phone } = TEST_LOGIN;

async function logTwoJobs(user) {
  await user.tap('Workers');
  await user.addWorker('Min');
  await user.addWorker('박서준');
  await user.tap('Back', 'Job Info');
  for (const [job, income, worker, cost] of [
    ['Bathroom waterproofing', '500,000', 'Min', '250,000'],
    ['옥상 우레탄 보수', '300,000', '박서준', '400,000'],
  ]) {
    await user.tap('Previous day');
    await user.sees('No jobs on this date');
    await user.saveJob(job, income);
    await user.tap('Workers on this job');
    await user.pay(worker, cost);
    await user.tap('Back');
  }
}

test('1. a fresh install refuses a mismatched confirmation, then shows no marks', async ({
  open,
}) => {
  const user = await open();
  await user.fill({
    Name: name,
    Password: password,
    'Confirm password': 'other',
    'Mobile number': phone,
  });
  await user.sees('Passwords do not match');
  await expect(user.button('Save')).toBeDisabled();
  await user.setUp();
  await user.sees('Select a date, then Job Info to log work');
  await expect(user.byId(/^mark-/)).toHaveCount(0);
});

test('2. five wrong passwords lock the field for 30 s, then the right one works', async ({
  user,
}) => {
  await user.page.reload();
  await expect(user.field('Password')).toBeFocused();
  for (const message of [/4 tries/, /3 tries/, /2 tries/, /1 try/, /Too many tries/]) {
    await user.unlock('wrong');
    await user.sees(message);
  }
  await user.page.reload();
  await expect(user.field('Password')).not.toBeEditable();
  await user.page.clock.fastForward(30_000);
  await user.unlock();
  await user.sees(`Hello, ${name}`);
});

test('3. a worker is added to the empty list', async ({ user }) => {
  await user.tap('Workers');
  await user.sees('Register workers to pick them on jobs');
  await user.addWorker('Min', '01012345678');
  await user.sees('Min', '010-1234-5678');
});

test('4. a job marks its date with a blue semicircle until it is deleted', async ({ user }) => {
  await user.tap(/January 10,/, 'Job Info');
  await user.saveJob('Bathroom waterproofing', '500,000');
  await user.tap('Back');
  await expect(user.byId('mark-2027-01-10')).toHaveCSS('background-color', 'rgb(22, 104, 227)');
  await expect(user.byId('day-2027-01-10')).toHaveAccessibleName('Sunday, January 10, 2027, 1 job');
  await user.tap(/^Bathroom/, 'Delete', 'Delete', 'Back');
  await user.sees('Select a date, then Job Info to log work');
  await expect(user.byId(/^mark-/)).toHaveCount(0);
});

test('5. a worker is not added twice, and a changed cost changes the profit', async ({ user }) => {
  await user.tap('Workers');
  await user.addWorker('Min');
  await user.tap('Back', 'Job Info');
  await user.saveJob('Bathroom waterproofing', '500,000');
  await user.tap('Workers on this job');
  await user.pay('Min', '200,000');
  await user.chooseWorker('Min');
  await user.sees('Min is already on this job. Change the cost instead.');
  await user.fill({ 'Labour cost': '250,000' });
  await user.tap('Add (Modify)');
  await user.seesFigures({ 'Total labour': '₩250,000', Profit: '₩250,000' });
  await expect(user.button('Min')).toHaveCount(1);
});

test('6. with no workers, Job Participants links to Workers', async ({ user }) => {
  await user.tap('Job Info');
  await user.saveJob('Roof repair', '');
  await user.tap('Workers on this job');
  await user.sees('No saved workers');
  await user.tap('Workers');
  await user.sees('Register workers to pick them on jobs');
});

test('7. a denied camera offers settings, and the album still gives a thumbnail', async ({
  open,
}) => {
  const user = await open('/?camera=denied');
  await user.setUp();
  await user.tap('Job Info', 'Add photo', 'Camera');
  await user.sees('Camera access is off', 'Open settings');
  await user.pickFiles('Album', asFile(await drawPhoto().toBuffer()));
  await expect(user.button('Photo 1').locator('img')).toHaveJSProperty('naturalWidth', 60);
});

test('8. the month’s query gives income, labour, profit and margin', async ({ user }) => {
  await logTwoJobs(user);
  await user.tap('Back', 'Statistics', 'Query');
  await user.seesFigures({
    Jobs: '2',
    Income: '₩800,000',
    Labour: '₩650,000',
    Profit: '₩150,000',
    Margin: '18.8%',
  });
  await expect(user.text('−₩100,000')).toHaveCSS('color', 'rgb(190, 18, 60)');
  await user.tap('To', /January 30,/);
  await expect(user.button('Print')).toBeDisabled();
});

test('9. From after To blocks Query with a message', async ({ user }) => {
  await user.tap('Statistics', 'Query');
  await user.sees('No jobs in this period');
  await expect(user.button('Print')).toBeDisabled();
  await user.tap('From', 'Next month', /February 3,/);
  await user.sees(/From is later than To/);
  await expect(user.button('Query')).toBeDisabled();
});

test('10. Print gives a text file with both jobs, their workers and the totals', async ({
  user,
}) => {
  await logTwoJobs(user);
  await user.tap('Back', 'Statistics', 'Query');
  const report = await user.download('Print');
  expect(report.name).toBe('work-stats_20270101-20270131.txt');
  expect([...report.buffer.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  for (const part of [
    'Bathroom waterproofing',
    '옥상 우레탄 보수',
    '- Min: ₩250,000',
    '- 박서준: ₩400,000',
    'Total income: ₩800,000',
    'Total labour: ₩650,000',
    'Total profit: ₩150,000',
  ]) {
    expect(String(report.buffer)).toContain(part);
  }
});

test('11. a backup restores everything into a new browser profile', async ({ user, open }) => {
  await logTwoJobs(user);
  await user.tap('Add photo');
  await user.pickFiles('Album', asFile(await drawPhoto().toBuffer()));
  await user.button('Photo 1').waitFor();
  await user.tap('Back', 'Documents', 'New document');
  await user.fill({ Title: '자재 거래처', Body: 'Primer 2통' });
  await user.tap('Back');
  await user.sees('1 document');
  await user.tap('Back', 'Settings', 'Backup / Restore');
  const backup = await user.download('Create backup');

  const moved = await open();
  await moved.tap('Backup / Restore');
  await moved.pickFiles('Restore', { ...backup, name: 'from a messenger.bin' });
  await moved.seesFigures({
    Jobs: '2',
    Photos: '1',
    Workers: '2',
    Participants: '2',
    Documents: '1',
  });
  await moved.tap('Replace data', 'Done');
  await moved.unlock();
  await moved.seesFigures({ Profit: '₩150,000' });
  await moved.tap(/January 17,/, /^옥상/);
  await expect(moved.button('Photo 1').locator('img')).toHaveJSProperty('naturalWidth', 60);
  await moved.tap('Back', 'Settings', 'Backup / Restore');
  const again = await moved.download('Create backup');
  expect(JSON.parse(again.buffer)).toEqual({
    ...JSON.parse(backup.buffer),
    createdAt: expect.any(String),
  });
});

test('12. a file that is not a backup is refused, and the data is unchanged', async ({ user }) => {
  await logTwoJobs(user);
  await user.tap('Back', 'Settings', 'Backup / Restore');
  await user.pickFiles('Restore', asFile('{"shopping": ["primer"]}', 'backup.json'));
  await user.sees('Not a valid backup');
  await user.page.reload();
  await user.unlock();
  await user.seesFigures({ Income: '₩800,000', Labour: '₩650,000' });
});
