import { fireEvent, screen } from '@testing-library/react-native';

import { TEST_LOGIN } from '../../dev/testLogin';
import { drawPhoto } from '../support/drawPhoto';
import {
  button,
  everythingMounted,
  field,
  fill,
  leaveApp,
  openApp,
  openUnlocked,
  sees,
  tap,
  unlock,
  until,
} from '../support/onScreen';
import { MINUTE, ownedPhone } from '../support/runningApp';
import { TestPhone } from '../support/TestPhone';

const marks = () => screen.queryAllByTestId(/^mark-/).map((mark) => mark.props.testID);

test('set up, log a job with pay, see the mark and the profit, and delete it', async () => {
  const { name, password, phone: number } = TEST_LOGIN;
  const phone = await openApp(new TestPhone());
  await fill({
    Name: name,
    Password: password,
    'Confirm password': 'other',
    'Mobile number': number,
  });
  sees('Passwords do not match');
  expect(button('Save')).toBeDisabled();
  await fill({ 'Confirm password': password });
  await tap('Save');
  sees('Select a date, then Job Info to log work');
  expect(marks()).toEqual([]);

  await tap(/January 10,/, 'Job Info');
  expect(button('Workers on this job')).toBeDisabled();
  await fill({ 'Job name': 'Bathroom waterproofing', Income: '500000' });
  fireEvent.press(button('Add (Modify)'));
  await tap('Add (Modify)', 'Add (Modify)', 'Workers on this job');
  sees('No saved workers');
  await tap('Workers', 'Add worker');
  await fill({ Name: 'Min', Contact: '01012345678' });
  await tap('Save');
  sees('Min', '010-1234-5678');
  await tap('Call Min');
  expect(phone.dialled).toEqual(['01012345678']);

  await tap('Back', 'Worker', 'Min');
  await fill({ 'Labour cost': '200,000' });
  await tap('Add (Modify)', 'Worker', 'Min');
  sees('Min is already on this job. Change the cost instead.');
  expect(field('Labour cost')).toHaveDisplayValue('200,000');
  await fill({ 'Labour cost': '250,000' });
  await tap('Add (Modify)', 'Back', 'Back');
  expect(marks()).toEqual(['mark-2027-01-10']);
  expect(screen.getByTestId('figure-Profit')).toHaveTextContent('Profit₩250,000');
  expect(phone.sql('SELECT * FROM jobs')).toHaveLength(1);

  await tap(/^Bathroom/, 'Delete');
  sees(
    'Delete “Bathroom waterproofing”?',
    'This also removes the pay of 1 worker. It cannot be undone.',
  );
  await tap('Delete', 'Back');
  expect(marks()).toEqual([]);
});

test('the camera is asked for, denied, denied for good, and allowed in Settings', async () => {
  const phone = await openUnlocked(
    Object.assign(await ownedPhone(), { camera: 'unasked', cameraAnswer: 'denied' }),
  );
  phone.willPick(await drawPhoto().toBuffer());
  await tap('Job Info', 'Add photo', 'Camera');
  sees('Camera access is off', /asked again/);
  phone.cameraAnswer = 'blocked';
  await tap('Camera');
  sees('Turn it on in Settings, or choose from the album.');
  await tap('Album');
  await until(() => screen.queryByLabelText('Photo 1'));

  await tap('Add photo', 'Open settings');
  await leaveApp(phone, () => (phone.camera = 'granted'));
  expect(screen.queryByText('Camera access is off')).toBeNull();
  await tap('Camera', 'Take another');
  await until(() => screen.queryByLabelText('Photo 3'));
});

test('two workers of one name show their contacts, and a deleted one can still be repaid', async () => {
  const phone = await ownedPhone({ jobs: 1 });
  phone.sql("UPDATE workers SET name = 'Min' WHERE name = '박서준'");
  await openUnlocked(phone);
  await tap('Workers', '이하늘', 'Delete');
  sees(/This worker is on 1 job\./);
  await tap('Delete', 'Back', /January 13,/, /Profit/, 'Workers on this job', 'Worker');
  expect(button('Min (010-0000-0001)')).toBeOnTheScreen();
  await tap('Min (010-0000-0002)', /^이하늘 \(deleted\)/);
  await fill({ 'Labour cost': '77' });
  await tap('Add (Modify)');
  expect(button('이하늘 (deleted)')).toBeOnTheScreen();
  sees('₩77');
});

test('the dropdown’s list, which would stay above the cover, closes in the background', async () => {
  const phone = await openUnlocked(await ownedPhone({ jobs: 1 }));
  await tap(/January 13,/, /Profit/, 'Workers on this job', 'Worker');
  expect(everythingMounted()).toContain('Saved workers');
  await leaveApp(phone, () => expect(everythingMounted()).not.toContain('Saved workers'));
});

test('Calendar reminds of a backup until it is put off, or a file is made', async () => {
  const phone = await openUnlocked(await ownedPhone({ jobs: 20 }));
  await tap('Later');
  expect(screen.queryByText('Time for a backup')).toBeNull();
  await leaveApp(phone, () => phone.pass(7 * 1440 * MINUTE));
  await unlock();
  await tap('Time for a backup', 'Create backup', 'Done');
  sees(/Jan 21, 2027/);
  await tap('Back');
  expect(screen.queryByText('Time for a backup')).toBeNull();
});

test('a worker is not registered twice, and the refusal ends once the text changes', async () => {
  await openUnlocked(await ownedPhone({ jobs: 1 }));
  await tap('Workers', 'Add worker');
  await fill({ Name: 'Min', Contact: '01000000001' });
  await tap('Save');
  sees('Min is registered already');
  await fill({ Contact: '' });
  expect(screen.queryByText('Min is registered already')).toBeNull();
});
