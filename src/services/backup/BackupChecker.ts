import type { PartName } from './backupJson';
import { InvalidBackup } from './InvalidBackup';
import {
  BACKUP_FORMAT,
  BACKUP_LIMITS,
  BACKUP_VERSION,
  backupChecksumRules,
  backupCountRules,
  backupHeadRules,
  backupImageRules,
  backupProfileRules,
  backupRecordRules,
  LIST_NAMES,
  type Counts,
  type DataPart,
  type ListName,
} from '../../domain/backupFormat';
import { Refusal } from '../../domain/errors';
import type { Instant, Profile } from '../../domain/records';
import { groupDigits } from '../../domain/text';
import { accept, InvalidInput, type Rules } from '../../domain/validation';

export interface BackupSummary {
  createdAt: Instant;
  counts: Counts;
  profile: Profile;
  /** Files from Bandal 1.0 have none. */
  checksums: Partial<Record<DataPart, string>>;
}

export interface CheckedParts {
  records: Map<ListName, { id: string }[]>;
  images: { id: string; base64: string; checksum?: string }[];
}

const ANOTHER_FORMAT = 'This file was not made by Bandal.';

function checked<Value>(rules: Rules<Value>, value: unknown, place: string): Value {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    throw new InvalidBackup(`${place} is missing or not a record.`);
  }
  try {
    return accept(rules, value);
  } catch (error) {
    if (!(error instanceof InvalidInput)) throw error;
    const [problem] = error.problems;
    throw new InvalidBackup(`${place}, ${problem?.field}: ${problem?.message}.`);
  }
}

/** Applies the format's rules to a backup's parts, in whatever order the file has them. */
export class BackupChecker {
  private readonly singles = new Map<PartName, unknown>();
  private readonly seen = new Map<PartName, number>();
  private ready: CheckedParts = { records: new Map(), images: [] };
  private fault: InvalidBackup | undefined;

  take(name: PartName, value: unknown): void {
    const number = (this.seen.get(name) ?? 0) + 1;
    this.seen.set(name, number);
    if (number > BACKUP_LIMITS.records) {
      throw new InvalidBackup(`It has more than ${groupDigits(BACKUP_LIMITS.records)} ${name}.`);
    }
    if (name === 'images' || name in backupRecordRules) {
      this.takeListed(name as ListName | 'images', value, number);
    } else {
      if (number > 1) throw new InvalidBackup(`It has "${name}" twice.`);
      this.singles.set(name, value);
      if (name === 'format' || name === 'version') this.checkKind();
    }
    // A bad record is reported only once the version is known: a newer one may allow it.
    if (this.fault && this.singles.has('format') && this.singles.has('version')) throw this.fault;
  }

  /** What has passed since the last call. */
  drain(): CheckedParts {
    const ready = this.ready;
    this.ready = { records: new Map(), images: [] };
    return ready;
  }

  finish(): BackupSummary {
    if (!this.singles.has('format')) throw new InvalidBackup(ANOTHER_FORMAT);
    if (!this.singles.has('version')) throw new InvalidBackup('It has no version.');
    const head = checked(backupHeadRules, Object.fromEntries(this.singles), 'The heading');
    const counts = checked(backupCountRules, this.singles.get('counts'), 'The table of counts');
    const profile = checked(backupProfileRules, this.singles.get('profile'), 'The profile');
    for (const list of LIST_NAMES) {
      const found = this.seen.get(list) ?? 0;
      if (found !== counts[list]) {
        throw new InvalidBackup(`It should hold ${counts[list]} ${list} but holds ${found}.`);
      }
    }
    const checksums = checked(
      backupChecksumRules,
      this.singles.get('checksums') ?? {},
      'The table of checksums',
    );
    return { ...head, counts, profile, checksums };
  }

  private checkKind(): void {
    if (!this.singles.has('format')) return;
    if (this.singles.get('format') !== BACKUP_FORMAT) throw new InvalidBackup(ANOTHER_FORMAT);
    const version = this.singles.get('version');
    if (version === undefined || version === BACKUP_VERSION) return;
    if (typeof version === 'number' && version > BACKUP_VERSION) {
      throw new Refusal('This backup is from a newer Bandal', 'Update the app, then restore it.');
    }
    throw new InvalidBackup('Its version is not known.');
  }

  private takeListed(list: ListName | 'images', value: unknown, number: number): void {
    if (this.fault) return;
    const place = `Number ${number} of the ${list}`;
    try {
      if (list === 'images') {
        this.ready.images.push(checked(backupImageRules, value, place));
      } else {
        const records = this.ready.records.get(list) ?? [];
        records.push(checked<{ id: string }>(backupRecordRules[list], value, place));
        this.ready.records.set(list, records);
      }
    } catch (error) {
      if (!(error instanceof InvalidBackup)) throw error;
      this.fault = error;
    }
  }
}
