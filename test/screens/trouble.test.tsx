import fs from 'node:fs';

import { screen } from '@testing-library/react-native';

import { setErrorReporter } from '../../src/domain/errors';
import { spoilPage } from '../support/damage';
import { version1Backup } from '../support/fixtures';
import { leaveApp, openApp, openUnlocked, sees, settle, tap, unlock } from '../support/onScreen';
import { MINUTE, ownedPhone } from '../support/runningApp';

let reported;
beforeEach(() => {
  reported = [];
  setErrorReporter((error) => reported.push(error.message));
});

test('errors of a launch, a read, a save and a clean-up reach the reporter, and a refusal does not', async () => {
  const phone = await ownedPhone({ jobs: 1, photos: 1 });
  const failOnce = (step, message) => {
    phone.beforeStep = (name) => {
      if (name !== step) return;
      phone.beforeStep = () => undefined;
      throw new Error(message);
    };
  };
  failOnce('exec', 'launch');
  await openApp(phone);
  await tap('Try again');
  await unlock('wrong');
  await unlock();
  failOnce('all', 'read');
  await tap('Workers', 'Back', /January 13,/, /Profit/);
  failOnce('run', 'save');
  await tap('Add (Modify)');
  failOnce('remove', 'clean-up');
  await tap('Delete', 'Delete');
  expect(reported).toEqual(['launch', 'read', 'save', 'clean-up']);
});

test('a damaged log offers Try again and Restore, and the restore brings the records back', async () => {
  const phone = await ownedPhone();
  fs.writeFileSync(phone.databasePath, 'Not SQLite '.repeat(999));
  phone.willPickFile(version1Backup());
  await openApp(phone);
  await tap('Try again');
  await tap('Details');
  sees('The log could not be opened', /file is not a database/);
  expect(screen.queryByText('Repair')).toBeNull();
  await tap('Restore', 'Replace data', 'Done');
  await unlock();
  sees('₩150,000');
});

test('a backup finds damage, Repair says what is lost, and Settings removes the old log', async () => {
  const phone = await ownedPhone({ jobs: 2, photos: 4 });
  await openUnlocked(spoilPage(phone, 'documents', (page) => page.fill(0)));
  await tap('Settings', 'Backup / Restore', 'Create backup');
  sees('Its file is damaged. Nothing has been erased.');
  await tap('Repair');
  sees('These will be missing', /^2 documents\./);
  await tap('Repair');
  await unlock();
  await tap('Settings');
  sees('It takes 1 MB. The repair could not read 2 documents.');
  await tap('Remove it', 'Remove');
  expect(screen.queryByText(/damaged log/)).toBeNull();
  expect(phone.files()).toHaveLength(5);
});

test('the finished backup names the job of a photo that it left out', async () => {
  const phone = await ownedPhone({ jobs: 1, photos: 2 });
  const [{ name }] = phone.sql('SELECT name FROM jobs');
  phone.put(phone.files().at(-1), '');
  await openUnlocked(phone);
  await tap('Settings', 'Backup / Restore', 'Create backup');
  sees('Left out: 1 photo that could not be read', `${name}, Jan 13, 2027`);
});

test('a log from a newer version says to update, and offers no Restore', async () => {
  const phone = await ownedPhone();
  phone.sql('PRAGMA user_version = 99');
  await openApp(phone);
  sees(/Update the app/);
  expect(screen.queryByText('Restore')).toBeNull();
});

test('a crash while drawing gives an error screen with a way back', async () => {
  const phone = await openUnlocked(await ownedPhone());
  const { wall } = phone;
  // React reports the error that the boundary catches.
  console.error.mockImplementation(() => undefined);
  phone.wall = Symbol('not a time');
  await tap('Statistics');
  await tap('Details');
  sees('Something went wrong', /^TypeError at /);
  expect(reported).toEqual([expect.stringContaining('Symbol')]);
  console.error.mockReset();
  phone.wall = wall;
  await tap('Try again');
  sees('Select a date, then Job Info to log work');
});

test.each([
  ['in front', () => settle(60 * MINUTE)],
  ['in the background', (phone) => leaveApp(phone, () => undefined)],
])('an export goes after a day %s, with no restart and no unlock', async (_place, wait) => {
  const phone = await openApp(await ownedPhone());
  phone.put(`cache/exports/${phone.wall}/report.txt`, 'Total');
  phone.pass(1440 * MINUTE);
  await wait(phone);
  expect(phone.files()).toEqual(['kept/log/bandal.db']);
});
