import { TEST_LOGIN } from '../../dev/testLogin';
import { drawPhoto } from '../support/drawPhoto';
import {
  addJob,
  backUp,
  launch,
  leaveFor,
  MINUTE,
  ownedPhone,
  restart,
  unlocked,
} from '../support/runningApp';
import { TestPhone } from '../support/TestPhone';

const { password, phone: number } = TEST_LOGIN;
const SETUP = { ...TEST_LOGIN, confirmation: password };
const phaseOf = (app) => app.lock.state.get().phase;
const everyByte = (phone) => Buffer.concat(phone.files().map((file) => phone.read(file)));

test('setup stores a salted hash of 10,000 rounds, once', async () => {
  const app = await launch(new TestPhone());
  await app.owner.setUp(SETUP);
  expect(phaseOf(app)).toBe('open');
  expect(app.phone.sql('SELECT * FROM profile')).toMatchObject([
    {
      password_hash: expect.stringMatching(/^pbkdf2-sha256\$10000\$[0-9a-f]{64}$/),
      salt: expect.stringMatching(/^[0-9a-f]{32}$/),
    },
  ]);

  const later = await launch(app.phone);
  await expect(later.owner.setUp(SETUP)).rejects.toThrow('set up already');
  expect(phaseOf(later)).toBe('locked');
});

test('a changed password gets a fresh salt, and neither password is stored', async () => {
  const app = await launch(await ownedPhone());
  const before = app.phone.sql('SELECT salt FROM profile');
  const changed = `${password} 2`;
  await app.owner.changePassword({ current: password, password: changed, confirmation: changed });

  expect(phaseOf(app)).toBe('locked');
  expect(app.phone.sql('SELECT salt FROM profile')).not.toEqual(before);
  await expect(app.lock.unlock(password)).rejects.toThrow('Wrong password. 4 tries left');
  await app.lock.unlock(changed);
  for (const encoding of ['utf8', 'utf16le'])
    expect(everyByte(app.phone).includes(password, 0, encoding)).toBe(false);
});

test('tries sent all at once are still counted one by one', async () => {
  const app = await launch(await ownedPhone());
  await Promise.allSettled([...'12345', password].map((guess) => app.lock.unlock(guess)));
  expect(phaseOf(app)).toBe('locked');
});

test('knowing the mobile number buys no extra password tries', async () => {
  const app = await launch(await ownedPhone({ jobs: 1 }));
  await Promise.allSettled([...'1234'].map((guess) => app.lock.unlock(guess)));
  await app.backup.start('restore', number);
  await expect(app.lock.unlock('5')).rejects.toThrow('Too many tries');
});

test('setting the clock forward shortens no lockout, even if the app is then restarted', async () => {
  const app = await launch(await ownedPhone());
  await Promise.allSettled([...'12345'].map((guess) => app.lock.unlock(guess)));
  app.phone.wall += 60 * MINUTE;
  await leaveFor(app, 29_000);
  for (const { lock, phone } of [await launch(app.phone.snapshot()), app]) {
    await expect(lock.unlock(password)).rejects.toThrow('Too many tries');
    phone.pass(1000);
    await lock.unlock(password);
  }
});

test('a try that cannot be stored is not checked', async () => {
  const app = await launch(await ownedPhone());
  app.phone.beforeStep = (step) => step === 'run' && Promise.reject(new Error('disk is full'));
  await expect(app.lock.unlock(password)).rejects.toThrow('disk is full');
  expect(phaseOf(app)).toBe('locked');
});

test.each([
  [5 * MINUTE - 1, 'open'],
  [5 * MINUTE, 'locked'],
])('after %i ms in the background the app is %s', async (span, phase) => {
  const app = await unlocked();
  await leaveFor(app, span);
  expect(phaseOf(app)).toBe(phase);
});

test.each(['save', 'load'])(
  'if the time of leaving fails to %s, any absence locks',
  async (failing) => {
    const app = await unlocked();
    await leaveFor(app, 1000);
    app.phone.beforeStep = (step) => step === failing && Promise.reject(new Error('I/O error'));
    await leaveFor(app, 1000);
    expect(app.lock.state.get()).toMatchObject({ phase: 'locked', absences: 0 });
  },
);

test('the wipe leaves no file and no byte of any record', async () => {
  const app = await unlocked(await ownedPhone({ jobs: 300, photos: 6 }));
  const slot = await addJob(app, { name: 'Secret site' });
  await app.jobs.keepDraft(slot, { name: 'Secret draft', details: '', income: '' });
  await app.privacy.allowScreenshots(true);
  await backUp(app);
  app.phone.pickerCopy('Secret copy');
  app.phone.put('kept/damaged/1/bandal.db', 'Secret old log');

  await expect(app.wipe.eraseEverything({ phone: '01099999999' })).rejects.toThrow('Wrong mobile');
  const traces = ['Secret', '박서준', '방수', TEST_LOGIN.name, number.replace(/-/g, ''), 'pbkdf2'];
  const found = () => traces.filter((trace) => everyByte(app.phone).includes(trace));
  expect(found()).toEqual(traces);

  await app.wipe.eraseEverything({ phone: number });
  expect(phaseOf(app)).toBe('setup');
  expect(app.phone.files()).toEqual(['kept/log/bandal.db']);
  expect(found()).toEqual([]);
  expect(app.phone.screenshotsAllowed).toBe(false);
});

test('finishing an old wipe spares the photos of the log begun since', async () => {
  const app = await launch(await ownedPhone({ jobs: 1, photos: 3 }));
  app.phone.beforeStep = (step) => step === 'remove' && Promise.reject(new Error('busy'));
  await app.wipe.eraseEverything({ phone: number });
  await app.owner.setUp(SETUP);
  app.phone.willPick(await drawPhoto().toBuffer());
  await app.picker.pick(await addJob(app), 'album');
  await app.importer.idle();

  const { phone } = await restart(app.phone.snapshot());
  const [{ file }] = phone.sql('SELECT file FROM photos');
  expect(phone.files()).toEqual(['kept/log/bandal.db', `kept/${file}`]);
});
