import path from 'node:path';

import fc from 'fast-check';

import { TEST_LOGIN } from '../../dev/testLogin';
import { pagesOn, spoilPage } from '../support/damage';
import { launch, launcherOn, ownedPhone, recordsOn, restore, settled } from '../support/runningApp';
import { TestPhone } from '../support/TestPhone';

const { seed } = fc.readConfigureGlobal();
let template;

beforeAll(async () => {
  template = await ownedPhone({ jobs: 60, photos: 30, seed });
});

const photoNames = (phone) =>
  phone
    .files()
    .filter((file) => file.endsWith('.jpg'))
    .map((file) => path.basename(file))
    .sort();

/** Unlocks, sweeps and backs up for as long as the app lets it. Gives the backup, if one is made. */
async function backUpIfAble(phone, launcher) {
  await launcher.open();
  const { services } = launcher.state.get();
  let writes = 0;
  phone.beforeStep = (step) => step === 'write' && expect(++writes).toBeLessThan(200);
  await services?.lock.unlock(TEST_LOGIN.password).catch(() => undefined);
  await services?.sweeper.sweep().catch(() => undefined);
  if (launcher.state.get().status !== 'ready') return null;
  await services.backup.start('backup');
  const step = await settled(services);
  return step?.kind === 'written' ? phone.read(step.file.uri) : null;
}

test('whichever page is damaged, no photo goes, and a backup is either whole or refused as damage', async () => {
  let named = 0;
  for (const page of pagesOn(template)) {
    const phone = spoilPage(template.snapshot(), page.number);
    const launcher = launcherOn(phone.device());
    const backup = await backUpIfAble(phone, launcher);
    expect([page, photoNames(phone)]).toEqual([page, photoNames(template)]);
    if (backup) {
      const fresh = await launch(new TestPhone());
      await restore(fresh, backup);
      expect([page, recordsOn(fresh.phone)]).toEqual([page, recordsOn(template)]);
    } else {
      expect([page, launcher.state.get().problem]).toEqual([page, 'damaged']);
      named++;
    }
    await launcher.close();
  }
  expect(named).toBeGreaterThan(30);
});

test('one flipped bit in the index of photo files deletes no photo, and stops a backup', async () => {
  const phone = spoilPage(
    template.snapshot(),
    'sqlite_autoindex_photos_2',
    (page) => (page[page.lastIndexOf('.jpg') - 1] ^= 1),
  );
  expect(phone.sql('PRAGMA quick_check')).toEqual([{ quick_check: 'ok' }]);
  const launcher = launcherOn(phone.device());
  expect(await backUpIfAble(phone, launcher)).toBeNull();
  expect([launcher.state.get().problem, photoNames(phone)]).toEqual([
    'damaged',
    photoNames(template),
  ]);
});

test.each([
  ['a value that a restore would refuse', "UPDATE jobs SET created_at = '2027-01-1'"],
  ['records with no profile', 'DELETE FROM profile'],
  ['a password hash that nothing can match', "UPDATE profile SET password_hash = 'pbkdf2'"],
])('%s is damage, though SQLite finds none', async (_damage, statement) => {
  const phone = template.snapshot();
  phone.sql(statement);
  const launcher = launcherOn(phone.device());
  expect([await backUpIfAble(phone, launcher), launcher.state.get().problem]).toEqual([
    null,
    'damaged',
  ]);
});
