import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { drawPhoto } from '../support/drawPhoto';
import { holdAt } from '../support/holdAt';
import {
  button,
  field,
  fill,
  leaveApp,
  openUnlocked,
  pressSystemBack,
  sees,
  settle,
  tap,
  unlock,
  until,
} from '../support/onScreen';
import { MINUTE, ownedPhone } from '../support/runningApp';

async function onYesterdaysJob() {
  const phone = await openUnlocked(await ownedPhone({ jobs: 1, photos: 2 }));
  await tap(/January 13,/, /Profit/);
  return phone;
}

test('an overwrite can be undone, also after a double tap', async () => {
  const phone = await onYesterdaysJob();
  const [{ name }] = phone.sql('SELECT name FROM jobs');
  sees('Edit job');
  await fill({ 'Job name': 'Meant as a new job' });
  await tap('Add (Modify)', 'Add (Modify)', 'Undo');
  expect(phone.sql('SELECT name FROM jobs')).toEqual([{ name }]);
  expect(field('Job name')).toHaveDisplayValue(name);
});

test('drafts survive choosing another job and leaving, and can be discarded', async () => {
  await onYesterdaysJob();
  await fill({ Details: 'An edit' });
  await tap('New job');
  await fill({ 'Job name': 'A new one' });
  await tap(/Has unsaved changes/);
  expect(field('Details')).toHaveDisplayValue('An edit');
  await tap('Discard', 'Discard');
  expect(screen.queryByText('Unsaved')).toBeNull();

  await tap('Back', 'Finish your draft');
  expect(field('Job name')).toHaveDisplayValue('A new one');
  sees('New job', 'Unsaved');
});

test('on a full disk the text stays, through a relock too, and saves once there is room', async () => {
  const phone = await openUnlocked(await ownedPhone());
  await tap('Job Info');
  phone.beforeStep = (step) =>
    step === 'run' && Promise.reject(new Error('database or disk is full'));
  await fill({ 'Job name': 'Roof repair' });
  await tap('Add (Modify)');
  sees('Not enough storage');
  await tap('Back', 'Keep editing');

  phone.beforeStep = () => undefined;
  await leaveApp(phone, () => phone.pass(6 * MINUTE));
  await unlock();
  await tap('Add (Modify)');
  expect(phone.sql('SELECT name FROM jobs')).toEqual([{ name: 'Roof repair' }]);
});

test('six minutes in the camera end on Login, then the same form with its text and the photo', async () => {
  const phone = await openUnlocked(await ownedPhone());
  const jpeg = await drawPhoto().toBuffer();
  let shoot;
  phone.nextPick = () => new Promise((resolve) => (shoot = resolve));
  await tap('Job Info');
  await fill({ 'Job name': 'Half a job' });
  await tap('Add photo', 'Camera');
  await leaveApp(phone, () => phone.pass(6 * MINUTE));
  shoot([phone.pickerCopy(jpeg)]);
  sees('Welcome back');

  await unlock();
  expect(field('Job name')).toHaveDisplayValue('Half a job');
  await until(() => screen.queryByLabelText('Photo 1'));
});

test('a photo that fails after the user has left is reported on Calendar', async () => {
  const phone = await openUnlocked(await ownedPhone());
  const hold = holdAt(phone, 'resizePhoto');
  phone.willPick('text named .jpg');
  await tap('Job Info', 'Add photo', 'Album');
  expect(screen.getByLabelText('Adding a photo')).toBeOnTheScreen();
  await tap('Back');
  hold.release();
  await until(() => screen.queryByText('A photo was not added'));
  await tap('A photo was not added', 'Leave it out', 'Back');
  expect(screen.queryByText('A photo was not added')).toBeNull();
});

test('Hangul is left as the keyboard sends it, at the limit and past it', async () => {
  const phone = await openUnlocked(await ownedPhone({ jobs: 60 }));
  await tap('Job Info');
  for (const start of ['', '가'.repeat(49)]) {
    for (const composing of ['ㅇ', '요', '욕', '욗', '욕시', '욕실'.normalize('NFD')]) {
      await fill({ 'Job name': start + composing });
      expect(field('Job name').props.value).toBe(start + composing);
      expect(phone.sql('SELECT name FROM drafts')).toEqual([{ name: start + composing }]);
    }
    if (start === '') expect(button('Use the name 욕실방수공사')).toBeOnTheScreen();
  }
  sees('51/50', 'Use at most 50 characters');
  expect(field('Job name')).not.toHaveProp('maxLength');
});

test('the money caret stays at the end when the phone reports it for the ungrouped text', async () => {
  await openUnlocked(await ownedPhone());
  await tap('Job Info');
  for (const key of '500000') {
    await settle(20);
    const typed = field('Income').props.value + key;
    fireEvent.changeText(field('Income'), typed);
    fireEvent(field('Income'), 'selectionChange', {
      nativeEvent: { selection: { end: typed.length } },
    });
  }
  expect(field('Income').props).toMatchObject({ value: '500,000', selection: { end: 7 } });
  await settle(20);
});

test('a keystroke redraws neither the job list nor the photo strip', async () => {
  await onYesterdaysJob();
  const drawn = () => ['job-list', 'photo-strip'].map((id) => screen.getByTestId(id).props);
  const before = drawn();
  await fill({ 'Job name': 'R', Details: 'x', Income: '1' });
  expect(drawn().map((props, index) => props === before[index])).toEqual([true, true]);
  await tap('Add (Modify)');
  expect(drawn()[0] === before[0]).toBe(false);
});

test('Back closes the viewer’s question, then the viewer, and a missing photo can be deleted', async () => {
  const phone = await onYesterdaysJob();
  phone.sql("UPDATE photos SET file = 'gone' WHERE position = 2");
  await tap('Photo 2', 'Delete photo');
  await (Platform.OS === 'android' ? pressSystemBack() : tap('Cancel'));
  sees('2 / 2');
  expect(button('Share')).toBeDisabled();
  await tap('Delete photo', 'Delete', 'Share');
  expect(phone.shared).toEqual([expect.stringMatching(/\.jpg$/)]);
  await pressSystemBack();
  sees('Photos 1/10');
});

test('Back returns to Calendar on the date last shown, and tapping that again opens it', async () => {
  await openUnlocked(await ownedPhone());
  await tap(/January 31,/, /January 31,/, 'Next day', 'Back');
  expect(screen.getByTestId('day-2027-02-01')).toBeSelected();
});

test('a month that is still loading shows no other month’s marks or figures', async () => {
  const phone = await openUnlocked(await ownedPhone({ jobs: 60 }));
  await tap(/January 13,/);
  const hold = holdAt(phone, 'all');
  await tap('Previous month');
  expect([screen.queryAllByText(/₩/), screen.queryAllByTestId(/^mark-/)]).toEqual([[], []]);
  await tap('Next month', 'Next month');
  hold.release();
  await settle();
  expect(screen.getByTestId('figure-Income')).toHaveTextContent('Income₩0');
});

test('today moves on at midnight and on return, and last night’s choice does not linger', async () => {
  const phone = await ownedPhone();
  phone.wall = new Date(2028, 1, 28, 23, 59, 58).getTime();
  await openUnlocked(phone);
  await tap('Job Info', 'Back');
  phone.pass(2000);
  await settle(2000);
  expect(screen.getByTestId('day-2028-02-29')).toBeSelected();

  await leaveApp(phone, () => phone.pass(1440 * MINUTE));
  await unlock();
  expect(screen.getByTestId('day-2028-03-01')).toBeSelected();
});

test('while the next day loads, nothing is typed into, saved to or deleted from the last', async () => {
  const phone = await onYesterdaysJob();
  await fill({ Income: '1' });
  const before = phone.sql('SELECT * FROM jobs');
  const hold = holdAt(phone, 'all');
  await tap('Next day');
  expect(field('Job name')).toBeDisabled();
  await tap('Delete');
  expect(screen.queryByTestId('sheet')).toBeNull();
  await tap('Add (Modify)');
  hold.release();
  await settle();
  expect(phone.sql('SELECT * FROM jobs')).toEqual(before);
  sees('Thu, Jan 14, 2027');
});
