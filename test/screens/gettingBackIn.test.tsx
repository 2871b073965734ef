import { screen, within } from '@testing-library/react-native';

import { TEST_LOGIN } from '../../dev/testLogin';
import { version1Backup } from '../support/fixtures';
import { holdAt } from '../support/holdAt';
import {
  button,
  field,
  fill,
  leaveApp,
  openApp,
  sees,
  settle,
  tap,
  unlock,
} from '../support/onScreen';
import { MINUTE, ownedPhone } from '../support/runningApp';

const { password, phone: number } = TEST_LOGIN;
const firstOnSheet = () => within(screen.getByTestId('sheet')).getAllByRole('button')[0];

async function phoneWithBackup(jobs) {
  const phone = await ownedPhone({ jobs });
  phone.willPickFile(version1Backup());
  return phone;
}

test.each([
  ['by Forgot password', 'Set a new password', ['Forgot password?', 'Restore a backup'], null],
  ['with the number', 'Set a new password', ['Backup / Restore'], number],
  ['with the password', 'Done', ['Backup / Restore'], password],
])('a restore %s leads with %s', async (_way, first, taps, secret) => {
  await openApp(await phoneWithBackup(secret ? 1 : 0));
  await tap(...taps, 'Restore');
  if (secret) {
    await fill({ Password: secret });
    await tap('Continue');
  }
  await tap('Replace data');
  expect(firstOnSheet()).toHaveAccessibleName(first);
  sees(/until you unlock, close Bandal, or leave it for five minutes/);
});

test('after six minutes in the file picker, Login leads on to the restore and a new password', async () => {
  const phone = await phoneWithBackup(2);
  for (const table of ['jobs', 'documents']) phone.sql(`UPDATE ${table} SET updated_at = '2030'`);
  phone.sql("UPDATE workers SET updated_at = '2030' WHERE name = 'Min'");
  const device = phone.device();
  const { pick } = device.exchange;
  let choose;
  device.exchange.pick = () => new Promise((resolve) => (choose = () => resolve(pick())));
  await openApp(phone, device);
  const startRestore = async (way) => {
    await tap(way, 'Restore');
    sees('Forgot it? Type your mobile number here.');
    await fill({ Password: number });
    await tap('Continue');
  };

  await startRestore('Backup / Restore');
  await leaveApp(phone, () => phone.pass(6 * MINUTE));
  choose();
  await settle();
  sees('The restore is not finished');
  await startRestore('Go on with it');
  sees(/including 2 jobs, 1 worker and 2 documents changed after/);
  await tap('Replace data', 'Done');

  await leaveApp(phone, () => phone.pass(3000));
  await unlock('forgotten');
  await tap('Set a new password');
  await fill({ 'Mobile number': number, 'New password': '2468', 'Confirm password': '2468' });
  await tap('Save');
  expect(screen.queryByText(/tries left|Set a new password/)).toBeNull();
  await unlock('2468');
  expect(button('Job Info')).toBeOnTheScreen();
});

test('Erase everything asks a last question, and forgets the number on leaving', async () => {
  const phone = await openApp(await ownedPhone({ jobs: 1 }));
  await tap('Forgot password?');
  expect(field('Mobile number')).toHaveProp('placeholder', 'Your mobile number');
  for (const leave of [
    () => tap('Erase everything', 'Cancel'),
    () => tap('Restore a backup', 'Back'),
    () => tap('Erase everything').then(() => leaveApp(phone, () => phone.pass(1000))),
  ]) {
    await fill({ 'Mobile number': number });
    await leave();
    expect(field('Mobile number')).toHaveDisplayValue('');
  }
  expect(phone.sql('SELECT id FROM jobs')).toHaveLength(1);
});

test('erasing gives way between folders and shows its progress, after a kill too', async () => {
  const phone = await ownedPhone({ jobs: 2, photos: 4 });
  const device = phone.device();
  let draw;
  device.scheduler.yieldToScreen = () => new Promise((resolve) => (draw = resolve));
  await openApp(phone, device);
  await tap('Forgot password?');
  await fill({ 'Mobile number': number });
  await tap('Erase everything', 'Erase');
  draw();
  await settle();
  sees('Erasing everything', /^33%/);
  expect(phone.files().length).toBeGreaterThan(2);
  screen.unmount();

  const killed = phone.snapshot();
  const hold = holdAt(killed, 'remove');
  await openApp(killed);
  sees('Erasing everything');
  hold.release();
  await settle();
  sees('Set up your log');
  expect(killed.files()).toEqual(['kept/log/bandal.db']);
});
