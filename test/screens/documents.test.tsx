import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { field, fill, openUnlocked, pressSystemBack, sees, settle, tap } from '../support/onScreen';
import { ownedPhone } from '../support/runningApp';

let phone;

const stored = () => phone.sql('SELECT body FROM documents WHERE position > 2');

beforeEach(async () => {
  phone = await openUnlocked(await ownedPhone({ jobs: 1 }));
  await tap('Documents', 'New document');
});

test.each([
  ['a pause', () => settle(700)],
  ['Back', () => tap('Back')],
  ['the system’s Back', pressSystemBack],
  ['going to the background', () => act(() => phone.place.set('background'))],
  ['being unmounted', () => screen.unmount()],
])('a document is saved on %s', async (_way, leave) => {
  await fill({ Body: 'Primer' });
  expect(stored()).toHaveLength(0);
  await leave();
  await settle();
  expect(stored()).toEqual([{ body: 'Primer' }]);
});

test('an empty new document is dropped, and reading one leaves its date alone', async () => {
  const before = phone.sql('SELECT * FROM documents');
  await tap('Back', '자재 거래처', 'Back', 'New document');
  await fill({ Body: 'Second thoughts' });
  await settle(700);
  await fill({ Body: '' });
  await tap('Back');
  expect(phone.sql('SELECT * FROM documents')).toEqual(before);
  sees('2 documents');
});

test('if the save fails, the text stays with the reason', async () => {
  phone.beforeStep = (step) => step === 'run' && Promise.reject(new Error('disk is full'));
  await fill({ Body: 'Primer' });
  await tap('Back', 'Keep editing');
  sees('Not enough storage', 'Not saved');
  expect(field('Body')).toHaveDisplayValue('Primer');
  phone.beforeStep = () => undefined;
  await tap('Back');
  sees('Primer', /^Untitled · /);
});

test('a deleted document does not come back with a late save', async () => {
  await fill({ Body: 'Primer' });
  await tap('Delete', 'Delete');
  await settle(700);
  expect(stored()).toHaveLength(0);
  sees('2 documents');
});

test('Done closes the keyboard, and is there only while it is open', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  expect(screen.queryByText('Done')).toBeNull();
  await useKeyboardState.withImplementation(
    (select) => select({ isVisible: true }),
    async () => {
      await fill({ Body: 'Primer' });
      await tap('Done');
    },
  );
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('a title over its limit does not keep the body from being saved', async () => {
  await fill({ Title: 'Suppliers' });
  await settle(700);
  await fill({ Title: 'x'.repeat(101), Body: 'Primer' });
  await settle(700);
  expect(phone.sql('SELECT title, body FROM documents WHERE position > 2')).toEqual([
    { title: 'Suppliers', body: 'Primer' },
  ]);
  await tap('Back');
  sees('Leave without saving?');
});
