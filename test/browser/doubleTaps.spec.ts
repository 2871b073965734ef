import { expect } from '@playwright/test';

import { onBothPhones, test } from './preview';
import { TEST_LOGIN } from '../../dev/testLogin';

onBothPhones(() => {
  test('the second half of a double tap never reaches the next screen', async ({ user }) => {
    await user.tap('Workers', 'Add worker');
    await user.fill({ Name: 'Min' });
    await user.doubleTap('Save');
    await user.sees('Worker saved', '1 worker');
    await user.tap('Back');
    await expect(user.byId('toast')).toHaveCount(0, { timeout: 1000 });

    await user.tap('Settings', 'Name and mobile number');
    await user.fill({ Name: 'Doyun', Password: TEST_LOGIN.password });
    await user.doubleTap('Save');
    await user.sees('Details saved', 'Settings');
  });

  test('nor does it reach what a sheet covered, or a row that moved', async ({ veteran: user }) => {
    await user.tap(/January 18,/, 'Job Info');
    await user.fill({ 'Job name': 'Half typ' });
    await user.tap('More', 'Copy to dates');
    await user.doubleTap('Next month');
    await user.sees(/^Mar(ch)? 2027$/, /^Tap one date/);
    await user.tap(/March 1,/);
    await user.doubleTap('Copy');
    await user.sees('Copied to 1 date');

    await user.tap('Workers on this job');
    await user.doubleTap('Add 정태호');
    await user.sees('On this job · 5', 'Choose');
    await user.chooseWorker('Min');
    await user.doubleTap('Add (Modify)');
    await user.sees('On this job · 6', 'Choose');
    await expect(user.text('Choose a worker first')).toHaveCount(0);

    await user.tap('Back', 'Delete');
    await user.sees(/^Delete “/);
    await user.doubleTap('Delete');
    await user.sees('Job deleted', 'No jobs on this date', 'Unsaved');
  });
});
