import fs from 'node:fs';

import { TEST_LOGIN } from '../../dev/testLogin';
import { crewNames } from '../../src/domain/crew';
import { explain } from '../../src/domain/errors';
import { launch, launcherOn, ownedPhone, recordsOn, restore } from '../support/runningApp';
import { TestPhone } from '../support/TestPhone';
import { phoneWithVersion1, version1Backup } from '../support/version1';

describe('files from version 1', () => {
  const fromBackup = async () => {
    const app = await launch(new TestPhone());
    await restore(app, version1Backup());
    return app;
  };

  test.each([
    ['database', () => launch(phoneWithVersion1())],
    ['backup', fromBackup],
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
    expect((await app.photos.ofJob(jobs[0].id)).stored).toMatchObject([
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
