import { toInstant } from '../domain/dates';
import type { Database } from '../domain/ports/database';
import type { Device } from '../domain/ports/device';
import type { Instant } from '../domain/records';

/** What every service works with. */
export interface Context extends Omit<Device, 'databaseFile'> {
  database: Database;
}

export function timestamp({ clock }: Context): Instant {
  return toInstant(clock.now());
}
