import { version1Backup } from '../support/fixtures';
import {
  addJob,
  addWorker,
  backUp,
  launch,
  MINUTE,
  ownedPhone,
  restore,
  settled,
  TODAY,
  unlocked,
} from '../support/runningApp';

const DAY = 1440 * MINUTE;
const firstId = (app, table) => app.phone.sql(`SELECT id FROM ${table}`)[0].id;

/** Whether one is due just before that many days have passed, and when they have. */
async function dueAround(app, days) {
  const due = [];
  for (const span of [days * DAY - 1, 1]) {
    app.phone.pass(span);
    due.push((await app.reminder.status()).isDue);
  }
  return due;
}

test('with no file yet, one is due 7 days after the first job, and Later gives a week', async () => {
  const app = await unlocked();
  await addWorker(app, 'Min');
  expect(await dueAround(app, 90)).toEqual([false, false]);
  await addJob(app);
  expect(await dueAround(app, 7)).toEqual([false, true]);
  await app.reminder.putOff();
  expect(await dueAround(await launch(app.phone.snapshot()), 7)).toEqual([false, true]);
});

test.each([
  ['a new job', true, addJob],
  ['a deleted job', true, (app) => app.jobs.remove(firstId(app, 'jobs'))],
  ['changed pay', true, (app) => app.crew.setCost(firstId(app, 'participants'), '1')],
  ['a deleted photo', true, (app) => app.photos.remove(firstId(app, 'photos'))],
  ['a deleted worker', true, (app) => app.workers.remove(firstId(app, 'workers'))],
  [
    'an edited document',
    true,
    (app) => app.documents.save(firstId(app, 'documents'), { title: 'New', body: '' }),
  ],
  [
    'a draft',
    false,
    (app) =>
      app.jobs.keepDraft(
        { id: app.newId(), workDate: TODAY },
        { name: 'A', details: '', income: '' },
      ),
  ],
  ['a wrong password', false, (app) => app.lock.unlock('wrong').catch(() => undefined)],
])('30 days after a file, %s makes another due: %s', async (_change, isDue, change) => {
  const app = await unlocked(await ownedPhone({ jobs: 2, photos: 1 }));
  await backUp(app);
  await change(app);
  expect(await dueAround(await launch(app.phone.snapshot()), 30)).toEqual([false, isDue]);
});

test('a restore counts from when it was done, and gives the file’s own date', async () => {
  const app = await unlocked();
  app.phone.pass(100 * DAY);
  await restore(app, version1Backup());
  expect(await dueAround(await launch(app.phone.snapshot()), 30)).toEqual([false, false]);
  await addJob(app);
  expect(await dueAround(app, 30)).toEqual([false, true]);
  expect((await app.reminder.status()).lastMadeAt).toBe(JSON.parse(version1Backup()).createdAt);
});

test('neither a failed backup nor a Later under a wrong clock silences it', async () => {
  const app = await unlocked(await ownedPhone({ jobs: 20 }));
  app.phone.freeBytes = 0;
  await app.backup.start('backup');
  await settled(app);
  app.phone.wall += 900 * DAY;
  await app.reminder.putOff();
  app.phone.wall -= 900 * DAY;
  expect(await app.reminder.status()).toEqual({ lastMadeAt: null, isDue: true });
});
