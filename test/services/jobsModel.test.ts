import fc from 'fast-check';

import { totalsOf } from '../../src/domain/figures';
import { wholeMonth } from '../../src/domain/period';
import { addJob, addWorker, launch, ownedPhone } from '../support/runningApp';

const DATES = ['2028-01-31', '2028-02-01', '2028-02-28', '2028-02-29', '2028-03-01'];
const MONTHS = ['2028-01', '2028-02', '2028-03'];

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const figures = (jobs) => ({
  jobs: jobs.length,
  income: sum(jobs.map((job) => job.income)),
  labour: sum(jobs.flatMap((job) => Object.values(job.pay))),
});
const copyOf = (model, job, id, date, withIncome) => ({
  id,
  date,
  name: job.name,
  income: withIncome ? job.income : 0,
  pay: Object.fromEntries(
    Object.entries(job.pay).filter(([worker]) => model.workers.includes(worker)),
  ),
});

const isTaken = (model, job, date) =>
  model.jobs.some((other) => other.date === date && other.name === job.name);

/** Each move acts on the app, and on a model that is only a list of jobs. */
const MOVES = {
  async add(app, model, { date, amount }) {
    const { id } = await addJob(app, { workDate: date, income: String(amount) });
    model.jobs.push({ id, date, name: 'Roof repair', income: amount, pay: {} });
  },
  async edit(app, _model, { job, amount }) {
    const { previous } = await app.jobs.save(
      { id: job.id, workDate: job.date },
      { name: 'Edited', details: '', income: String(amount) },
    );
    if (previous) job.undo = { previous, income: job.income, name: job.name };
    Object.assign(job, { name: 'Edited', income: amount });
  },
  async undo(app, model) {
    const job = model.jobs.find(({ undo }) => undo);
    if (!job) return;
    await app.jobs.undoOverwrite(job.undo.previous);
    Object.assign(job, { income: job.undo.income, name: job.undo.name, undo: undefined });
  },
  async draft(app, _model, { job, date, amount, flag }) {
    await app.jobs.keepDraft(
      { id: flag ? job.id : app.newId(), workDate: date },
      { name: 'Draft', details: '', income: String(amount) },
    );
  },
  async move(app, _model, { job, date }) {
    await app.jobs.move(job.id, date);
    job.date = date;
  },
  async copy(app, model, { job, dates, flag }) {
    const ids = await app.copies.copy(job.id, dates, flag);
    const free = dates.filter((date) => !isTaken(model, job, date));
    model.jobs.push(...free.map((date, index) => copyOf(model, job, ids[index], date, flag)));
  },
  async repeat(app, model, { job, date, flag }) {
    const { id } = await app.copies.repeat(job.id, date, flag);
    if (!isTaken(model, job, date)) model.jobs.push(copyOf(model, job, id, date, flag));
  },
  async remove(app, model, { job }) {
    await app.jobs.remove(job.id);
    model.jobs = model.jobs.filter((other) => other !== job);
  },
  async pay(app, model, { job, amount }) {
    for (const worker of model.workers.filter((id) => !(id in job.pay))) {
      await app.crew.add(job.id, worker, String(amount));
      job.pay[worker] = amount;
    }
  },
  async replaceWorker(app, model) {
    await app.workers.remove(model.workers.shift());
    model.workers.push(await addWorker(app, app.newId().slice(0, 8)));
  },
};

const steps = fc.record({
  move: fc.constantFrom(...Object.keys(MOVES)),
  pick: fc.nat(),
  date: fc.constantFrom(...DATES),
  dates: fc.subarray(DATES, { minLength: 1 }),
  amount: fc.nat(99_999_999),
  flag: fc.boolean(),
});

test('every mark and total agrees with the model after every change', async () => {
  const template = await ownedPhone();
  await fc.assert(
    fc.asyncProperty(fc.array(steps, { maxLength: 30, size: 'max' }), async (sequence) => {
      const app = await launch(template.snapshot());
      const model = {
        jobs: [],
        workers: [await addWorker(app, 'Min'), await addWorker(app, '박')],
      };
      for (const step of sequence) {
        const job = model.jobs[step.pick % model.jobs.length];
        await MOVES[job ? step.move : 'add'](app, model, { ...step, job });

        const jobsIn = (prefix) => model.jobs.filter(({ date }) => date.startsWith(prefix));
        for (const month of MONTHS) {
          const { jobsPerDate, totals } = await app.ledger.month(month);
          expect(jobsPerDate).toEqual(
            Object.fromEntries(jobsIn(month).map(({ date }) => [date, jobsIn(date).length])),
          );
          expect(totals).toEqual(figures(jobsIn(month)));
          expect(await app.statistics.totals(wholeMonth(month))).toEqual(totals);
        }
        expect(totalsOf((await app.ledger.agenda(step.date)).jobs)).toEqual(
          figures(jobsIn(step.date)),
        );
      }
      await app.close();
    }),
  );
});
