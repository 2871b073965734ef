import { screen } from '@testing-library/react-native';

import { field, fill, openUnlocked, sees, tap } from '../support/onScreen';
import { ownedPhone } from '../support/runningApp';

let phone;

beforeEach(async () => {
  phone = await ownedPhone({ jobs: 20 });
  phone.sql('UPDATE participants SET labor_cost = 180000');
  phone.sql("DELETE FROM participants WHERE worker_name_snapshot = '정태호'");
  await openUnlocked(phone);
  await tap(/January 13,/, /Profit/, 'Workers on this job');
});

test.each([['박서준'], ['이하늘'], ['Add Min'], ['Worker', 'Min']])(
  'a changed pay is not dropped unasked by a tap on %s',
  async (...taps) => {
    await tap('박서준');
    await fill({ 'Labour cost': '5' });
    await tap(...taps, 'Keep editing');
    expect(field('Labour cost')).toHaveDisplayValue('5');
    await tap(...taps, 'Discard');
    expect(field('Labour cost')).not.toHaveDisplayValue('5');
  },
);

test('the dropdown fills in the usual pay unless one was typed, and marks who is on the job', async () => {
  await tap('Worker');
  expect(screen.getAllByText('On this job')).toHaveLength(4);
  await tap('Min');
  expect(field('Labour cost')).toHaveDisplayValue('180,000');
  await tap('Add 정태호');
  expect(field('Labour cost')).toHaveDisplayValue('');
  sees('On this job · 4');
  await fill({ 'Labour cost': '5' });
  await tap('Worker', 'Min');
  expect(field('Labour cost')).toHaveDisplayValue('5');
});

test('long days and missing pay are named, and taking someone off can be undone', async () => {
  await tap('박서준', '1½ days', 'Add (Modify)', 'Add 정태호', 'Add (Modify)', '박서준', 'Delete');
  sees('Taken off this job: 박서준', 'no pay');
  await tap('Undo', 'Back');
  sees(/박서준 \(1½ days\)/, /정태호 \(no pay\).* · ₩810,000/);
});
