import { fieldsOf, firstRow, recordTable } from './tables';
import type { SqlDriver } from '../../domain/ports/database';
import type { DraftRepository } from '../../domain/ports/repositories';

const DRAFTS = `SELECT ${fieldsOf('drafts')} FROM drafts`;
const HAS_JOB = 'EXISTS (SELECT 1 FROM jobs WHERE jobs.id = drafts.id)';
const UNSAVED = `(name || details || income <> '' OR ${HAS_JOB}
  OR EXISTS (SELECT 1 FROM photos WHERE draft_id = drafts.id))`;

export function draftRepository(driver: SqlDriver): DraftRepository {
  return {
    ...recordTable(driver, 'drafts'),
    forNewJobOn: (date) =>
      firstRow(
        driver,
        `${DRAFTS} WHERE work_date = ? AND NOT ${HAS_JOB} ORDER BY ${UNSAVED} DESC LIMIT 1`,
        [date],
      ),
    unsavedOn: (date) => driver.all(`${DRAFTS} WHERE work_date = ? AND ${UNSAVED}`, [date]),
    latestUnsaved: () =>
      firstRow(driver, `${DRAFTS} WHERE ${UNSAVED} ORDER BY position DESC LIMIT 1`),
  };
}
