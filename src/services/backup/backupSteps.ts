import type { BackupFile } from './writeBackup';
import type { Counts } from '../../domain/backupFormat';
import type { Failure } from '../../domain/errors';
import type { Instant } from '../../domain/records';

export type BackupAction = 'backup' | 'restore';

interface RestoreOffer {
  createdAt: Instant;
  counts: Counts;
  jobsChangedSince: number;
}

/** Where a backup or a restore stands. The screen shows one sheet for each. */
export type BackupStep =
  | { kind: 'writing' | 'checking'; percent: number }
  | { kind: 'written'; file: BackupFile }
  | { kind: 'checked'; offer: RestoreOffer }
  | { kind: 'replacing' }
  | { kind: 'restored'; offersNewPassword: boolean }
  | { kind: 'failed'; failure: Failure };
