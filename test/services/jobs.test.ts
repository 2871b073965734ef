import { crewNames } from '../../src/domain/crew';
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
  expect((await app.ledger.agenda('2026-05-05')).unsaved).toMatchObject(slot);

  await expect(app.jobs.save(slot, TYPED)).rejects.toThrow('digits');
  expect((await app.ledger.dayReader(TODAY)()).draft).toMatchObject(TYPED);
  await app.jobs.discardDraft(slot.id);
  expect((await app.ledger.agenda(TODAY)).unsaved).toBeNull();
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
