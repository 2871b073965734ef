import { createRepositories } from './createRepositories';
import { eachReadableRow, nullIfDamaged, type RecordTableName } from './readableRows';
import { backupProfileRules, backupRecordRules } from '../../domain/backupFormat';
import { isWorkDate } from '../../domain/dates';
import { DamagedLog } from '../../domain/errors';
import type { Losses, Salvage, SqlDriver } from '../../domain/ports/database';
import type { FlagName } from '../../domain/ports/logRepositories';
import type { Repositories } from '../../domain/ports/repositories';
import type { JobDraft, Participant, Photo, Profile } from '../../domain/records';
import { problemsWith } from '../../domain/validation';

const FLAGS_KEPT: FlagName[] = ['allowScreenshots', 'numberPad', 'pickingForJob'];

/** Parents come before their children. */
const STORE: Record<RecordTableName, (into: Repositories, record: never) => Promise<void>> = {
  workers: ({ workers }, worker) => workers.put(worker),
  jobs: ({ jobs }, job) => jobs.put(job),
  drafts: ({ drafts }, draft) => drafts.put(draft),
  // The pay of a lost worker stays, like that of a deleted one.
  participants: async ({ participants, workers }, member: Participant) =>
    participants.put({
      ...member,
      workerId: (await workers.get(member.workerId ?? ''))?.id ?? null,
    }),
  photos: ({ photos }, photo) => photos.add(photo),
  photo_imports: ({ photoImports }, item) => photoImports.put(item),
  documents: ({ documents }, document) => documents.put(document),
};

function isSound(table: RecordTableName, record: object): boolean {
  if (table === 'photo_imports') return true;
  if (table === 'drafts') return isWorkDate((record as JobDraft).workDate);
  const { id, file } = record as Photo;
  if (table === 'photos' && !String(file).endsWith(`/${id}.jpg`)) return false;
  return problemsWith(backupRecordRules[table], record).length === 0;
}

async function isOrphan(
  { jobs, drafts }: Repositories,
  { jobId }: { jobId?: string },
): Promise<boolean> {
  return jobId !== undefined && !(await jobs.get(jobId)) && !(await drafts.get(jobId));
}

function falseIfRefused(error: unknown): false {
  if (/constraint failed|cannot store/.test(String(error))) return false;
  throw error;
}

/** Reads a damaged database of any version, and never writes to it. */
export async function openSalvage(driver: SqlDriver): Promise<Salvage> {
  // With `writable_schema`, SQLite also reads a file that is cut short or has lost a definition.
  await driver.exec('PRAGMA query_only = ON; PRAGMA writable_schema = ON;');
  const damaged = createRepositories(driver);

  async function readOwner(): Promise<Profile | null> {
    const owner = await damaged.profile.get().catch(nullIfDamaged);
    return owner && problemsWith(backupProfileRules, owner).length === 0 ? owner : null;
  }

  async function copyLock(into: Repositories): Promise<void> {
    const [owner, attempts] = [await readOwner(), await damaged.profile.attempts()];
    if (!owner || !attempts) throw new DamagedLog('The profile cannot be read');
    await into.profile.put(owner);
    await into.profile.setAttempts(attempts);
    for (const name of FLAGS_KEPT) {
      await into.flags.set(name, await damaged.flags.get(name).catch(nullIfDamaged));
    }
  }

  return {
    hasOwner: async () => (await readOwner()) !== null,
    copyInto: async (into, progress) => {
      await copyLock(into);
      const losses: Losses = { counts: {}, uncounted: [] };
      const tables = Object.keys(STORE) as RecordTableName[];
      for (const [index, table] of tables.entries()) {
        let kept = 0;
        const held = await eachReadableRow(driver, table, async (record) => {
          await progress(index / tables.length);
          if (!isSound(table, record) || (await isOrphan(into, record))) return;
          if ((await STORE[table](into, record as never).catch(falseIfRefused)) !== false) kept++;
        });
        const name = table === 'photo_imports' ? 'waiting photos' : table;
        if (held === null) losses.uncounted.push(name);
        else if (held > kept) losses.counts[name] = held - kept;
      }
      return losses;
    },
  };
}
