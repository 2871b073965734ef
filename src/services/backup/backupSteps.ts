import type { BackupFile } from './writeBackup';
import type { Counts } from '../../domain/backupFormat';
import type { Failure } from '../../domain/errors';
import type { ChangedRecords } from '../../domain/ports/logRepositories';
import type { Instant } from '../../domain/records';

export type BackupAction = 'backup' | 'restore';

export interface RestoreOffer {
  createdAt: Instant;
  counts: Counts;
  /** What the phone holds that the file cannot. */
  atStake: ChangedRecords & { drafts: boolean };
}

export type Working = 'writing' | 'checking' | 'repairing';

/** Where a backup, a restore or a repair stands. The screen shows one sheet for each. */
export type BackupStep =
  | { kind: Working; percent: number }
  | { kind: 'written'; file: BackupFile; revision: string | null }
  | { kind: 'checked'; offer: RestoreOffer }
  /** `lost` is empty when every record could be read. */
  | { kind: 'repairable'; lost: string }
  | { kind: 'replacing' }
  | { kind: 'restored'; forgotPassword: boolean }
  | { kind: 'failed'; failure: Failure };
