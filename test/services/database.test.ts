import fs from 'node:fs';

import { TEST_LOGIN } from '../../dev/testLogin';
import { crewNames } from '../../src/domain/crew';
import { explain } from '../../src/domain/errors';
import {
  backupOfVersion2,
  phoneWithVersion2,
  phoneWithVersion1,
  version1Backup,
} from '../support/fixtures';
import {
  launch,
  launcherOn,
  ownedPhone,
  recordsOn,
  restore,
  shownPhotos,
} from '../support/runningApp';
import { TestPhone } from '../support/TestPhone';

describe('files from released versions', () => {
  const fromBackup = async (backup = version1Backup()) => {
    const app = await launch(new TestPhone());
    await restore(app, backup);
    return app;
  };

  test.each([
    ['database of 1.0', () => launch(phoneWithVersion1())],
    ['backup of 1.0', fromBackup],
    ['database of 1.1', () => launch(phoneWithVersion2())],
    ['backup of 1.1', () => fromBackup(backupOfVersion2())],
  ])('the %s opens whole', async (_kind, open) => {
    const app = await open();
    await app.lock.unlock(TEST_LOGIN.password);
    const jobs = await app.statistics.jobs(
      { from: '2027-01-01', to: '2027-01-31' },
      { after: null, limit: 9 },
    );
    expect(jobs.map((job) => [job.workDate, job.name, job.details, crewNames(job.crew)])).toEqual([
      ['2027-01-01', 'Bathroom waterproofing', '302호\nPipe 1/2" 🧱', 'Min, 박서준 (deleted)'],
      ['2027-01-31', '옥상 우레탄 보수', '', 'Min'],
    ]);
    expect((await app.ledger.month('2027-01')).totals).toEqual({
      jobs: 2,
      income: 800_000,
      labour: 650_000,
    });
    expect(await shownPhotos(app, jobs[0].id)).toMatchObject([
      { width: 60, takenAt: '2026-12-31T22:30:00.000Z', uri: expect.any(String) },
      { width: 20, uri: expect.any(String) },
    ]);
    expect([...(await app.workers.list())]).toMatchObject([
      { name: 'Kim Min', contact: '010-1234-5678' },
    ]);
    const [{ id }] = await app.documents.list();
    expect(await app.documents.open(id)).toMatchObject({
      title: '자재',
      body: 'Primer 2통\nC:\\quotes',
    });
  });

  test('1.1’s files keep a photo that had no time, and its database a renamed job’s draft', async () => {
    const apps = [await launch(phoneWithVersion2()), await fromBackup(backupOfVersion2())];
    for (const { search } of apps) {
      const [job] = await search.jobs(await search.wordsOf('보수 옥상'), { after: null, limit: 1 });
      expect(job.photos).toMatchObject([{ width: 30, timeSource: 'import' }]);
    }
    const [{ jobs, ledger }] = apps;
    const [draft] = (await ledger.agenda('2027-01-31')).drafts;
    expect(await ledger.job(await jobs.saveAsNew(draft.id, draft))).toMatchObject({
      name: 'Café Ｂ１',
      photos: [{ width: 30 }],
    });
  });

  test('the database keeps its draft, which the backup never held', async () => {
    expect(recordsOn((await launch(phoneWithVersion1())).phone).drafts).toMatchObject([
      { work_date: '2027-02-02', name: 'Half a job', income: '18만' },
    ]);
    expect(recordsOn((await fromBackup()).phone).drafts).toHaveLength(0);
  });
});

test.each([
  ['newer', (phone) => phone.sql('PRAGMA user_version = 99')],
  ['damaged', (phone) => fs.writeFileSync(phone.databasePath, 'Not SQLite '.repeat(999))],
  ['damaged', (phone) => fs.truncateSync(phone.databasePath, 6000)],
  ['damaged', (phone) => fs.truncateSync(phone.databasePath, 0)],
  [
    'unavailable',
    (phone) => (phone.beforeStep = () => Promise.reject(new Error('disk I/O error'))),
  ],
])('a log that is %s is reported and left as it is', async (problem, spoil) => {
  const phone = await ownedPhone({ jobs: 5, photos: 2 });
  spoil(phone);
  const disk = () => phone.files().map((file) => [file, phone.read(file).toString('hex')]);
  const before = disk();
  const launcher = launcherOn(phone.device());
  await launcher.open();
  expect(launcher.state.get()).toMatchObject({ status: 'failed', problem });
  expect(await launcher.state.get().recovery?.canRepair()).toBe(
    problem === 'damaged' ? false : undefined,
  );
  expect(disk()).toEqual(before);
});

test('when SQLite really runs out of room, it says so and the next write works', async () => {
  const phone = await ownedPhone();
  const device = phone.device();
  const driver = await device.databaseFile.open();
  const app = await launch(phone, { ...device, databaseFile: { open: async () => driver } });
  await driver.exec('PRAGMA max_page_count = 1');

  const error = await app.documents
    .save('long', { title: '', body: '가'.repeat(90_000) })
    .catch((thrown) => thrown);
  expect(explain(error).message).toBe('Not enough storage');
  await app.documents.save('short', { title: 'Fits', body: '' });
  expect(phone.sql('SELECT id FROM documents')).toEqual([{ id: 'short' }]);
});

test.each([
  ["UPDATE jobs SET work_date = '2027-02-30'", 'CHECK'],
  ['UPDATE jobs SET income = -1', 'CHECK'],
  ['UPDATE participants SET labor_cost = 0.5', 'cannot store REAL'],
  ['UPDATE participants SET worker_id = (SELECT min(id) FROM workers)', 'UNIQUE'],
  ["UPDATE photos SET job_id = 'none'", 'FOREIGN KEY'],
])('the schema itself refuses: %s', async (statement, reason) => {
  const phone = await ownedPhone({ jobs: 1, photos: 1 });
  expect(() => phone.sql(statement)).toThrow(reason);
});
