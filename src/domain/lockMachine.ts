const TRIES = 5;
const LOCKOUT_MS = 30_000;
const RELOCK_MS = 5 * 60_000;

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
  /** Trips to the background that are not judged yet. The app is covered while there is one. */
  absences: number;
  /** Rises whenever the phone may have changed hands. What was proved before counts no more. */
  sessionId: number;
  /** Rises whenever another log takes the place of this one: at launch, a restore and a wipe. */
  logGeneration: number;
}

export type LockEvent =
  | { type: 'logLoaded'; attempts: Attempts | null }
  | { type: 'timePassed' }
  | { type: 'tryStarted' }
  | { type: 'passwordMatched' }
  | { type: 'phoneMatched' }
  | { type: 'opened' }
  | { type: 'lockRequested' }
  | { type: 'left' }
  | { type: 'returned'; departure: ClockReading | null };

export const NO_ATTEMPTS: Attempts = { failed: 0, lockedUntil: null };

export const LOCKED_AT_LAUNCH: LockState = {
  phase: 'locked',
  attempts: NO_ATTEMPTS,
  absences: 0,
  sessionId: 0,
  logGeneration: 0,
};

/** Ends a lockout that has run out, and shortens one that a clock set back has stretched. */
function settle(attempts: Attempts, now: number): Attempts {
  if (attempts.lockedUntil === null) return attempts;
  if (attempts.lockedUntil <= now) return NO_ATTEMPTS;
  const latest = now + LOCKOUT_MS;
  return attempts.lockedUntil > latest ? { ...attempts, lockedUntil: latest } : attempts;
}

function wasBrief(departure: ClockReading | null, now: ClockReading): boolean {
  if (departure === null) return false;
  const elapsed = [now.wall - departure.wall, now.monotonic - departure.monotonic];
  return elapsed.every((milliseconds) => milliseconds >= 0 && milliseconds < RELOCK_MS);
}

function relock(state: LockState): LockState {
  return state.phase === 'setup'
    ? state
    : { ...state, phase: 'locked', sessionId: state.sessionId + 1 };
}

export function nextLockState(state: LockState, event: LockEvent, now: ClockReading): LockState {
  switch (event.type) {
    case 'logLoaded':
      return {
        phase: event.attempts === null ? 'setup' : 'locked',
        attempts: event.attempts ?? NO_ATTEMPTS,
        absences: state.absences,
        sessionId: state.sessionId + 1,
        logGeneration: state.logGeneration + 1,
      };
    case 'timePassed':
      return { ...state, attempts: settle(state.attempts, now.wall) };
    case 'tryStarted': {
      // A try counts as wrong until it proves right, so killing the app cannot take it back.
      const failed = state.attempts.failed + 1;
      const lockedUntil = failed >= TRIES ? now.wall + LOCKOUT_MS : null;
      return { ...state, attempts: { failed, lockedUntil } };
    }
    case 'passwordMatched':
      return { ...state, attempts: NO_ATTEMPTS };
    case 'phoneMatched':
      // Others know the number. If it cleared the count, it would buy endless password guesses.
      return { ...state, attempts: { failed: state.attempts.failed - 1, lockedUntil: null } };
    case 'opened':
      return { ...state, phase: 'open' };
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

export function secondsToWait(attempts: Attempts, now: number): number {
  return Math.ceil(((settle(attempts, now).lockedUntil ?? now) - now) / 1000);
}
