import { crewNames } from '../../src/domain/crew';
import { drawPhoto } from '../support/drawPhoto';
import { holdAt } from '../support/holdAt';
import { addJob, addWorker, launch, TODAY, unlocked } from '../support/runningApp';

const TYPED = { name: '욕실', details: 'Half a thought', income: '18만5천' };

test('a draft survives a kill exactly as typed, and counts nowhere', async () => {
  const first = await unlocked();
  const { slot } = await first.ledger.dayReader(TODAY)();
  await first.jobs.keepDraft(slot, TYPED);

  const app = await launch(first.phone.snapshot());
  expect(await app.ledger.dayReader(TODAY)()).toMatchObject({ slot, draft: TYPED, jobs: [] });
  expect(await app.ledger.month('2027-01')).toMatchObject({
    logIsEmpty: true,
    totals: { jobs: 0 },
  });
  expect((await app.ledger.agenda('2026-05-05')).drafts).toMatchObject([slot]);

  await expect(app.jobs.save(slot, TYPED)).rejects.toThrow('digits');
  expect((await app.ledger.dayReader(TODAY)()).draft).toMatchObject(TYPED);
  await app.jobs.discardDraft(slot.id);
  expect((await app.ledger.agenda(TODAY)).drafts).toEqual([]);
});

test('an edit’s draft follows its job to another date, and ends when typed back', async () => {
  const app = await unlocked();
  const slot = await addJob(app);
  await app.jobs.keepDraft(slot, TYPED);
  await app.jobs.move(slot.id, '2027-02-01');
  const read = app.ledger.dayReader('2027-02-01', slot.id);
  expect(await read()).toMatchObject({ draft: TYPED, editedJobIds: [slot.id] });

  await app.jobs.keepDraft(slot, { name: 'Roof repair ', details: '', income: '500000' });
  expect(await read()).toMatchObject({ draft: null, editedJobIds: [] });
});

test('saving or repeating twice makes one job', async () => {
  const app = await unlocked();
  const slot = { id: app.newId(), workDate: TODAY };
  const twice = (act) => Promise.all([act(), act()]);
  await twice(() => app.jobs.save(slot, { ...TYPED, income: '5' }));
  await twice(() => app.copies.repeat(slot.id, '2027-01-15', false));
  expect((await app.ledger.month('2027-01')).totals).toEqual({ jobs: 2, income: 5, labour: 0 });
});

test('Undo does not bring back a deleted job, and a bad date copies to no date', async () => {
  const app = await unlocked();
  const slot = await addJob(app);
  await expect(app.copies.copy(slot.id, ['2027-01-15', '2100-01-01'], true)).rejects.toThrow(
    '2099',
  );
  const { previous } = await app.jobs.save(slot, { ...TYPED, income: '' });
  await app.jobs.remove(slot.id);
  await expect(app.jobs.undoOverwrite(previous)).rejects.toThrow('deleted');
  expect(app.phone.sql('SELECT * FROM jobs')).toHaveLength(0);
});

test('past jobs keep a worker’s name and pay through a rename and a delete', async () => {
  const app = await unlocked();
  const { id } = await addJob(app);
  const [min, park] = [await addWorker(app, 'Min'), await addWorker(app, '박서준')];
  await app.crew.add(id, min, '200,000');
  await app.crew.add(id, park, '100,000');
  await expect(app.crew.add(id, min, '1')).rejects.toThrow(
    'Min is already on this job. Change the cost instead.',
  );

  await app.workers.save(min, { name: 'Kim Min', contact: '' });
  expect((await app.workers.open(park)).jobCount).toBe(1);
  await app.workers.remove(park);
  for (const member of (await app.ledger.job(id)).crew)
    await app.crew.setCost(member.id, '250,000');
  const { crew } = await app.ledger.job(id);
  expect(crewNames(crew)).toBe('Min, 박서준 (deleted)');
  expect(crew.map((member) => member.laborCost)).toEqual([250_000, 250_000]);
  await expect(app.crew.setCost(crew[0].id, '100,000,000')).rejects.toThrow('₩99,999,999');

  const [copy] = await app.copies.copy(id, ['2027-01-15'], false);
  expect(crewNames((await app.ledger.job(copy)).crew)).toBe('Kim Min');
});

const BLANK = { name: '', details: '', income: '' };

async function shoot(app, slot, width) {
  app.phone.willPick(await drawPhoto(width).toBuffer());
  await app.picker.pick(slot, 'camera');
}

const widthsOn = async (app, id) =>
  (await app.photos.ofJob(id)).stored.map(({ width }) => width).join();

test('a job saved as new takes the photos added since the name changed, through a kill too', async () => {
  const first = await unlocked();
  const slot = await addJob(first);
  const typed = { ...BLANK, name: 'Next job' };
  let hold = holdAt(first.phone, 'resizePhoto');
  await shoot(first, slot, 10);
  await first.jobs.keepDraft(slot, typed);
  hold.release();
  await shoot(first, slot, 20);
  await first.importer.idle();

  const app = await launch(first.phone.snapshot());
  await app.jobs.keepDraft(slot, { ...typed, income: '1' });
  hold = holdAt(app.phone, 'resizePhoto');
  await shoot(app, slot, 30);
  const id = await app.jobs.saveAsNew(slot.id, typed);
  hold.release();
  await app.importer.idle();
  expect([await widthsOn(app, slot.id), await widthsOn(app, id)]).toEqual(['10', '20,30']);
  expect(await app.ledger.agenda(TODAY)).toMatchObject({
    jobs: [{ name: 'Roof repair', income: 500_000 }, { name: 'Next job' }],
    drafts: [],
  });
});

test('Repeat takes over a draft with no other name, and Undo hands its photos back', async () => {
  const app = await unlocked();
  const source = await addJob(app, { workDate: '2027-01-13' });
  const { slot } = await app.ledger.dayReader(TODAY)();
  await shoot(app, slot, 10);
  await app.importer.idle();
  await app.jobs.keepDraft(slot, { ...BLANK, name: 'roo', details: 'Top coat' });

  const { id } = await app.copies.repeat(source.id, TODAY, false);
  expect(await app.ledger.dayReader(TODAY, id)()).toMatchObject({
    selected: { name: 'Roof repair', photos: [{ width: 10 }] },
    draft: { name: 'Roof repair', details: 'Top coat' },
    newJobDrafts: [],
  });
  await app.copies.takeBack([id]);
  expect(await app.ledger.dayReader(TODAY)()).toMatchObject({
    jobs: [],
    draft: { details: 'Top coat' },
  });
  expect(await widthsOn(app, slot.id)).toBe('10');

  await app.jobs.keepDraft(slot, { ...BLANK, name: 'Another site' });
  expect((await app.copies.repeat(source.id, TODAY, false)).id).not.toBe(slot.id);
});

test('neither Copy nor Repeat adds to a date that has a job of that name', async () => {
  const app = await unlocked();
  const { id } = await addJob(app);
  await addJob(app, { name: 'roof  Repair', workDate: '2027-01-15' });
  await addJob(app, { name: 'Rain day', workDate: '2027-01-16' });
  expect(
    await app.copies.copy(id, [TODAY, '2027-01-15', '2027-01-16', '2027-01-16'], true),
  ).toHaveLength(1);
  expect(await app.copies.repeat(id, '2027-01-16', true)).toMatchObject({ added: false });
  expect([...(await app.ledger.datesTakenBy('Roof repair', '2027-01'))]).toEqual([
    TODAY,
    '2027-01-15',
    '2027-01-16',
  ]);
});

test('the offers are the latest of the last three names, those with a crew first', async () => {
  const app = await unlocked();
  const worker = await addWorker(app, 'Min');
  for (const [day, name] of ['Old site', 'Roof', 'Roof', 'Rain', 'Tap', 'Rain'].entries()) {
    const { id } = await addJob(app, { name, workDate: `2027-01-0${day + 1}` });
    if (/Roof|Old/.test(name)) await app.crew.add(id, worker, '1');
  }
  await addJob(app, { name: 'Later', workDate: '2027-02-01' });
  const offers = ({ repeatable }) => repeatable.map((job) => `${job.name} ${job.workDate.at(-1)}`);
  expect(offers(await app.ledger.agenda(TODAY))).toEqual(['Roof 3', 'Rain 6', 'Tap 5']);
  await addJob(app, { name: 'Tap' });
  expect(offers(await app.ledger.dayReader(TODAY)())).toEqual(['Roof 3', 'Rain 6']);
});

test('a draft of only a zero or a space is no reminder, even one that Bandal 1.0 stored', async () => {
  const app = await unlocked();
  await app.jobs.keepDraft(
    { id: app.newId(), workDate: TODAY },
    { name: ' ', details: '\n', income: '0' },
  );
  expect((await app.ledger.agenda(TODAY)).drafts).toEqual([]);
  app.phone.sql("UPDATE drafts SET name = ' ', income = '0'");
  expect((await app.ledger.agenda(TODAY)).drafts).toEqual([]);
});

test('Calendar has the selected date’s draft first, then the newest other one', async () => {
  const app = await unlocked();
  for (const day of [1, 2, 3])
    await app.jobs.keepDraft({ id: app.newId(), workDate: `2027-01-0${day}` }, TYPED);
  expect((await app.ledger.agenda('2027-01-01')).drafts.map((draft) => draft.workDate)).toEqual([
    '2027-01-01',
    '2027-01-03',
  ]);
});

test('keystrokes that wait collapse into one write, and none jumps ahead of a save', async () => {
  const app = await unlocked();
  const slot = { id: app.newId(), workDate: TODAY };
  let commits = 0;
  app.phone.beforeStep = (_step, sql) => (commits += sql === 'COMMIT');
  const type = (name) => app.jobs.keepDraft(slot, { ...BLANK, name });
  await Promise.all([
    ...['R', 'Ro', 'Roo', 'Roof'].map(type),
    app.jobs.save(slot, { ...BLANK, name: 'Roof' }),
    ...['Roof ', 'Roof 2'].map(type),
  ]);
  expect(commits).toBe(3);
  expect(await app.ledger.dayReader(TODAY, slot.id)()).toMatchObject({
    selected: { name: 'Roof' },
    draft: { name: 'Roof 2' },
  });
});

test('a day’s form lets go of a job that has moved to another date', async () => {
  const app = await unlocked();
  const { id } = await addJob(app);
  const read = app.ledger.dayReader(TODAY, id);
  await app.jobs.move(id, '2027-01-15');
  expect((await read()).slot.id).not.toBe(id);
});
