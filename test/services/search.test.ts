import fc from 'fast-check';

import { totalsOf } from '../../src/domain/figures';
import { highlight } from '../../src/domain/highlight';
import { exactWords } from '../../src/domain/searchWords';
import { addJob, addWorker, ownedPhone, unlocked } from '../support/runningApp';

const ALL = { after: null, limit: 500 };

const found = async (app, typed) =>
  [...(await app.search.jobs(await app.search.wordsOf(typed), ALL))].map((job) => job.name);

describe('a job is found however it is typed', () => {
  let app;
  beforeAll(async () => {
    app = await unlocked();
    const { id } = await addJob(app, { name: '욕실 방수 공사', details: '푸른빌라 602호' });
    await app.crew.add(id, await addWorker(app, 'Nguyễn Văn Đức'), '1');
    const renamed = await addWorker(app, 'Mni');
    await app.crew.add(id, renamed, '1');
    await app.workers.save(renamed, { name: 'Min', contact: '' });
    for (const name of ['옥상방수', '방순네 과수원', 'O’Neil re-roof', 'Café Ｂ１', '앵글 ㄷ자'])
      await addJob(app, { name });
  });

  test.each([
    ['욕실방수', '욕실 방수 공사'],
    ['방수 욕실', '욕실 방수 공사'],
    [' 욕실 '.normalize('NFD'), '욕실 방수 공사'],
    ['욕\u200B실\u3000방수', '욕실 방수 공사'],
    ['푸른 602', '욕실 방수 공사'],
    ['６０２', '욕실 방수 공사'],
    ['nguyen duc', '욕실 방수 공사'],
    ['MIN 방수', '욕실 방수 공사'],
    ['mni', '욕실 방수 공사'],
    ['욕ㅅ', '욕실 방수 공사'],
    ['욗', '욕실 방수 공사'],
    ['방수 욕시', '욕실 방수 공사'],
    ['옥ㅅㆍ', '옥상방수'],
    ['옥상 방수', '옥상방수'],
    ['방순네 고', '방순네 과수원'],
    ["o'neil reroof", 'O’Neil re-roof'],
    ['앵글 ㄷ', '앵글 ㄷ자'],
    ['cafe b-1', 'Café Ｂ１'],
  ])('%j finds %s', async (typed, name) => {
    expect(await found(app, typed)).toEqual([name]);
  });

  test.each(['', ' - ', '욕실 옥상', '욕ㅈ', '공사푸른', 'a'.repeat(100_000), 'q '.repeat(499)])(
    'query %# finds nothing',
    async (typed) => {
      expect(await found(app, typed)).toEqual([]);
    },
  );

  test('a whole word that matches is not taken as half-typed', async () => {
    expect(await found(app, '방수')).toEqual(['옥상방수', '욕실 방수 공사']);
  });

  test.each([
    ['공사 욕실방', '[욕실 방]수 [공사]'],
    ['욕시', '[욕실] 방수 공사'],
    ['oneil', '[O’Neil] re-roof'],
  ])('%j is suggested and highlighted by the same rule', async (typed, marked) => {
    const [name] = await app.search.suggestNames(typed);
    const runs = highlight(name, await app.search.wordsOf(typed));
    expect(runs.map(({ text, matched }) => (matched ? `[${text}]` : text)).join('')).toBe(marked);
  });
});

test('any text is found as plain text, and can be highlighted', async () => {
  const text = (maxLength) =>
    fc.string({ unit: fc.constantFrom(...`aAđĐ%_\\*?[]^"방수🧱`), minLength: 1, maxLength });
  const app = await unlocked();
  const names = fc.sample(text(8), 120);
  for (const name of names) await addJob(app, { name });
  await fc.assert(
    fc.asyncProperty(text(2), async (term) => {
      const expected = names
        .filter((name) => name.toLowerCase().includes(term.toLowerCase()))
        .reverse();
      expect(await found(app, term)).toEqual(expected);
      for (const name of expected) {
        const run = highlight(name, exactWords(term), 3).find(({ matched }) => matched);
        expect(run.text.toLowerCase()).toBe(term.toLowerCase());
      }
    }),
    { numRuns: 500 },
  );
});

test('pages join up, newest first', async () => {
  const app = await unlocked(await ownedPhone({ jobs: 400 }));
  const paged = [];
  for (let count = -1; paged.length > count;) {
    count = paged.length;
    paged.push(
      ...(await app.search.jobs(exactWords('호'), { after: paged.at(-1) ?? null, limit: 7 })),
    );
  }
  expect(paged.map(({ id }) => ({ id }))).toEqual(
    app.phone.sql('SELECT id FROM jobs ORDER BY work_date DESC, position DESC'),
  );
});

test('totals and photos are of exactly the jobs that the list holds', async () => {
  const app = await unlocked(await ownedPhone({ jobs: 400, photos: 100 }));
  for (const typed of ['방수', '박서준 tiles', '푸르', 'an 1']) {
    const words = await app.search.wordsOf(typed);
    const jobs = [...(await app.search.jobs(words, ALL))];
    expect(await app.search.totals(words)).toEqual({
      ...totalsOf(jobs),
      first: jobs.at(-1).workDate,
      last: jobs[0].workDate,
      photos: jobs.flatMap((job) => job.photos).length,
    });
    expect([...(await app.search.jobs(words, ALL, true))]).toEqual(
      jobs.filter((job) => job.photos.length > 0),
    );
  }
});

test('names are suggested from recent jobs by any part, and from old ones by their start', async () => {
  const app = await unlocked(await ownedPhone({ jobs: 400 }));
  await addJob(app, { name: 'Bathhouse drain', workDate: '2015-01-01' });
  await addJob(app, { name: '한옥 기와', workDate: '2015-01-01' });
  await addJob(app, { name: 'Guest bath' });
  const names = await app.search.suggestNames('bath');
  expect(names[0]).toBe('Guest bath');
  expect(names.slice(1).sort()).toEqual([
    'Bath tiles',
    'Bathhouse drain',
    'Bathroom waterproofing',
  ]);
  expect(await app.search.suggestNames('한옥ㄱ')).toEqual(['한옥 기와']);
  expect(await app.search.suggestNames('Guest bath')).toEqual([]);
});
