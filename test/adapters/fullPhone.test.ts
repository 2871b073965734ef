import fs from 'node:fs';

import { TEST_LOGIN } from '../../dev/testLogin';
import { expoDatabaseFile, expoFiles } from '../../src/infrastructure/expo/expoFiles';
import { fillDisk, system } from '../standIns/expoFileSystem';
import { phoneWithVersion1 } from '../support/fixtures';
import { addJob, backUp, launch, MINUTE, ownedPhone } from '../support/runningApp';

jest.mock('expo-file-system', () => jest.requireActual('../standIns/expoFileSystem'));
jest.mock('expo-sqlite', () => jest.requireActual('../standIns/expoSqlite'));

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const ROOMY = { ...system };

beforeEach(() => {
  jest.useRealTimers();
  Object.assign(system, ROOMY);
});

const start = () =>
  launch(system.disk, {
    ...system.disk.device(),
    files: expoFiles(),
    databaseFile: expoDatabaseFile,
  });
const exported = () =>
  system.disk.files().flatMap((file) => /^cache\/exports\/\d+\/(.*)/.exec(file)?.[1] ?? []);

function leaveOldBackup(bytes, time = system.disk.wall - MINUTE) {
  fs.truncateSync(system.disk.put(`cache/exports/${time}/bandal-backup_${bytes}.json`, ''), bytes);
}

test('with not a byte free, tries are counted and the owner unlocks and reads, time after time', async () => {
  system.disk = await ownedPhone({ jobs: 3 });
  await (await start()).close();
  for (const left of ['4 tries', '3 tries']) {
    fillDisk();
    await expect((await start()).lock.unlock('wrong')).rejects.toThrow(left);
  }
  fillDisk();
  system.sqliteWhenFull = 'unable to open database file';
  const app = await start();
  await app.lock.unlock(TEST_LOGIN.password);
  expect([app.lock.state.get().phase, (await app.ledger.month('2027-01')).totals.jobs]).toEqual([
    'open',
    3,
  ]);
});

test('an old backup in the cache makes way for the migration and the first unlock', async () => {
  system.disk = phoneWithVersion1();
  leaveOldBackup(1_000_000);
  fillDisk();
  await (await start()).lock.unlock(TEST_LOGIN.password);
  expect(exported()).toEqual([]);
});

test('an old backup makes way for the next, and only the newest stays', async () => {
  system.disk = await ownedPhone({ jobs: 3 });
  const app = await start();
  leaveOldBackup(30_000_000);
  fillDisk();
  await backUp(app);
  await app.statistics.print(JANUARY);
  app.phone.wall -= MINUTE;
  await backUp(app);
  expect(exported()).toEqual([
    'bandal-backup_20270114-182900.json',
    'work-stats_20270101-20270131.txt',
  ]);
});

test('a save that finds the phone full clears the exports, so that it works the second time', async () => {
  system.disk = await ownedPhone();
  const app = await start();
  leaveOldBackup(1_000_000);
  fillDisk();
  await expect(addJob(app)).rejects.toThrow('disk is full');
  await addJob(app);
  expect(app.phone.sql('SELECT name FROM jobs')).toEqual([{ name: 'Roof repair' }]);
});

test('a sweep leaves the newest backup, and no export at all once space is short', async () => {
  system.disk = await ownedPhone();
  const app = await start();
  leaveOldBackup(1, app.phone.wall - 2 * MINUTE);
  leaveOldBackup(2);
  await app.sweeper.sweepCache();
  expect(exported()).toEqual(['bandal-backup_2.json']);
  fillDisk();
  await app.sweeper.sweepCache();
  expect(exported()).toEqual([]);
});
