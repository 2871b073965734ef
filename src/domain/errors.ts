import { countOf } from './text';

/** An error whose words are meant for the user. */
export class Refusal extends Error {
  readonly detail: string | undefined;

  constructor(message: string, detail?: string) {
    super(message);
    this.detail = detail;
  }
}

/** Its words go out of date each second, so screens show the live countdown in its place. */
export class LockedOut extends Refusal {
  constructor() {
    super('Too many tries');
  }
}

/** Its words hold only until the next try, wherever that is made. */
export class WrongSecret extends Refusal {
  readonly triesLeft: number;

  constructor(secret: string, triesLeft: number) {
    super(`Wrong ${secret}. ${countOf(triesLeft, 'try', 'tries')} left`);
    this.triesLeft = triesLeft;
  }
}

/** Damage that SQLite passes over in silence, and a check of the app's own has found. */
export class DamagedLog extends Error {
  override readonly name = 'DamagedLog';
}

export interface Failure {
  message: string;
  detail?: string;
}

export const NOT_ENOUGH_STORAGE = 'Not enough storage';

// Matched by words: Android and iOS report the result code in different ways.
const STORAGE_FULL = /disk is full|ENOSPC|no space left|enough space|out of space|Code=640\b/i;

export function isStorageFull(error: unknown): boolean {
  return STORAGE_FULL.test(String(error));
}

let reporter: ((error: unknown) => void) | undefined;

export function setErrorReporter(report: typeof reporter): void {
  reporter = report;
}

/** Every caught error comes here. Those that the user is told about in full are not passed on. */
export function reportError(error: unknown): void {
  if (!(error instanceof Refusal)) reporter?.(error);
}

const NOT_SAVED: Failure = { message: 'That could not be saved', detail: 'Please try again.' };

/** Words for any error. `otherwise` covers the ones that the user can do nothing specific about. */
export function explain(error: unknown, otherwise: Failure = NOT_SAVED): Failure {
  reportError(error);
  if (error instanceof Refusal) return error;
  if (isStorageFull(error)) {
    return { message: NOT_ENOUGH_STORAGE, detail: 'Free some space on this phone and try again.' };
  }
  return { ...otherwise };
}

/** For clean-up that the next sweep repeats: its failure must not undo or hide finished work. */
export async function bestEffort(step: Promise<unknown>): Promise<void> {
  await step.catch(reportError);
}
