import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { drawPhoto } from '../support/drawPhoto';
import { holdAt } from '../support/holdAt';
import {
  button,
  everythingMounted,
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

const namesOn = (phone) =>
  [...phone.sql('SELECT name FROM jobs ORDER BY position')].map(({ name }) => name);

test('typing the next job over the last asks, so three jobs stay three', async () => {
  const phone = await openUnlocked(await ownedPhone());
  await tap('Job Info');
  await fill({ 'Job name': 'A' });
  await tap('Add (Modify)');
  for (const [name, last] of ['BA', 'CB']) {
    await fill({ 'Job name': name });
    await tap('Add (Modify)');
    sees(`You typed over “${last}”.`);
    await tap('Add as a new job');
  }
  await fill({ 'Job name': 'D' });
  await tap('Add (Modify)', 'Change this job');
  expect(namesOn(phone)).toEqual(['A', 'B', 'D']);
  sees('Changed from “C”');
  await tap('Undo');
  expect(namesOn(phone)).toEqual(['A', 'B', 'C']);
  expect(field('Job name')).toHaveDisplayValue('C');
});

test('Undo takes the undone text out of the form, and keeps what was typed since', async () => {
  await onYesterdaysJob();
  await fill({ Income: '5' });
  await tap('Add (Modify)');
  sees('Income changed from ₩1,200,000');
  await fill({ Details: 'Typed since' });
  await tap('Undo');
  expect([field('Income'), field('Details')].map(({ props }) => props.value)).toEqual([
    '1,200,000',
    'Typed since',
  ]);
});

test.each([
  ['a save that changes nothing', ['Add (Modify)']],
  ['another screen', ['Workers on this job', 'Back']],
  ['another day', ['Next day']],
])('the offer to undo ends with %s', async (_what, taps) => {
  await onYesterdaysJob();
  await fill({ Income: '5' });
  await tap('Add (Modify)');
  sees('Undo');
  await tap(...taps);
  expect(everythingMounted()).not.toContain('Undo');
});

test('a toast is in the view that rides on the keyboard, with the way to save', async () => {
  await onYesterdaysJob();
  await tap('Add (Modify)');
  const [sticky] = screen.root.findAll(({ props }) => props.offset?.opened !== undefined).slice(-1);
  expect(within(sticky).getAllByText(/^(Job saved|Add \(Modify\))$/)).toHaveLength(2);
});

test('a change that ends after a relock is not named on Login', async () => {
  const phone = await onYesterdaysJob();
  await fill({ Income: '5' });
  const hold = holdAt(phone, 'run');
  await tap('Add (Modify)');
  await leaveApp(phone, () => phone.pass(6 * MINUTE));
  hold.release();
  await settle();
  expect(phone.sql('SELECT income FROM jobs')).toEqual([{ income: 5 }]);
  expect(everythingMounted().join()).not.toMatch(/₩|Undo/);
});

test.each([
  ['Change this job', 'Renamed'],
  ['Discard', '욕실방수공사'],
])('Copy asks about unsaved changes first, and "%s" copies %s', async (answer, name) => {
  const phone = await onYesterdaysJob();
  await fill({ 'Job name': 'Renamed' });
  await tap('More', 'Copy to dates', answer, /January 20,/, 'Copy');
  expect(namesOn(phone)).toEqual([name, name]);
});

test('Copy shows taken dates, keeps its choices through a relock, and can be undone', async () => {
  const phone = await ownedPhone({ jobs: 1 });
  phone.sql("DELETE FROM workers WHERE name = '이하늘'");
  await openUnlocked(phone);
  await tap(/January 13,/, /Profit/, 'More', 'Copy to dates');
  sees('Photos and 이하늘 (deleted) are not copied.');
  expect(screen.getByTestId('day-2027-01-13')).toBeDisabled();
  await tap('Next month', /February 1,/, 'Copy the income too');
  await leaveApp(phone, () => phone.pass(6 * MINUTE));
  await unlock();
  await tap(/February 2,/);
  sees('2 dates: Feb 1–2');
  await tap('Copy', 'More', 'Copy to dates', 'Next month');
  expect(screen.getByTestId('day-2027-02-02')).toBeDisabled();
  expect(phone.sql('SELECT sum(income) AS income FROM jobs')).toEqual([{ income: 3_600_000 }]);
  await tap('Cancel', 'Undo');
  expect(namesOn(phone)).toHaveLength(1);
});

test('Repeat takes the photos just shot and a tick that outlived a relock; it and Move undo', async () => {
  const phone = await openUnlocked(await ownedPhone({ jobs: 1 }));
  phone.willPick(await drawPhoto().toBuffer());
  await tap('Job Info', 'Copy the income too', 'Add photo', 'Camera');
  await until(() => screen.queryByLabelText('Photo 1'));
  await leaveApp(phone, () => phone.pass(6 * MINUTE));
  await unlock();
  await tap(/^Repeat /);
  sees('Edit job', 'Photos 1/10');
  expect(field('Income')).toHaveDisplayValue('1,200,000');
  await tap('Undo');
  sees('No jobs on this date', 'Photos 1/10');

  await tap(/^Repeat /, 'More', 'Move to date', /January 20,/, 'Move', 'Undo');
  sees('Thu, Jan 14, 2027', 'Edit job');
  await tap('Back');
  expect(screen.getByTestId('day-2027-01-14')).toBeSelected();
});

test('with writes failing, a step to another day asks before it drops the text', async () => {
  const phone = await onYesterdaysJob();
  phone.beforeStep = (step) => step === 'run' && Promise.reject(new Error('disk is full'));
  await fill({ Details: 'Only on the screen' });
  await tap('Next day', 'Keep editing', 'New job', 'Keep editing');
  expect(field('Details')).toHaveDisplayValue('Only on the screen');
  await tap('Next day', 'Discard', 'Previous day');
  expect(everythingMounted().join()).not.toMatch(/Only on the screen|Not enough storage/);
});

test('a form under another shows what was saved up there', async () => {
  await onYesterdaysJob();
  await fill({ Income: '5' });
  await tap('Add (Modify)', 'More', 'All days of this job', /Profit/);
  await fill({ Income: '7' });
  await tap('Add (Modify)', 'Back', 'Back');
  expect(field('Income')).toHaveDisplayValue('7');
});

test('a refusal of photos does not follow to another job, and Discard counts failed ones', async () => {
  const phone = await openUnlocked(await ownedPhone());
  phone.willPick(...Array(11).fill('text named .jpg'));
  await tap('Job Info', 'Add photo', 'Album');
  await until(() => screen.queryByText('10 photos were not added'));
  sees('Only the first 10 of 11 fit');
  expect(screen.getAllByText('Try again')).toHaveLength(1);
  await tap('Next day', 'Previous day');
  expect(screen.queryByText('Only the first 10 of 11 fit')).toBeNull();
  await tap('Discard');
  sees('This removes 10 photos not added yet.');
});

test('neither a night on Day Jobs nor a search result moves Calendar off today', async () => {
  const phone = await openUnlocked(await ownedPhone({ jobs: 1 }));
  await tap('Job Info');
  await leaveApp(phone, () => phone.pass(1440 * MINUTE));
  await unlock();
  await tap('Back', 'Search jobs');
  await fill({ Search: '방수' });
  await tap(/Profit/, 'Previous day', 'Back', 'Back', 'Job Info');
  sees('Fri, Jan 15, 2027');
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
  await tap('Add (Modify)', 'Change this job');
  expect(drawn()[0] === before[0]).toBe(false);
});

test('Back closes the viewer’s question, then the viewer, and a missing photo can be deleted', async () => {
  const phone = await onYesterdaysJob();
  phone.sql("UPDATE photos SET file = 'gone' WHERE position = 2");
  await tap('Photo 2', 'Delete photo');
  await (Platform.OS === 'android' ? pressSystemBack() : tap('Cancel'));
  sees('2 / 2');
  await tap('Share');
  sees('This photo’s file is missing');
  await tap('Delete photo', 'Delete', 'Share');
  expect(phone.shared).toEqual([expect.stringMatching(/욕실방수공사_20270113_01\.jpg$/)]);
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

test('the viewer keeps its pager when another photo arrives, and says when that was added', async () => {
  const phone = await onYesterdaysJob();
  const hold = holdAt(phone, 'resizePhoto');
  phone.willPick(await drawPhoto().toBuffer());
  await tap('Add photo', 'Album', 'Photo 1');
  const pager = screen.getByTestId('photo-pager');
  hold.release();
  await until(() => screen.queryByText('1 / 3'));
  expect(screen.getByTestId('photo-pager') === pager).toBe(true);
  await tap('Next photo', 'Next photo');
  sees('Added Jan 14, 2027, 18:30');
});
