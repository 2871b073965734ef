import fc from 'fast-check';

import { formatContact, numberToDial } from '../../src/domain/contact';
import { workersToOffer } from '../../src/domain/crew';
import { payOn } from '../../src/domain/payday';
import { payForShare, payNote } from '../../src/domain/usualPay';
import { addJob, addWorker, ownedPhone, unlocked } from '../support/runningApp';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

async function payOnDay(app, worker, day, pay, name = 'Roof') {
  const { id } = await addJob(app, {
    name,
    details: 'Quoted high',
    workDate: `2027-01-${String(day).padStart(2, '0')}`,
  });
  await app.crew.add(id, worker, String(pay));
  return id;
}

describe('usual pay', () => {
  // Each is [day, pay]. The job in question is on the 14th, and is logged last.
  test.each([
    ['is nothing with no paid job', [[1, 0]], null],
    [
      'is the commonest amount',
      [
        [1, 180],
        [2, 90],
        [3, 180],
        [4, 270],
      ],
      180,
    ],
    [
      'is the earlier on a tie, by date and not by entry',
      [
        [2, 90],
        [1, 180],
      ],
      180,
    ],
    [
      'follows a rise within the last five',
      [1, 2, 3, 4, 5, 6, 7].map((day) => [day, day > 4 ? 200 : 180]),
      200,
    ],
    ['passes over unpaid days', [1, 2, 3, 4, 5, 6].map((day) => [day, day > 1 ? 0 : 180]), 180],
    [
      'counts an earlier job of the same date',
      [
        [14, 150],
        [15, 200],
      ],
      150,
    ],
    [
      'looks ahead only with nothing before',
      [
        [20, 200],
        [21, 100],
      ],
      200,
    ],
  ])('%s', async (_rule, days, usualPay) => {
    const app = await unlocked();
    const worker = await addWorker(app, 'Min');
    for (const [day, pay] of days) await payOnDay(app, worker, day, pay);
    const id = await payOnDay(app, worker, 14, 999);
    expect([...(await app.crew.open(id)).workers]).toMatchObject([{ usualPay }]);
  });

  test('goes by a job’s new date after a move, as does the order of the offers', async () => {
    const app = await unlocked();
    const [min, park] = [await addWorker(app, 'Min'), await addWorker(app, 'Park')];
    await addWorker(app, 'An');
    await payOnDay(app, min, 2, 100);
    await payOnDay(app, park, 1, 200);
    const moved = await payOnDay(app, park, 20, 150);
    await app.jobs.move(moved, '2026-12-01');
    const { workers, job } = await app.crew.open((await addJob(app)).id);
    expect(
      [...workersToOffer(workers, job.crew)].map(({ name, usualPay }) => [name, usualPay]),
    ).toEqual([
      ['Min', 100],
      ['Park', 150],
      ['An', null],
    ]);
  });

  test('a half and a long day are named, rounded to the whole won', () => {
    expect([1, 3].map((halves) => payForShare(175_001, halves))).toEqual([87_501, 262_502]);
    expect([87_501, 175_001, 262_502, 90_000, 0].map((pay) => payNote(pay, 175_001))).toEqual([
      '½ day',
      undefined,
      '1½ days',
      undefined,
      'no pay',
    ]);
  });
});

describe('payday', () => {
  test('workers go by today’s name, deleted ones by their saved name, and days are dates', async () => {
    const app = await unlocked();
    const [min, gone] = [await addWorker(app, 'Min'), await addWorker(app, '이하늘')];
    await app.crew.add(await payOnDay(app, min, 4, 90_000), gone, '70,000');
    await payOnDay(app, min, 4, 90_000, 'Tiles');
    await app.workers.save(min, { name: 'Kim Min', contact: '' });
    await payOnDay(app, min, 5, 180_000);
    await app.workers.remove(gone);
    await payOnDay(app, await addWorker(app, '이하늘'), 6, 80_000);

    const rows = [...(await app.statistics.byWorker(JANUARY))];
    expect(rows).toEqual([
      { workerId: min, name: 'Kim Min', days: 2, total: 360_000 },
      { workerId: expect.any(String), name: '이하늘', days: 1, total: 80_000 },
      { workerId: null, name: '이하늘', days: 1, total: 70_000 },
    ]);
    await app.statistics.shareStatement(JANUARY, rows[0]);
    expect(app.phone.messages[0].split('\n')).toEqual([
      'Pay for Kim Min',
      'Jan 1 to Jan 31, 2027',
      '',
      'Mon, Jan 4 · Roof: ₩90,000',
      'Mon, Jan 4 · Tiles: ₩90,000',
      'Tue, Jan 5 · Roof: ₩180,000',
      '',
      'Total for 2 days: ₩360,000',
    ]);
  });

  test('for any period the rows add up to its labour, and each row’s jobs to the row', async () => {
    const app = await unlocked(await ownedPhone({ jobs: 400 }));
    for (const { id } of (await app.workers.list()).slice(0, 2)) await app.workers.remove(id);
    const dates = fc
      .date({ min: new Date('2022-02-01'), max: new Date('2027-01-31'), noInvalidDate: true })
      .map((date) => date.toJSON().slice(0, 10));
    const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);
    await fc.assert(
      fc.asyncProperty(dates, dates, async (...ends) => {
        const [from, to] = ends.sort();
        const rows = await app.statistics.byWorker({ from, to });
        expect(sum(rows.map((row) => row.total))).toBe(
          (await app.statistics.totals({ from, to })).labour,
        );
        for (const row of rows) {
          const jobs = await app.statistics.jobs({ from, to }, { after: null, limit: 400 }, row);
          expect([
            new Set(jobs.map((job) => job.workDate)).size,
            sum(jobs.map((job) => payOn(job, row))),
          ]).toEqual([row.days, row.total]);
        }
      }),
      { numRuns: 20 },
    );
  });

  test('a statement too long for a message is refused', async () => {
    const app = await unlocked(await ownedPhone({ jobs: 1500 }));
    const period = { from: '2022-02-01', to: '2027-01-31' };
    const [busiest] = await app.statistics.byWorker(period);
    await expect(app.statistics.shareStatement(period, busiest)).rejects.toThrow(
      'up to 1,000 jobs',
    );
  });
});

test('the same name and contact is registered once, but stored twins can still be saved', async () => {
  const app = await unlocked();
  const register = (name, contact) => app.workers.save(app.newId(), { name, contact });
  await register('Kim Min', '010-0000-0001');
  await expect(register('kim min ', '01000000001')).rejects.toThrow('registered already');
  await register('Kim Min', '010-0000-0002');
  app.phone.sql("UPDATE workers SET contact = ''");
  const [twin] = await app.workers.list();
  await expect(app.workers.save(twin.id, twin)).resolves.toBeUndefined();
});

test.each([
  ['01000000001', '010-0000-0001', '01000000001'],
  ['+82 10 0000 0001', '010-0000-0001', '01000000001'],
  ['020000001', '02-000-0001', '020000001'],
  ['(031) 000 0001', '031-000-0001', '0310000001'],
  ['050700000001', '0507-0000-0001', '050700000001'],
  ['15880000', '1588-0000', '15880000'],
  ['+84 90 000 0001', '+84 90 000 0001', '+84900000001'],
  ['Bank 110-000-000001', 'Bank 110-000-000001', null],
  ['110-000-000001', '110-000-000001', null],
  ['', '', null],
])('the contact %j is shown as %j and dials %j', (contact, shown, dialled) => {
  expect([formatContact(contact), numberToDial(contact)]).toEqual([shown, dialled]);
});
