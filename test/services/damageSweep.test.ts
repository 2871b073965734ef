import fc from 'fast-check';

import { TEST_LOGIN } from '../../dev/testLogin';
import { pagesOn, photoNames, recover, spoilPage, zeroTail } from '../support/damage';
import { launch, launcherOn, ownedPhone, recordsOn, restore, settled } from '../support/runningApp';
import { TestPhone } from '../support/TestPhone';

const { seed } = fc.readConfigureGlobal();
let template, whole;

beforeAll(async () => {
  template = await ownedPhone({ jobs: 60, photos: 30, seed });
  whole = recordsOn(template);
});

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

/** Whatever a repair keeps is right, and whatever it does not keep is owned up to. */
async function expectHonestRepair(phone, launcher, page) {
  const original = phone.read(phone.databasePath);
  const { offer, app } = await recover(launcher, 'repair');
  await app.lock.unlock(TEST_LOGIN.password);
  await app.sweeper.sweep();
  expect(phone.read(`kept/damaged/${phone.wall}/bandal.db`).equals(original)).toBe(true);
  expect(phone.sql('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);

  const now = recordsOn(phone);
  const hasLostWorkers = now.workers.length < whole.workers.length;
  const lineOf = (row) => JSON.stringify(hasLostWorkers ? { ...row, worker_id: 0 } : row);
  for (const [table, rows] of Object.entries(now)) {
    const known = new Set(whole[table].map(lineOf));
    expect([page, rows.filter((row) => !known.has(lineOf(row)))]).toEqual([page, []]);
    if (offer.lost.match(`unknown number of .*${table}`)) continue;
    const [, said = 0] = offer.lost.match(`(\\d+) ${table.slice(0, -1)}`) ?? [];
    expect([page, table, Number(said)]).toEqual([page, table, whole[table].length - rows.length]);
  }
  if (page.name in now && page.isLeaf) {
    expect(whole[page.name].length - now[page.name].length).toBeLessThanOrEqual(page.rows);
  } else if (!(page.name in now) && page.name !== 'sqlite_schema') {
    expect([page, offer.lost]).toEqual([page, '']);
  }
}

test.each([
  ['its last 512 bytes', zeroTail],
  ['all of it', (page) => page.fill(0)],
])(
  'whichever page loses %s, Bandal does no harm, names the damage and repairs it',
  async (_part, spoil) => {
    const unrepairable = new Set();
    for (const page of pagesOn(template)) {
      const phone = spoilPage(template.snapshot(), page.number, spoil);
      const launcher = launcherOn(phone.device());
      const backup = await backUpIfAble(phone, launcher);
      if (backup) {
        const fresh = await launch(new TestPhone());
        await restore(fresh, backup);
        expect([page, recordsOn(fresh.phone)]).toEqual([page, whole]);
      } else {
        expect([page, launcher.state.get().problem]).toEqual([page, 'damaged']);
        if (await launcher.state.get().recovery.canRepair())
          await expectHonestRepair(phone, launcher, page);
        else unrepairable.add(page.name);
      }
      expect([page, photoNames(phone)]).toEqual([page, photoNames(template)]);
      await launcher.close();
    }
    expect([...unrepairable]).toEqual(['sqlite_schema', 'profile']);
  },
);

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

test('a flipped bit in the name of a column leads to the damage screen too', async () => {
  const phone = spoilPage(
    template.snapshot(),
    'sqlite_schema',
    (page) => (page[page.indexOf('password_hash')] ^= 1),
  );
  const launcher = launcherOn(phone.device());
  await launcher.open();
  expect(launcher.state.get().problem).toBe('damaged');
});
