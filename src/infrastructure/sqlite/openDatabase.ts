import { createRepositories } from './createRepositories';
import { foldStoredJobs } from './foldStoredJobs';
import { MIGRATIONS } from './migrations';
import { COUNT_REVISIONS } from './revision';
import { oneNumber } from './tables';
import { inTransaction } from './transaction';
import { DamagedLog, Refusal } from '../../domain/errors';
import type { Database, SqlDriver, Work } from '../../domain/ports/database';
import { createCell } from '../../domain/utils/cell';
import { createQueue, type Queue } from '../../domain/utils/queue';

export class NewerDatabase extends Error {
  override readonly name = 'NewerDatabase';
}

const DAMAGED_PAGE =
  /image is malformed|malformed database|not a database|unsupported file format/i;
// The app's SQL is fixed, so a name that it cannot find has been spoilt in the file.
const DAMAGED_SCHEMA = /no such (table|column|index)|has no column named|foreign key mismatch/i;

export function isDamage(error: unknown): boolean {
  if (error instanceof Refusal) return false;
  const words = String(error);
  return error instanceof DamagedLog || DAMAGED_PAGE.test(words) || DAMAGED_SCHEMA.test(words);
}

interface OpenOptions {
  hasPhotoFiles: boolean;
  /** A damaged page or a full disk can show at any time, long after opening. */
  onFailure?: (error: unknown) => Promise<void>;
}

// Deleted rows are overwritten, so a wipe leaves nothing. Android gives SQLite no temporary folder.
const CONNECTION_SETTINGS = `
  PRAGMA foreign_keys = ON; PRAGMA synchronous = FULL; PRAGMA busy_timeout = 5000;
  PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY;`;

async function migrate(driver: SqlDriver, hasPhotoFiles: boolean): Promise<void> {
  const version = await oneNumber(driver, 'PRAGMA user_version');
  if (version > MIGRATIONS.length) throw new NewerDatabase();
  if (version === 0) {
    // SQLite takes a lost or emptied file for a new one. Photos beside it show that it is not.
    if (hasPhotoFiles) throw new DamagedLog('The database is empty');
    await driver.exec('PRAGMA auto_vacuum = FULL');
  }
  if (version === MIGRATIONS.length) return;
  await inTransaction(driver, async () => {
    await driver.exec(
      `${MIGRATIONS.slice(version).join('')} PRAGMA user_version = ${MIGRATIONS.length};`,
    );
    await foldStoredJobs(driver);
  });
}

/** Brings the schema up to date and puts the one connection behind the one queue. */
export async function openDatabase(driver: SqlDriver, options: OpenOptions): Promise<Database> {
  await driver.exec(CONNECTION_SETTINGS);
  await migrate(driver, options.hasPhotoFiles);
  await driver.exec(COUNT_REVISIONS);

  const repositories = createRepositories(driver);
  const inOrder = createQueue();
  const queue: Queue = (task) =>
    inOrder(task).catch(async (error: unknown) => {
      await options.onFailure?.(error);
      throw error;
    });
  const changes = createCell(0);
  const commits = createCell(0);
  const writeQuietly = async <Result>(work: Work<Result>): Promise<Result> => {
    const result = await queue(() => inTransaction(driver, () => work(repositories)));
    commits.set(commits.get() + 1);
    return result;
  };

  return {
    read: (work) => queue(() => work(repositories)),
    writeQuietly,
    write: async (work) => {
      const result = await writeQuietly(work);
      changes.set(changes.get() + 1);
      return result;
    },
    onChange: changes.subscribe,
    onCommit: commits.subscribe,
    close: () => queue(() => driver.close()),
  };
}
