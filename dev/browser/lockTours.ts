import { TEST_LOGIN } from '../testLogin';
import type { PreviewUser, Stop } from './PreviewUser';

async function lock(user: PreviewUser, stop: Stop): Promise<void> {
  await user.page.goto('/?sample=400');
  await user.unlock('wrong');
  await user.sees('Wrong password. 4 tries left');
  await stop('login');
  await user.tap('Forgot password?');
  await stop('forgot-password');
  await user.tap('Back', 'Change password');
  await stop('change-password');
  await user.tap('Back', 'Backup / Restore');
  await stop('backup');
  await user.tap('Create backup');
  await user.fill({ Password: TEST_LOGIN.password });
  const backup = await user.download('Continue');
  await stop('backup-ready');
  await user.tap('Done', 'Restore');
  await user.fill({ Password: TEST_LOGIN.phone });
  await stop('restore-proof');
  await user.pickFiles('Continue', backup);
  await user.sees('Restore this backup?');
  await stop('restore');
  await user.tap('Replace data');
  await user.sees('Restore complete');
  await stop('restored');
  await user.tap('Set a new password');
  await stop('new-password');
  await user.tap('Cancel', 'Done');
  for (const message of [/4 tries/, /3 tries/, /2 tries/, /1 try/, /Too many tries/]) {
    await user.unlock('wrong');
    await user.sees(message);
  }
  await stop('login-locked');
}

export const lockTours = { lock };
