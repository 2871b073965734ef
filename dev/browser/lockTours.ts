import { TEST_LOGIN } from '../testLogin';
import type { PreviewUser, Stop } from './PreviewUser';

async function lock(user: PreviewUser, stop: Stop): Promise<void> {
  await user.page.goto('/?sample=400');
  await user.unlock('wrong');
  await user.sees('Wrong password. 4 tries left');
  await stop('login');
  await user.tap('Forgot password?');
  await stop('forgot-password');
  await user.fill({ 'Mobile number': TEST_LOGIN.phone });
  await user.tap('Erase everything');
  await user.sees('Erase everything?');
  await stop('erase');
  await user.tap('Cancel', 'Back', 'Change password');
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
  await stop('login-after-restore');
  for (const message of [/4 tries/, /3 tries/, /2 tries/, /1 try/, /Too many tries/]) {
    await user.unlock('wrong');
    await user.sees(message);
  }
  await stop('login-locked');
}

async function damage(user: PreviewUser, stop: Stop): Promise<void> {
  await user.page.goto('/?sample=20&photos=3&damaged');
  await user.button('Repair').waitFor();
  await stop('damaged');
  await user.tap('Repair');
  await user.sees('These will be missing');
  await stop('repair');
  await user.tap('Repair');
  await user.unlock();
  await user.tap('Job Info');
  await user.fill({ 'Job name': 'Half a job' });
  await user.tap('Back', 'Settings');
  await user.button('Remove it').scrollIntoViewIfNeeded();
  await stop('set-aside');
  await user.tap('Remove it');
  await stop('remove-set-aside');
  await user.tap('Remove', 'Backup / Restore');
  const backup = await user.download('Create backup');
  await stop('backup-left-out');
  await user.tap('Done');
  await user.pickFiles('Restore', backup);
  await user.sees('Restore this backup?');
  await user.setVisibility('hidden');
  await user.page.clock.fastForward('06:00');
  await user.setVisibility('visible');
  await user.sees('The restore is not finished');
  await stop('restore-waiting');
}

export const lockTours = { lock, damage };
