import type { FlagRepository } from '../../domain/ports/logRepositories';
import type { Instant } from '../../domain/records';
import type { Context } from '../context';

const DAY_MS = 24 * 60 * 60_000;
const DAYS = { afterFirstJob: 7, afterBackup: 30, putOff: 7 };

interface LastBackup {
  madeAt: Instant;
  /** When this phone made or restored the file, and the log's revision then. */
  matchedAt: number;
  revision: string | null;
}

export interface BackupStatus {
  /** Null when this phone has neither made nor restored a file. */
  lastMadeAt: Instant | null;
  isDue: boolean;
}

export function noteBackup(flags: FlagRepository, backup: LastBackup): Promise<void> {
  return flags.set('lastBackup', JSON.stringify(backup));
}

/** Knows when the last backup file was made, and whether another is due. */
export class ReminderService {
  constructor(private readonly context: Context) {}

  status(): Promise<BackupStatus> {
    return this.context.database.read(async ({ flags, archive }) => {
      const last = JSON.parse((await flags.get('lastBackup')) ?? 'null') as LastBackup | null;
      const isBehind = last
        ? this.daysFrom(last.matchedAt) >= DAYS.afterBackup &&
          last.revision !== (await flags.get('revision'))
        : this.daysFrom(await archive.firstJobAt()) >= DAYS.afterFirstJob;
      const isDue =
        isBehind &&
        this.daysFrom(Number((await flags.get('reminderPutOffAt')) ?? 0)) >= DAYS.putOff;
      return { lastMadeAt: last?.madeAt ?? null, isDue };
    });
  }

  putOff(): Promise<void> {
    const { database, clock } = this.context;
    return database.write(({ flags }) => flags.set('reminderPutOffAt', String(clock.now())));
  }

  /** In either direction, so that a clock that once ran years ahead cannot silence the reminder. */
  private daysFrom(time: number | Instant | null): number {
    const now = this.context.clock.now();
    return Math.abs(now - new Date(time ?? now).getTime()) / DAY_MS;
  }
}
