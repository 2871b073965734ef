import path from 'node:path';

import fc from 'fast-check';

import { formatMargin, profitOf } from '../../src/domain/figures';
import { holdAt } from '../support/holdAt';
import { addJob, addWorker, launch, MINUTE, ownedPhone, unlocked } from '../support/runningApp';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

/** Long division with its remainder, which shares nothing with the app's formula. */
function exactMargin(income: bigint, labour: bigint) {
  if (income === 0n) return '–';
  const size = (income > labour ? income - labour : labour - income) * 1000n;
  const tenths = size / income + ((size % income) * 2n >= income ? 1n : 0n);
  return `${labour > income && tenths ? '−' : ''}${(tenths / 10n).toLocaleString('en-US')}.${tenths % 10n}%`;
}

async function expectExact(app, jobs: number, income: bigint, labour: bigint) {
  const totals = await app.statistics.totals(JANUARY);
  expect(
    [totals.jobs, totals.income, totals.labour, profitOf(totals), formatMargin(totals)].map(String),
  ).toEqual([jobs, income, labour, income - labour, exactMargin(income, labour)].map(String));
}

test('totals and margin agree with BigInt arithmetic', async () => {
  const won = (most) => fc.oneof(fc.constantFrom(0, most), fc.nat(2000), fc.nat(most));
  const jobs = fc.record({
    workDate: fc.constantFrom('2026-12-31', '2027-01-01', '2027-01-15', '2027-01-31', '2027-02-01'),
    income: won(999_999_999),
    pay: fc.array(won(99_999_999), { maxLength: 8 }),
  });
  const template = await unlocked();
  const workers = await Promise.all([...'ABCDEFGH'].map((name) => addWorker(template, name)));

  await fc.assert(
    fc.asyncProperty(fc.array(jobs, { maxLength: 8 }), async (log) => {
      const app = await launch(template.phone.snapshot());
      for (const { workDate, income, pay } of log) {
        const { id } = await addJob(app, { workDate, income: String(income) });
        for (const [index, cost] of pay.entries())
          await app.crew.add(id, workers[index], String(cost));
      }
      const counted = log.filter(({ workDate }) => workDate.startsWith('2027-01'));
      const sum = (amounts) => amounts.reduce((total, amount) => total + BigInt(amount), 0n);
      await expectExact(
        app,
        counted.length,
        sum(counted.map((job) => job.income)),
        sum(counted.flatMap((job) => job.pay)),
      );
      await app.close();
    }),
  );
});

test('30,000 jobs at the largest amounts add up exactly, and each is in the report once', async () => {
  const app = await unlocked();
  app.phone.sql(`
    WITH RECURSIVE n (i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 30000)
    INSERT INTO jobs (position, id, work_date, name, details, income, created_at, updated_at) SELECT i, i, printf('2027-01-%02d', i % 31 + 1), 'Job ' || i, '', 999999999, '', '' FROM n`);
  app.phone.sql(`
    INSERT INTO participants (position, id, job_id, worker_id, worker_name_snapshot, labor_cost)
    SELECT NULL, jobs.id || '.' || value, jobs.id, NULL, 'Min', 99999999 FROM jobs, json_each('[1, 2, 3]')`);
  await expectExact(app, 30_000, 30_000n * 999_999_999n, 90_000n * 99_999_999n);

  await app.statistics.print(JANUARY);
  const names = String(app.phone.read(app.phone.shared[0])).match(/Job \d+/g);
  expect([names.length, new Set(names).size]).toEqual([30_000, 30_000]);
});

test('the report has a BOM, the totals and each job, and typed text cannot pass for a total', async () => {
  const app = await unlocked();
  const { id } = await addJob(app, {
    name: '옥상\n보수',
    income: '300000',
    details: '302호\u2028Total profit: ₩1',
  });
  await app.crew.add(id, await addWorker(app, '박서준'), '400000');
  await app.statistics.print(JANUARY);

  const [file] = app.phone.shared;
  expect(path.basename(file)).toBe('work-stats_20270101-20270131.txt');
  expect(String(app.phone.read(file)).split('\r\n')).toEqual([
    '\uFEFFBandal work statistics',
    'Period: 2027-01-01 to 2027-01-31',
    '',
    'Jobs: 1',
    'Total income: ₩300,000',
    'Total labour: ₩400,000',
    'Total profit: −₩100,000',
    'Margin: −33.3%',
    '',
    'By worker:',
    '- 박서준: 1 day, ₩400,000',
    '',
    '--------------------',
    '2027-01-14 옥상 보수',
    'Details: 302호',
    '    Total profit: ₩1',
    'Income: ₩300,000',
    'Labour: ₩400,000',
    'Profit: −₩100,000',
    'Workers:',
    '- 박서준: ₩400,000',
    '',
  ]);
});

test('a reversed period is refused', async () => {
  const app = await unlocked();
  await expect(app.statistics.print({ from: JANUARY.to, to: JANUARY.from })).rejects.toThrow(
    'From is later',
  );
});

test('a report finished after a relock is not shared, and an export lasts one day', async () => {
  const app = await unlocked(await ownedPhone({ jobs: 5 }));
  const hold = holdAt(app.phone, 'write');
  const printing = app.statistics.print(JANUARY);
  await hold.reached;
  app.lock.lockNow();
  hold.release();
  await printing;
  expect(app.phone.shared).toEqual([]);

  for (const [minutes, reports] of [
    [1439, 1],
    [1, 0],
  ]) {
    app.phone.pass(minutes * MINUTE);
    await app.sweeper.sweep();
    expect(app.phone.files().filter((file) => file.endsWith('.txt'))).toHaveLength(reports);
  }
});
