import { column, fieldsOf, oneNumber } from './tables';
import {
  LIST_NAMES,
  type Counts,
  type ListedRecord,
  type ListName,
} from '../../domain/backupFormat';
import { DamagedLog } from '../../domain/errors';
import type { SqlDriver } from '../../domain/ports/database';
import type { ArchiveRepository } from '../../domain/ports/logRepositories';

// A draft's photos are not part of the log until the job is saved.
const savedRows = (list: ListName): string =>
  `FROM ${list} WHERE ${list === 'photos' ? '+draft_id IS NULL' : 'true'}`;

// One document can be as long as a hundred jobs.
const pageSize = (list: ListName): number => (list === 'documents' ? 10 : 100);

export function archiveRepository(driver: SqlDriver): ArchiveRepository {
  return {
    counts: async () => {
      const each = LIST_NAMES.map((list) => `(SELECT count(*) ${savedRows(list)}) AS ${list}`);
      return (await driver.all(`SELECT ${each.join(', ')}`))[0] as Counts;
    },
    hasRecords: async () =>
      (await oneNumber(
        driver,
        `SELECT EXISTS (SELECT 1 FROM jobs) OR EXISTS (SELECT 1 FROM workers)
           OR EXISTS (SELECT 1 FROM documents) OR EXISTS (SELECT 1 FROM drafts)`,
      )) === 1,
    firstJobAt: async () =>
      (await column<string>(driver, 'SELECT created_at FROM jobs ORDER BY position LIMIT 1'))[0] ??
      null,
    storedBytes: () =>
      oneNumber(driver, 'SELECT page_count * page_size FROM pragma_page_count, pragma_page_size'),
    verify: async (list) => {
      // `quick_check` does not compare an index with its table.
      const [verdict] = await column<string>(driver, `PRAGMA integrity_check(${list ?? 1})`);
      if (verdict !== 'ok') throw new DamagedLog(verdict);
      const orphans = await driver.all(`PRAGMA foreign_key_check${list ? `(${list})` : ''}`);
      if (orphans.length > 0) throw new DamagedLog('A reference leads nowhere');
    },
    photoFiles: () => column(driver, 'SELECT file FROM photos NOT INDEXED'),
    changedSince: async (instant) => {
      const count = (list: ListName): Promise<number> =>
        oneNumber(driver, `SELECT count(*) FROM ${list} WHERE updated_at > ?`, [instant]);
      return {
        jobs: await count('jobs'),
        workers: await count('workers'),
        documents: await count('documents'),
      };
    },
    eachPage: async <List extends ListName>(
      list: List,
      take: (records: ListedRecord[List][]) => Promise<void>,
    ) => {
      const sql = `
        SELECT ${fieldsOf(list)}, position ${savedRows(list)} AND position > ?
        ORDER BY position LIMIT ${pageSize(list)}`;
      for (let after = 0; ;) {
        const page = await driver.all<ListedRecord[List] & { position?: number }>(sql, [after]);
        if (page.length === 0) return;
        for (const row of page) {
          if (!row.position || row.position <= after) throw new DamagedLog('Rows are out of order');
          after = row.position;
          delete row.position;
        }
        await take(page);
      }
    },
    erase: () =>
      driver.exec(`
        DELETE FROM photo_imports; DELETE FROM photos; DELETE FROM participants; DELETE FROM drafts;
        DELETE FROM jobs; DELETE FROM workers; DELETE FROM documents; DELETE FROM profile;`),
  };
}
