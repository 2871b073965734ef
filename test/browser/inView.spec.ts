import { expect } from '@playwright/test';

import { asFile, onBothPhones, test } from './preview';
import { drawPhoto } from '../support/drawPhoto';

const WHOLE = { ratio: 0.99 };

onBothPhones(() => {
  test('a full disk is named in view, on a date that offers Repeat', async ({ open }) => {
    const user = await open('/?sample=5&freeBytes=1000');
    await user.unlock();
    await user.tap('Job Info', 'Add photo');
    await user.pickFiles('Album', asFile(await drawPhoto().toBuffer()));
    await user.seesInView('A photo was not added', /Not enough storage/, 'Try again');
    await user.tap('Previous day', 'More', 'Share photos');
    await user.seesInView('Not enough storage');
  });

  test('every other refusal is in view when it happens', async ({ veteran: user }) => {
    await user.tap('Job Info', 'Add photo');
    await user.pickFiles('Album', asFile('Just text'));
    await user.seesInView(/could not be read as a photo/);
    await user.tap('Leave it out', 'Add photo');
    await user.pickFiles('Album', Array(11).fill(asFile(await drawPhoto().toBuffer())));
    await user.seesInView('Only the first 10 of 11 fit');
    await user.tap('Add (Modify)');
    await user.seesInView('Enter a job name');
    await user.fill({ Income: '-5', 'Job name': 'Roof' });
    await user.tap('Add (Modify)');
    await user.seesInView('An amount cannot be negative');
  });

  test('a toast covers no control, and what was opened or added is in view', async ({
    veteran: user,
  }) => {
    await user.tap('Job Info');
    for (const site of 'ABCDEFGHIJ') {
      await user.saveJob(`Annex ${site}${site}`, '1');
      await user.tap('New job');
      await user.sees('New job');
    }
    await user.tap('Back', 'Search jobs');
    await user.fill({ Search: 'jj' });
    await user.tap(/Annex JJ/);
    await user.sees('Edit job');
    await expect(user.button(/Annex JJ/)).toBeInViewport(WHOLE);

    await user.fill({ Income: '2' });
    await user.tap('Add (Modify)');
    await user.seesInView('Income changed from ₩1', 'Add who worked and their pay');
    const [row, toast] = [
      await user.button('Workers on this job').boundingBox(),
      await user.byId('toast').boundingBox(),
    ];
    expect(row.y + row.height).toBeLessThan(toast.y);

    await user.tap('Workers on this job');
    await user.pay('Min', '77');
    await expect(user.button('Min')).toBeInViewport(WHOLE);
  });
});

test('beside the offers to repeat, the whole new-job form is in view', async ({
  veteran: user,
}) => {
  await user.tap('Job Info');
  for (const jobs of ['No jobs on this date', /^1 job/]) {
    await user.seesInView(jobs, 'Copy the income too', 'New job');
    await expect(user.button('Add photo')).toBeInViewport(WHOLE);
    await user.tap('Previous day');
  }
});
