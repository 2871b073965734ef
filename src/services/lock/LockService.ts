import { DamagedLog, LockedOut, Refusal, reportError, WrongSecret } from '../../domain/errors';
import { phoneDigits } from '../../domain/fieldRules';
import {
  nextLockState,
  NO_ATTEMPTS,
  triesLeft,
  type ClockReading,
  type LockEvent,
  type LockState,
} from '../../domain/lockMachine';
import { isPasswordOf } from '../../domain/passwordHash';
import type { Profile } from '../../domain/records';
import type { Cell } from '../../domain/utils/cell';
import { createQueue } from '../../domain/utils/queue';
import type { Context } from '../context';
import { evenWhenFull } from '../storage/reserve';

export type Proof = 'password' | 'mobile number' | 'password or mobile number';

/** Feeds the lock's state machine. Every password and mobile number is checked here. */
export class LockService {
  private readonly inOrder = createQueue();

  constructor(
    private readonly context: Context,
    readonly state: Cell<LockState>,
  ) {}

  async load(): Promise<void> {
    const attempts = await this.context.database.read(async ({ profile, archive }) => {
      // Setup would hand those records to whoever holds the phone.
      if ((await profile.get()) === null && (await archive.hasRecords())) {
        throw new DamagedLog('The records have no profile');
      }
      return profile.attempts();
    });
    this.send({ type: 'logLoaded', attempts });
  }

  logRestored(offersNewPassword: boolean): void {
    this.send({ type: 'logLoaded', attempts: NO_ATTEMPTS, offersNewPassword });
  }

  logErased(): void {
    this.send({ type: 'logLoaded', attempts: null });
  }

  /** Stores the first owner of an empty log and lets them in. */
  async claim(owner: Profile): Promise<void> {
    await this.context.database.write(async ({ profile }) => {
      if (await profile.get()) throw new Refusal('This log is set up already');
      await profile.put(owner);
    });
    this.send({ type: 'opened' });
  }

  /** Stores the owner with a password that was set without the old one. */
  resetPassword(owner: Profile): Promise<void> {
    return this.inOrder(async () => {
      await this.context.database.write(async ({ profile }) => {
        await profile.put(owner);
        await profile.setAttempts(NO_ATTEMPTS);
      });
      this.send({ type: 'passwordReset' });
    });
  }

  unlock(password: string): Promise<void> {
    return this.inOrder(async () => {
      await this.check('password', password);
      this.send({ type: 'opened' });
    });
  }

  /** Spends one try. Throws unless the secret is right. */
  prove(proof: Proof, secret: string): Promise<Profile> {
    return this.inOrder(() => this.check(proof, secret));
  }

  /** Whether the app is in front, with no relock since that session began. */
  isStillHere(sessionId: number): boolean {
    const now = this.state.get();
    return now.sessionId === sessionId && now.absences === 0;
  }

  lockNow(): void {
    this.send({ type: 'lockRequested' });
  }

  /** Moves a running lockout on. */
  tick(): Promise<void> {
    return this.inOrder(() => this.settleLockout());
  }

  /** Covers the app in the background and judges each return. Gives the way to stop. */
  watchPresence(): () => void {
    const { presence, departures } = this.context;
    let departureSaved: Promise<boolean> | null = null;
    const stop = presence.subscribe((appState) => {
      if (appState === 'background' && departureSaved === null) {
        const departure = this.readClocks();
        this.send({ type: 'left' });
        departureSaved = this.inOrder(() => departures.save(departure)).then(
          () => true,
          (error: unknown) => {
            reportError(error);
            return false;
          },
        );
      } else if (appState === 'foreground' && departureSaved !== null) {
        const saved = departureSaved;
        departureSaved = null;
        void this.inOrder(async () => {
          // An absence of unknown length locks.
          const departure = ((await saved) && (await departures.load().catch(reportError))) || null;
          this.send({ type: 'returned', departure });
        });
      }
    });
    return () => {
      stop();
      // Nobody would judge that absence, and the cover would stay.
      if (departureSaved !== null) this.send({ type: 'returned', departure: null });
    };
  }

  private async check(proof: Proof, secret: string): Promise<Profile> {
    const owner = await this.context.database.read(({ profile }) => profile.get());
    if (owner === null) throw new Refusal('This log is not set up yet');
    await this.settleLockout();
    if (this.state.get().lockoutEnds !== null) throw new LockedOut();
    // On the disk a try is wrong until it proves right, so killing the app cannot take it back.
    await this.store({ type: 'tryFailed' });
    await this.context.scheduler.afterPaint();

    if (proof !== 'mobile number' && isPasswordOf(owner, secret)) {
      await this.storeAndSend({ type: 'passwordMatched' });
    } else if (proof !== 'password' && phoneDigits(secret) === owner.phone) {
      await this.storeAndSend({ type: 'phoneMatched' });
    } else {
      this.send({ type: 'tryFailed' });
      const left = triesLeft(this.state.get().attempts);
      throw left > 0 ? new WrongSecret(proof, left) : new LockedOut();
    }
    return owner;
  }

  private async settleLockout(): Promise<void> {
    const event: LockEvent = { type: 'timePassed' };
    if (this.after(event) !== this.state.get()) await this.storeAndSend(event);
  }

  private store(event: LockEvent): Promise<void> {
    const { attempts } = this.after(event);
    const { database, files } = this.context;
    return evenWhenFull(files, () =>
      database.writeQuietly(({ profile }) => profile.setAttempts(attempts)),
    );
  }

  private async storeAndSend(event: LockEvent): Promise<void> {
    await this.store(event);
    this.send(event);
  }

  private send(event: LockEvent): void {
    this.state.set(this.after(event));
  }

  private after(event: LockEvent): LockState {
    return nextLockState(this.state.get(), event, this.readClocks());
  }

  private readClocks(): ClockReading {
    const { clock } = this.context;
    return { wall: clock.now(), monotonic: clock.monotonic() };
  }
}
