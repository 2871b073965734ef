// The repositories that are about the log as a whole, and not one kind of record.
import type { Counts, ListedRecord, ListName } from '../backupFormat';
import type { Attempts } from '../lockMachine';
import type { Instant, Profile } from '../records';

export interface ProfileRepository {
  get(): Promise<Profile | null>;
  put(profile: Profile): Promise<void>;
  /** Null before setup. */
  attempts(): Promise<Attempts | null>;
  setAttempts(attempts: Attempts): Promise<void>;
}

export type FlagName =
  | 'allowScreenshots'
  | 'numberPad'
  | 'wipeUnfinished'
  | 'pickingForJob'
  | 'revision'
  | 'lastBackup'
  | 'reminderPutOffAt'
  | 'settingAside'
  | 'lostInRepair';

/** Facts about this phone. They are in no backup. */
export interface FlagRepository {
  get(name: FlagName): Promise<string | null>;
  set(name: FlagName, value: string | null): Promise<void>;
  clear(): Promise<void>;
}

export type ChangedRecords = Pick<Counts, 'jobs' | 'workers' | 'documents'>;

/** The log as a whole. */
export interface ArchiveRepository {
  counts(): Promise<Counts>;
  /** A draft counts: it can hold the only copy of a photo. */
  hasRecords(): Promise<boolean>;
  /** When the first job was logged. */
  firstJobAt(): Promise<Instant | null>;
  storedBytes(): Promise<number>;
  /** Throws `DamagedLog` unless every page, index and reference is sound, or those of one list. */
  verify(list?: ListName): Promise<void>;
  /** From the table itself, since a damaged index loses rows in silence. */
  photoFiles(): Promise<string[]>;
  changedSince(instant: Instant): Promise<ChangedRecords>;
  /** Hands over every record of a list in the order shown, a page at a time. */
  eachPage<List extends ListName>(
    list: List,
    take: (records: ListedRecord[List][]) => Promise<void>,
  ): Promise<void>;
  /** Removes every record and draft. Flags stay. */
  erase(): Promise<void>;
}

/** Tables that hold a backup's records until the user agrees to the restore. */
export interface StagingRepository {
  begin(): Promise<void>;
  add(list: ListName, records: object[]): Promise<void>;
  addImageIds(photoIds: string[]): Promise<void>;
  /** Names the first repeated id or broken reference. */
  findFault(): Promise<string | null>;
  /** Copies the staged records into the log, which must be empty. */
  publish(): Promise<void>;
  discard(): Promise<void>;
}
