import { expect } from '@playwright/test';

import { test } from './preview';
import { TEST_LOGIN } from '../../dev/testLogin';

test('the second half of a double tap never reaches the next screen', async ({ user }) => {
  await user.tap('Workers', 'Add worker');
  await user.fill({ Name: 'Min' });
  await user.doubleTap('Save');
  await user.sees('1 worker', 'Worker saved');
  await user.tap('Back');
  await expect(user.byId('toast')).toHaveCount(0, { timeout: 1000 });

  await user.tap('Settings', 'Name and mobile number');
  await user.fill({ Name: 'Doyun', Password: TEST_LOGIN.password });
  await user.doubleTap('Save');
  await user.sees('Settings', 'Details saved');
});
