import fc from 'fast-check';

import { installSampleLog } from '../../dev/sample/installSampleLog';
import { TEST_LOGIN } from '../../dev/testLogin';
import { LockedOut, Refusal } from '../../src/domain/errors';
import { secondsToWait } from '../../src/domain/lockMachine';
import { launch, MINUTE, settled } from '../support/runningApp';
import { TestPhone } from '../support/TestPhone';

// The real hash, at one round where the app asks for 10,000: this test is about the counting.
jest.mock('../../src/domain/passwordHash', () => {
  const real = jest.requireActual('../../src/domain/passwordHash');
  return { ...real, hashPassword: (password, salt) => real.hashPassword(password, salt, 1) };
});

const { password, phone: number, name } = TEST_LOGIN;
const WRONG = '01099999999';

/** Each place that asks, and the secrets that it takes. */
const PLACES = {
  login: { takes: [password], ask: (app, secret) => app.lock.unlock(secret) },
  changePassword: {
    takes: [password],
    ask: (app, current) => app.owner.changePassword({ current, password, confirmation: password }),
  },
  editDetails: {
    takes: [password],
    ask: (app, current) => app.owner.edit({ current, name, phone: number }),
  },
  createBackup: {
    takes: [password],
    whileLocked: true,
    ask: (app, secret) => app.backup.start('backup', secret).then(() => settled(app)),
  },
  restore: {
    takes: [password, number],
    whileLocked: true,
    ask: (app, secret) => app.backup.start('restore', secret),
  },
  wipe: {
    takes: [number],
    whileLocked: true,
    ask: (app, secret) => app.wipe.eraseEverything({ phone: secret === number ? number : WRONG }),
  },
};

const spans = fc.constantFrom(1, 10_000, 29_999, 30_000, 5 * MINUTE - 1, 5 * MINUTE, 1440 * MINUTE);
const attempt = (secret) =>
  fc.tuple(fc.constant('attempt'), fc.constantFrom(...Object.keys(PLACES)), secret);
const moves = fc.oneof(
  { weight: 10, arbitrary: attempt(fc.constant(WRONG)) },
  { weight: 2, arbitrary: attempt(fc.constantFrom(password, number)) },
  { weight: 2, arbitrary: fc.constant(['attempt', 'login', password]) },
  { weight: 2, arbitrary: fc.constantFrom(['kill'], ['killDuringCheck']) },
  { weight: 2, arbitrary: fc.tuple(fc.constantFrom('wait', 'clockForward', 'clockBack'), spans) },
  {
    weight: 3,
    arbitrary: fc.tuple(fc.constant('leave'), spans, fc.constantFrom(0, 0, 1, -1), spans),
  },
);

/** Plays moves on the app and on a plain account of the rules, and compares the two. */
class Player {
  open = false;
  wrong = 0;
  until = null;
  storedUntil = null;
  wiped = false;

  constructor(
    public app,
    private seen,
  ) {}

  /** While the app runs, only the monotonic clock counts. The stored end follows the wall clock. */
  settle() {
    const { wall, monotonic } = this.app.phone;
    if (this.until !== null && this.until <= monotonic) [this.wrong, this.until] = [0, null];
    const onWall = wall + this.until - monotonic;
    if (this.until !== null && Math.abs(onWall - this.storedUntil) >= 1000)
      this.storedUntil = onWall;
  }

  countWrong() {
    const { wall, monotonic } = this.app.phone;
    if (++this.wrong === 5) [this.until, this.storedUntil] = [monotonic + 30_000, wall + 30_000];
  }

  async attempt(placeName, secret) {
    const place = PLACES[placeName];
    if (place.whileLocked && this.open) {
      this.app.lock.lockNow();
      this.open = false;
    }
    this.settle();
    const outcome = await place.ask(this.app, secret).then(
      () => 'let in',
      (error) => error,
    );
    if (this.until !== null) {
      this.seen.sixthTries++;
      expect(outcome).toBeInstanceOf(LockedOut);
    } else if (place.takes.includes(secret)) {
      expect(outcome).toBe('let in');
      if (secret === password) this.wrong = 0;
      this.open ||= placeName === 'login';
      this.wiped = placeName === 'wipe';
    } else {
      expect(outcome).toBeInstanceOf(Refusal);
      this.countWrong();
    }
  }

  async kill(device?) {
    await this.app.close();
    this.app = await launch(this.app.phone, device);
    this.open = false;
    const { wall, monotonic } = this.app.phone;
    if (this.until !== null) this.until = monotonic + Math.min(this.storedUntil - wall, 30_000);
  }

  async killDuringCheck() {
    const device = this.app.phone.device();
    await this.kill(device);
    this.settle();
    await new Promise((reached) => {
      device.scheduler.afterPaint = () => new Promise(reached);
      this.app.lock.unlock(WRONG).catch(reached);
    });
    if (this.until === null) this.countWrong();
    await this.kill();
  }

  wait = (span) => this.app.phone.pass(span);
  clockForward = (span) => (this.app.phone.wall += span);
  clockBack = (span) => (this.app.phone.wall -= span);

  async leave(span, direction, shift) {
    const { phone, lock } = this.app;
    phone.place.set('background');
    phone.pass(span);
    phone.wall += direction * shift;
    phone.place.set('foreground');
    expect(lock.state.get().absences).toBe(1);
    await lock.tick();
    this.settle();
    const onWall = span + direction * shift;
    if (this.open && (Math.max(span, onWall) >= 5 * MINUTE || onWall < 0)) {
      this.seen.relocks++;
      this.open = false;
    }
  }
}

test('300 random sequences: no way in, no sixth try, no wait over 30 s', async () => {
  const template = new TestPhone();
  await installSampleLog(template.device(), { jobs: 1, photos: 0, seed: 1 });
  const seen = { sixthTries: 0, relocks: 0 };

  await fc.assert(
    fc.asyncProperty(fc.array(moves, { maxLength: 24, size: 'max' }), async (sequence) => {
      const player = new Player(await launch(template.snapshot()), seen);
      for (const [move, ...args] of sequence) {
        if (player.wiped) break;
        await player[move](...args);
        const { phase, lockoutEnds } = player.app.lock.state.get();
        expect(phase).toBe(player.wiped ? 'setup' : player.open ? 'open' : 'locked');
        expect(secondsToWait(lockoutEnds, player.app.phone.monotonic)).toBeLessThanOrEqual(30);
      }
      if (!player.wiped) {
        // The owner picks the phone up, sees the countdown, and waits half a minute.
        await player.app.lock.tick();
        player.wait(30_000);
        await player.app.lock.unlock(password);
        expect(player.app.lock.state.get().phase).toBe('open');
      }
      await player.app.close();
    }),
    { numRuns: 300 },
  );
  expect(seen.sixthTries).toBeGreaterThan(150);
  expect(seen.relocks).toBeGreaterThan(15);
});
