import { phoneWithVersion1 } from '../support/fixtures';
import { launch, launcherOn, recordsOn } from '../support/runningApp';

const namesFound = async (app, typed) =>
  [...(await app.search.jobs(await app.search.wordsOf(typed), { after: null, limit: 9 }))].map(
    (job) => job.name,
  );

async function expectWholeAndSearchable(phone) {
  const app = await launch(phone);
  expect(recordsOn(phone)).toMatchObject(recordsOn(phoneWithVersion1()));
  expect(await namesFound(app, '보수 옥상우레탄')).toEqual(['옥상 우레탄 보수']);
  expect(await namesFound(app, 'PIPE 박서준')).toEqual(['Bathroom waterproofing']);
  expect(phone.sql('SELECT DISTINCT job_date AS date FROM participants ORDER BY 1')).toEqual([
    { date: '2027-01-01' },
    { date: '2027-01-31' },
  ]);
  const [job] = (await app.ledger.agenda('2027-01-31')).jobs;
  expect((await app.crew.open(job.id)).workers[0].usualPay).toBe(
    recordsOn(phone).participants[0].labor_cost,
  );
  await app.close();
}

test('version 1 opens whole and is searchable, also after a kill at any step of migrating', async () => {
  const phone = phoneWithVersion1();
  const killed = [];
  phone.beforeStep = () => killed.push(phone.snapshot());
  await (await launch(phone)).close();
  phone.beforeStep = () => undefined;
  const versions = killed.map((copy) => copy.snapshot().sql('PRAGMA user_version')[0].user_version);
  expect([...new Set(versions)]).toEqual([1, 2]);
  for (const copy of [phone, ...killed]) await expectWholeAndSearchable(copy);
});

test('a disk that fills up while migrating leaves version 1 as it was, for the next launch', async () => {
  const phone = phoneWithVersion1();
  phone.beforeStep = (_step, sql) =>
    /SET folded_name/.test(sql) && Promise.reject(new Error('database or disk is full'));
  const launcher = launcherOn(phone.device());
  await launcher.open();
  expect(launcher.state.get()).toMatchObject({ problem: 'full' });
  expect(recordsOn(phone)).toEqual(recordsOn(phoneWithVersion1()));
  await expectWholeAndSearchable(phone.snapshot());
});

test('migrating a long log holds one page of jobs at a time', async () => {
  const phone = phoneWithVersion1();
  phone.sql(`
    WITH RECURSIVE n (i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 1200)
    INSERT INTO jobs (id, work_date, name, details, income, created_at, updated_at)
    SELECT i, '2026-01-01', 'Site No-' || i, '', 0, '', '' FROM n`);
  const device = phone.device();
  const driver = await device.databaseFile.open();
  const all = jest.spyOn(driver, 'all');
  const app = await launch(phone, {
    ...device,
    databaseFile: { ...device.databaseFile, open: async () => driver },
  });
  const pages = await Promise.all(all.mock.results.map(({ value }) => value));
  expect(Math.max(...pages.map((rows) => rows.length))).toBe(500);
  expect(await namesFound(app, 'siteno1200')).toEqual(['Site No-1200']);
});
