import { fieldsOf, firstRow, recordTable } from './tables';
import { differsFrom } from '../../domain/jobInput';
import type { SqlDriver } from '../../domain/ports/database';
import type { DraftRepository } from '../../domain/ports/repositories';
import type { JobDraft } from '../../domain/records';

const HAS_JOB = 'EXISTS (SELECT 1 FROM jobs WHERE jobs.id = drafts.id)';
const HAS_TEXT = "name || details || income <> ''";
const HAS_PHOTOS = `(EXISTS (SELECT 1 FROM photos WHERE draft_id = drafts.id)
  OR EXISTS (SELECT 1 FROM photo_imports WHERE job_id = drafts.id))`;

export function draftRepository(driver: SqlDriver): DraftRepository {
  return {
    ...recordTable(driver, 'drafts'),
    forNewJobOn: (date) =>
      firstRow(
        driver,
        `SELECT ${fieldsOf('drafts')} FROM drafts WHERE work_date = ? AND NOT ${HAS_JOB}
         ORDER BY ${HAS_TEXT} OR ${HAS_PHOTOS} DESC LIMIT 1`,
        [date],
      ),
    unsaved: async () => {
      const rows = await driver.all<JobDraft & { holdsMoreThanText: number }>(
        `SELECT ${fieldsOf('drafts')}, ${HAS_JOB} OR ${HAS_PHOTOS} AS holdsMoreThanText FROM drafts
         WHERE ${HAS_TEXT} OR holdsMoreThanText ORDER BY position DESC`,
      );
      return rows.filter((draft) => draft.holdsMoreThanText || differsFrom(null, draft));
    },
  };
}
