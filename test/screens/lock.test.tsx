import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Provider } from 'react-redux';

import { TEST_LOGIN } from '../../dev/testLogin';
import { version1Backup } from '../support/fixtures';
import {
  button,
  everythingMounted,
  field,
  fill,
  leaveApp,
  openApp,
  openUnlocked,
  pressSystemBack,
  sees,
  settle,
  tap,
  unlock,
} from '../support/onScreen';
import { MINUTE, ownedPhone } from '../support/runningApp';
import { TestPhone } from '../support/TestPhone';

const { password, phone: number } = TEST_LOGIN;

test('Setup waits with "too short" until a pause, and names a field that was skipped', async () => {
  await openApp(new TestPhone());
  await fill({ Password: 'ab' });
  expect(screen.queryAllByRole('alert')).toEqual([]);
  await settle(1500);
  fireEvent(field('Confirm password'), 'focus');
  sees('Use 4 to 20 characters', 'Enter your name');

  await tap('Show password');
  expect(field('Password').props).toMatchObject({
    secureTextEntry: false,
    keyboardType: Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password',
  });
});

test('Login has the focus, Enter unlocks, and the busy state is up before hashing starts', async () => {
  const phone = await ownedPhone();
  const device = phone.device();
  let paint;
  device.scheduler.afterPaint = () => new Promise((resolve) => (paint = resolve));
  await openApp(phone, device);
  expect(field('Password')).toHaveProp('autoFocus', true);
  const { store } = screen.UNSAFE_getByType(Provider).props;
  const states = [];
  store.subscribe(() => states.push(JSON.stringify(store.getState())));

  await fill({ Password: password });
  fireEvent(field('Password'), 'submitEditing');
  await settle();
  expect(screen.UNSAFE_getByType('ActivityIndicator')).toBeTruthy();
  paint();
  await settle();
  sees(`Hello, ${TEST_LOGIN.name}`);
  expect(states.join()).toContain('"open"');
  expect(states.join()).not.toContain(password);
});

test('the 123 switch gives the number pad, keeps what was typed, and is remembered', async () => {
  let phone = await openApp(await ownedPhone());
  for (const isOn of [true, false]) {
    await fill({ Password: '24' });
    await tap('Number pad');
    expect(field('Password')).toHaveDisplayValue('24');
    screen.unmount();
    phone = await openApp(phone.snapshot());
    const { keyboardType, secureTextEntry, autoFocus } = field('Password').props;
    expect([keyboardType === 'number-pad', secureTextEntry, autoFocus]).toEqual([isOn, true, true]);
    expect(screen.getByRole('button', { name: 'Number pad', selected: isOn })).toBeOnTheScreen();
  }
});

test('five wrong tries lock the field for 30 s, through a restart', async () => {
  const first = await openApp(await ownedPhone());
  for (const message of [
    '4 tries left',
    '3 tries left',
    '2 tries left',
    '1 try left',
    'Try again in 30 s',
  ]) {
    await unlock('wrong');
    sees(new RegExp(message));
  }
  screen.unmount();
  first.pass(6000);

  const phone = await openApp(first.snapshot());
  sees('Too many tries. Try again in 24 s');
  expect(field('Password')).toBeDisabled();
  phone.pass(24_000);
  await settle(250);
  await unlock();
  expect(button('Job Info')).toBeOnTheScreen();
});

test('Login drops its count of tries once they were spent or cleared elsewhere', async () => {
  await openApp(await ownedPhone());
  await unlock('wrong');
  sees('Wrong password. 4 tries left');
  await tap('Change password');
  await fill({ 'Old password': 'wrong', 'New password': password, 'Confirm password': password });
  await tap('Save', 'Back');
  expect(everythingMounted().join()).not.toContain('4 tries');
});

test('the right password on the fifth try never shows "Too many tries"', async () => {
  const phone = await ownedPhone();
  phone.sql('UPDATE profile SET failed_attempts = 4');
  const device = phone.device();
  let paint;
  device.scheduler.afterPaint = () => new Promise((resolve) => (paint = resolve));
  await openApp(phone, device);
  await unlock();
  expect(phone.sql('SELECT failed_attempts FROM profile')).toEqual([{ failed_attempts: 5 }]);
  expect(screen.queryByText(/Too many tries/)).toBeNull();
  paint();
  await settle();
  sees(`Hello, ${TEST_LOGIN.name}`);
});

test('the app is covered from leaving until the return is judged, and hidden from the switcher', async () => {
  const phone = await openUnlocked(await ownedPhone({ jobs: 3 }));
  expect(phone.screenshotsAllowed).toBe(false);
  for (const place of ['background', 'foreground']) {
    act(() => phone.place.set(place));
    expect(screen.getByTestId('away-cover')).toBeOnTheScreen();
    expect(screen.queryAllByText(/₩/)).toEqual([]);
  }
  await settle();
  sees(/₩/);
  await tap('Settings', 'Allow screenshots');
  expect(phone.screenshotsAllowed).toBe(true);
});

test('setting the clock back a day relocks, and Back from Login shows nothing private', async () => {
  const phone = await openApp(await ownedPhone({ jobs: 3 }));
  const loginAlone = everythingMounted();
  await unlock();
  await tap('Workers', 'Min', 'Save');
  sees('Worker saved');
  await leaveApp(phone, () => (phone.wall -= 1440 * MINUTE));
  expect(await pressSystemBack()).toBe(false);
  expect(everythingMounted()).toEqual(loginAlone);
});

test('the password changes from Login and from Settings, and details ask for it', async () => {
  const change = async (from, to) => {
    await tap('Change password');
    await fill({ 'Old password': from, 'New password': to, 'Confirm password': to });
    await tap('Save');
  };
  await openApp(await ownedPhone());
  await change(password, `${password} 2`);
  await unlock(`${password} 2`);
  await tap('Settings');
  await change(`${password} 2`, `${password} 3`);

  await tap('Name and mobile number');
  await fill({ Name: 'Doyun', Password: password });
  await tap('Save');
  sees('Wrong password. 4 tries left');
  await fill({ Password: `${password} 3` });
  await tap('Save', 'Lock now');
  await unlock(`${password} 3`);
  await tap('Back');
  sees('Hello, Doyun');
});

test('the wipe ends on Setup, and the next owner finds nothing of the last', async () => {
  const phone = await openUnlocked(await ownedPhone({ jobs: 3 }));
  await tap('Workers', 'Add worker');
  await fill({ Name: 'Half typed' });
  await leaveApp(phone, () => phone.pass(5 * MINUTE));
  await tap('Forgot password?');
  await fill({ 'Mobile number': number });
  await tap('Erase everything', 'Erase');

  await fill({
    Name: 'Next',
    Password: password,
    'Confirm password': password,
    'Mobile number': number,
  });
  await tap('Save');
  sees('Hello, Next', 'Select a date, then Job Info to log work');
});

test('Create backup asks for the password while locked, and never says "saved" after a share', async () => {
  const phone = await openApp(await ownedPhone({ jobs: 3 }));
  await tap('Backup / Restore');
  sees('No backup file on record yet.');
  await tap('Create backup');
  expect(phone.files()).toEqual(['kept/log/bandal.db']);
  await fill({ Password: password });
  await tap('Continue');
  sees('Backup file ready');
  expect(phone.shared).toHaveLength(1);
  expect(everythingMounted().join()).not.toMatch(/saved/i);
  await tap('Done');
  sees('Last backup file made Jan 14, 2027, 18:30.');
});

test('Back ends a sheet that mounted with the navigator, and does not pass it', async () => {
  const phone = await openApp(new TestPhone());
  phone.willPickFile(version1Backup());
  await tap('Backup / Restore', 'Restore', 'Replace data');
  sees('Restore complete');
  await (Platform.OS === 'android' ? pressSystemBack() : tap('Done'));
  await tap('Backup / Restore');
  expect(screen.queryByText('Restore complete')).toBeNull();
});
