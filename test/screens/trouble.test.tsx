import fs from 'node:fs';

import { screen } from '@testing-library/react-native';

import { openApp, openUnlocked, sees, tap, unlock } from '../support/onScreen';
import { ownedPhone } from '../support/runningApp';
import { version1Backup } from '../support/version1';

test('a damaged log offers Try again and Restore, and the restore brings the records back', async () => {
  const phone = await ownedPhone();
  fs.writeFileSync(phone.databasePath, 'Not SQLite '.repeat(999));
  phone.willPickFile(version1Backup());
  await openApp(phone);
  await tap('Try again');
  sees('The log could not be opened');
  await tap('Restore', 'Restore', 'Replace data', 'Done');
  await unlock();
  sees('₩150,000');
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
  sees('Something went wrong');
  console.error.mockReset();
  phone.wall = wall;
  await tap('Try again');
  sees('Select a date, then Job Info to log work');
});
