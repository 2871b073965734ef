import { columnsOf, fieldsOf, firstRow, oneNumber, placeholders, valuesOf } from './tables';
import type { SqlDriver } from '../../domain/ports/database';
import type { PhotoRepository } from '../../domain/ports/repositories';

export const PHOTO_FIELDS = fieldsOf('photos', { jobId: 'coalesce(job_id, draft_id)' });
const PHOTOS = `SELECT ${PHOTO_FIELDS} FROM photos`;

export function photoRepository(driver: SqlDriver): PhotoRepository {
  return {
    get: (id) => firstRow(driver, `${PHOTOS} WHERE id = ?`, [id]),
    ofJob: (jobId) =>
      driver.all(`${PHOTOS} WHERE job_id = ? OR draft_id = ? ORDER BY position`, [jobId, jobId]),
    add: async (photo) => {
      const saved = await oneNumber(driver, 'SELECT count(*) FROM jobs WHERE id = ?', [
        photo.jobId,
      ]);
      const columns = columnsOf('photos').map((name) =>
        name === 'job_id' && !saved ? 'draft_id' : name,
      );
      await driver.run(
        `INSERT INTO photos (${columns.join(', ')}) VALUES ${placeholders(columns.length)}`,
        valuesOf('photos', photo),
      );
    },
    remove: (id) => driver.run('DELETE FROM photos WHERE id = ?', [id]),
    moveFromDraftToJob: (jobId) =>
      driver.run('UPDATE photos SET job_id = draft_id, draft_id = NULL WHERE draft_id = ?', [
        jobId,
      ]),
    moveFromJobToDraft: (jobId) =>
      driver.run('UPDATE photos SET draft_id = job_id, job_id = NULL WHERE job_id = ?', [jobId]),
    reassign: async (ids, jobId) => {
      for (const table of ['photos', 'photo_imports']) {
        await driver.run(
          `UPDATE ${table} SET job_id = ? WHERE id IN (SELECT value FROM json_each(?))`,
          [jobId, JSON.stringify(ids)],
        );
      }
    },
  };
}
