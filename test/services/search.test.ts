import fc from 'fast-check';

import { excerptAround } from '../../src/domain/highlight';
import { addJob, addWorker, ownedPhone, unlocked } from '../support/runningApp';

const found = async (app, term) =>
  [...(await app.ledger.search(term, { after: null, limit: 500 }))].map((job) => job.name);

test('any text is found as plain text in either case, and can be highlighted', async () => {
  const text = (maxLength) =>
    fc.string({ unit: fc.constantFrom(...`aAđĐ%_\\*?[]^'"방수🧱`), minLength: 1, maxLength });
  const app = await unlocked();
  const names = fc.sample(text(8), 120);
  for (const name of names) await addJob(app, { name });
  await fc.assert(
    fc.asyncProperty(text(2), async (term) => {
      const expected = names
        .filter((name) => name.toLowerCase().includes(term.toLowerCase()))
        .reverse();
      expect(await found(app, term)).toEqual(expected);
      for (const name of expected)
        expect(excerptAround(name, term, 3).match.toLowerCase()).toBe(term.toLowerCase());
    }),
    { numRuns: 500 },
  );
});

test('a job is found by part of a Korean word, its details, or a worker’s old or new name', async () => {
  const app = await unlocked();
  const { id } = await addJob(app, { name: '욕실방수공사', details: '행복아파트 302호' });
  await addJob(app);
  const worker = await addWorker(app, 'Mni');
  await app.crew.add(id, worker, '1');
  await app.workers.save(worker, { name: 'Min', contact: '' });
  for (const term of ['방수', ' 방수 '.normalize('NFD'), '302', 'mni', 'MIN']) {
    expect(await found(app, term)).toEqual(['욕실방수공사']);
  }
  expect(await found(app, 'a'.repeat(100_000))).toEqual([]);
});

test('pages join up, newest first', async () => {
  const app = await unlocked(await ownedPhone({ jobs: 400 }));
  const paged = [];
  for (let count = -1; paged.length > count;) {
    count = paged.length;
    paged.push(...(await app.ledger.search('호', { after: paged.at(-1) ?? null, limit: 7 })));
  }
  expect(paged.map(({ id }) => ({ id }))).toEqual(
    app.phone.sql('SELECT id FROM jobs ORDER BY work_date DESC, position DESC'),
  );
});

test('names are suggested from recent jobs by any part, and from old ones by their start', async () => {
  const app = await unlocked(await ownedPhone({ jobs: 400 }));
  await addJob(app, { name: 'Bathhouse drain', workDate: '2015-01-01' });
  await addJob(app, { name: 'Guest bath' });
  const names = await app.ledger.suggestNames('bath');
  expect(names[0]).toBe('Guest bath');
  expect(names.slice(1).sort()).toEqual([
    'Bath tiles',
    'Bathhouse drain',
    'Bathroom waterproofing',
  ]);
  expect(await app.ledger.suggestNames('Guest bath')).toEqual([]);
});
