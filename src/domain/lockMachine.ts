const TRIES = 5;
const LOCKOUT_MS = 30_000;
const RELOCK_MS = 5 * 60_000;
const CLOCK_DRIFT_MS = 1000;

/** As they are stored, so that they outlast a restart. */
export interface Attempts {
  failed: number;
  lockedUntil: number | null;
}

/** Both clocks at one moment, in milliseconds. */
export interface ClockReading {
  wall: number;
  monotonic: number;
}

export interface LockState {
  phase: 'setup' | 'locked' | 'open';
  attempts: Attempts;
  /** When the lockout ends by the monotonic clock, which nobody can set. */
  lockoutEnds: number | null;
  /** Trips to the background that are not judged yet. The app is covered while there is one. */
  absences: number;
  /** Rises whenever the phone may have changed hands. What was proved before counts no more. */
  sessionId: number;
  /** Rises whenever another log takes the place of this one: at launch, a restore and a wipe. */
  logGeneration: number;
  /** From a restore until the next unlock or relock, the mobile number can set a new password. */
  offersNewPassword: boolean;
}

export type LockEvent =
  | { type: 'logLoaded'; attempts: Attempts | null; offersNewPassword?: boolean }
  | { type: 'timePassed' }
  | { type: 'tryFailed' }
  | { type: 'passwordMatched' }
  | { type: 'phoneMatched' }
  | { type: 'passwordReset' }
  | { type: 'opened' }
  | { type: 'lockRequested' }
  | { type: 'left' }
  | { type: 'returned'; departure: ClockReading | null };

export const NO_ATTEMPTS: Attempts = { failed: 0, lockedUntil: null };

export const LOCKED_AT_LAUNCH: LockState = {
  phase: 'locked',
  attempts: NO_ATTEMPTS,
  lockoutEnds: null,
  absences: 0,
  sessionId: 0,
  logGeneration: 0,
  offersNewPassword: false,
};

/** A clock that was set back while the app was closed cannot stretch it. */
function resumedLockout(lockedUntil: number | null, now: ClockReading): number | null {
  return lockedUntil === null ? null : now.monotonic + Math.min(lockedUntil - now.wall, LOCKOUT_MS);
}

function withoutTries(state: LockState): LockState {
  return { ...state, attempts: NO_ATTEMPTS, lockoutEnds: null };
}

/** Ends a lockout that has run out. Its stored end follows a clock that was set meanwhile. */
function settle(state: LockState, now: ClockReading): LockState {
  if (state.lockoutEnds === null) return state;
  if (state.lockoutEnds <= now.monotonic) return withoutTries(state);
  const lockedUntil = Math.round(now.wall + state.lockoutEnds - now.monotonic);
  return Math.abs(lockedUntil - (state.attempts.lockedUntil ?? 0)) < CLOCK_DRIFT_MS
    ? state
    : { ...state, attempts: { ...state.attempts, lockedUntil } };
}

function wasBrief(departure: ClockReading | null, now: ClockReading): boolean {
  if (departure === null) return false;
  const elapsed = [now.wall - departure.wall, now.monotonic - departure.monotonic];
  return elapsed.every((milliseconds) => milliseconds >= 0 && milliseconds < RELOCK_MS);
}

function relock(state: LockState): LockState {
  return state.phase === 'setup'
    ? state
    : { ...state, phase: 'locked', sessionId: state.sessionId + 1, offersNewPassword: false };
}

export function nextLockState(state: LockState, event: LockEvent, now: ClockReading): LockState {
  switch (event.type) {
    case 'logLoaded':
      return {
        phase: event.attempts === null ? 'setup' : 'locked',
        attempts: event.attempts ?? NO_ATTEMPTS,
        lockoutEnds: resumedLockout(event.attempts?.lockedUntil ?? null, now),
        absences: state.absences,
        sessionId: state.sessionId + 1,
        logGeneration: state.logGeneration + 1,
        offersNewPassword: event.offersNewPassword ?? false,
      };
    case 'timePassed':
      return settle(state, now);
    case 'tryFailed': {
      const failed = state.attempts.failed + 1;
      const endBy = (clock: number): number | null => (failed >= TRIES ? clock + LOCKOUT_MS : null);
      return {
        ...state,
        attempts: { failed, lockedUntil: endBy(now.wall) },
        lockoutEnds: endBy(now.monotonic),
      };
    }
    case 'passwordMatched':
      return withoutTries(state);
    case 'phoneMatched':
      // Others know the number. If it cleared the count, it would buy endless password guesses.
      return state;
    case 'passwordReset':
      return { ...withoutTries(state), offersNewPassword: false };
    case 'opened':
      return { ...state, phase: 'open', offersNewPassword: false };
    case 'lockRequested':
      return relock(state);
    case 'left':
      return { ...state, absences: state.absences + 1 };
    case 'returned': {
      const back = { ...state, absences: state.absences - 1 };
      return wasBrief(event.departure, now) ? back : relock(back);
    }
  }
}

export function triesLeft(attempts: Attempts): number {
  return TRIES - attempts.failed;
}

export function secondsToWait(lockoutEnds: number | null, monotonic: number): number {
  return Math.max(0, Math.ceil(((lockoutEnds ?? monotonic) - monotonic) / 1000));
}
