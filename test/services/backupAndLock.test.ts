import { TEST_LOGIN } from '../../dev/testLogin';
import { version1Backup } from '../support/fixtures';
import { holdAt } from '../support/holdAt';
import {
  addJob,
  addWorker,
  backUp,
  launch,
  leaveFor,
  leftoversOn,
  MINUTE,
  ownedPhone,
  recordsOn,
  restore,
  settled,
  TODAY,
  unlocked,
} from '../support/runningApp';
import { TestPhone } from '../support/TestPhone';

const { password, phone: number } = TEST_LOGIN;
const RESET = { phone: number, password: `${password} 2`, confirmation: `${password} 2` };
const fullPhone = () => ownedPhone({ jobs: 3, photos: 3 });

test('while locked, no file is made until the password is given', async () => {
  const app = await launch(await fullPhone());
  const files = app.phone.files();
  for (const secret of [undefined, number])
    await expect(app.backup.start('backup', secret)).rejects.toThrow('Wrong password');
  expect([app.phone.files(), app.phone.shared]).toEqual([files, []]);

  await app.backup.start('backup', password);
  const { file } = await settled(app);
  expect(app.phone.shared).toEqual([file.uri]);
  expect(app.lock.state.get().phase).toBe('locked');
});

test('a restore asks for proof only when it would replace records', async () => {
  const proofOn = async (phone) => (await launch(phone)).backup.proofFor('restore');
  expect(await proofOn(new TestPhone())).toBeNull();
  expect(await proofOn(await ownedPhone())).toBeNull();
  const drafting = await launch(await ownedPhone());
  await drafting.picker.pick({ id: drafting.newId(), workDate: TODAY }, 'camera');
  expect(await proofOn(drafting.phone)).toBe('password or mobile number');
  const app = await launch(await fullPhone());
  app.phone.willPickFile(version1Backup());
  await expect(app.backup.start('restore')).rejects.toThrow('Wrong password or mobile number');
  expect(app.backup.step()).toBeNull();
});

test('the warning counts what was added, edited or repaid since the backup, and follows the log', async () => {
  const app = await unlocked(await fullPhone());
  app.phone.willPickFile(await backUp(app));
  app.phone.pass(MINUTE);
  await addJob(app);
  await app.crew.setCost(app.phone.sql('SELECT id FROM participants')[0].id, '1');
  await app.backup.start('restore');
  expect((await settled(app)).offer).toMatchObject({
    atStake: { jobs: 2, workers: 0, documents: 0, drafts: false },
    counts: { jobs: 3, photos: 3 },
  });

  await addWorker(app, 'New hand');
  await app.documents.save(app.newId(), { title: 'Quote', body: '' });
  await app.jobs.keepDraft(
    { id: 'draft', workDate: TODAY },
    { name: 'A', details: '', income: '' },
  );
  await new Promise(setImmediate);
  expect(app.backup.step().offer.atStake).toEqual({
    jobs: 2,
    workers: 1,
    documents: 1,
    drafts: true,
  });
});

test('the warning counts a draft whose only photo could not be stored', async () => {
  const app = await unlocked(await fullPhone());
  app.phone.willPickFile(await backUp(app));
  app.phone.willPick('not a picture');
  await app.picker.pick({ id: app.newId(), workDate: TODAY }, 'album');
  await app.importer.idle();
  await app.backup.start('restore');
  expect((await settled(app)).offer.atStake.drafts).toBe(true);
});

describe.each([
  ['backup', 'readBase64', 'written'],
  ['restore', 'writeBase64', 'checked'],
])('in the middle of a %s', (action, step, ending) => {
  let app, hold, before;

  beforeEach(async () => {
    app = await unlocked(await fullPhone());
    before = [recordsOn(app.phone), app.phone.files()];
    app.phone.willPickFile(version1Backup());
    hold = holdAt(app.phone, step);
    await app.backup.start(action);
    await hold.reached;
  });

  test('Cancel answers at once, and leaves the data and the disk as they were', async () => {
    const cancelling = app.backup.dismiss();
    expect(app.backup.step()).toBeNull();
    hold.release();
    await cancelling;
    expect([recordsOn(app.phone), app.phone.files()]).toEqual(before);
    expect([app.backup.step(), app.phone.shared, leftoversOn(app.phone)]).toEqual([null, [], []]);
  });

  test('what is started straight after Cancel is not disturbed by the clean-up', async () => {
    void app.backup.dismiss();
    await app.backup.start(action);
    hold.release();
    expect((await settled(app)).kind).toBe(ending);
    await app.backup.replaceData();
    expect([recordsOn(app.phone).photos.length, leftoversOn(app.phone)]).toEqual([
      action === 'backup' ? 3 : 2,
      [],
    ]);
  });

  test('a relock gives nothing away, and the owner finds the result', async () => {
    await leaveFor(app, 6 * MINUTE);
    expect(app.backup.step()).toBeNull();
    hold.release();
    await app.lock.unlock(password);
    expect((await settled(app)).kind).toBe(ending);

    app.lock.lockNow();
    await Promise.all([app.backup.share(), app.backup.replaceData(), app.sweeper.sweep()]);
    expect([app.backup.step(), app.phone.shared, recordsOn(app.phone)]).toEqual([
      null,
      [],
      before[0],
    ]);

    await app.lock.unlock(password);
    await Promise.all([app.backup.share(), app.backup.replaceData()]);
    expect([app.phone.shared.length, recordsOn(app.phone).photos.length]).toEqual(
      action === 'backup' ? [1, 3] : [0, 2],
    );
  });
});

test('a backup made while locked cannot be shared by whoever finds the phone later', async () => {
  const app = await launch(await fullPhone());
  await app.backup.start('backup', password);
  await settled(app);
  await leaveFor(app, 6 * MINUTE);
  await app.backup.share();
  expect([app.backup.step(), app.phone.shared.length]).toEqual([null, 1]);
});

test.each(['backup', 'restore'])(
  'a %s begun from Login is over once the owner unlocks',
  async (action) => {
    const app = await launch(await fullPhone());
    app.phone.willPickFile(version1Backup());
    await app.backup.start(action, password);
    await settled(app);
    await leaveFor(app, 6 * MINUTE);
    await app.lock.unlock(password);
    expect(app.backup.step()).toBeNull();
    await new Promise(setImmediate);
    expect(leftoversOn(app.phone)).toEqual([]);
  },
);

test.each([
  ['a job is added', addJob, null],
  [
    'a document is saved',
    (app) => app.documents.save(app.newId(), { title: 'Quote', body: '' }),
    null,
  ],
  [
    'its file is swept',
    (app) => {
      app.phone.pass(1440 * MINUTE);
      return app.sweeper.sweep();
    },
    { kind: 'failed', failure: expect.objectContaining({ message: 'That backup file is gone' }) },
  ],
])('"Backup file ready" ends when %s', async (_when, change, next) => {
  const app = await unlocked(await fullPhone());
  await app.backup.start('backup');
  await settled(app);
  await change(app);
  await new Promise(setImmediate);
  expect(app.backup.step()).toEqual(next);
});

describe('after a restore', () => {
  let app;

  beforeEach(async () => {
    app = await unlocked();
    await restore(app, version1Backup());
  });

  test('the app is locked, and the backup’s mobile number sets a new password once, with five tries', async () => {
    expect(app.lock.state.get().phase).toBe('locked');
    await expect(
      app.owner.resetPasswordAfterRestore({ ...RESET, phone: '01099999999' }),
    ).rejects.toThrow('Wrong mobile number. 4 tries left');
    await app.owner.resetPasswordAfterRestore(RESET);
    for (const { lock } of [await launch(app.phone.snapshot()), app])
      await expect(lock.unlock(password)).rejects.toThrow('4 tries left');
    await expect(app.owner.resetPasswordAfterRestore(RESET)).rejects.toThrow('only straight after');
    await app.lock.unlock(RESET.password);
  });

  test('the offer of a new password outlasts the sheet and a short absence', async () => {
    await app.backup.dismiss();
    await leaveFor(app, 5 * MINUTE - 1);
    await app.owner.resetPasswordAfterRestore(RESET);
    await expect(app.lock.unlock(RESET.password)).resolves.toBeUndefined();
  });

  test.each([
    ['the app is unlocked', () => app.lock.unlock(password)],
    ['the app is away for five minutes', () => leaveFor(app, 5 * MINUTE)],
    ['the app restarts', async () => (app = await launch(app.phone.snapshot()))],
  ])('the offer of a new password ends when %s', async (_when, act) => {
    await act();
    await expect(app.owner.resetPasswordAfterRestore(RESET)).rejects.toThrow('only straight after');
  });
});
