import { columnsOf, oneNumber, placeholders, valuesOf } from './tables';
import { LIST_NAMES, type ListName } from '../../domain/backupFormat';
import { PHOTOS_PER_JOB } from '../../domain/photoRules';
import type { SqlDriver } from '../../domain/ports/database';
import type { StagingRepository } from '../../domain/ports/logRepositories';

const ROWS_PER_INSERT = 500;

const forEachList = (statement: (list: ListName, columns: string) => string): string =>
  LIST_NAMES.map((list) => `${statement(list, columnsOf(list).join(', '))};`).join('\n');

const DROP = `
  ${forEachList((list) => `DROP TABLE IF EXISTS staged_${list}`)}
  DROP TABLE IF EXISTS staged_images;`;

const CREATE = `
  ${forEachList((list, columns) => `CREATE TABLE staged_${list} AS SELECT ${columns} FROM ${list} LIMIT 0`)}
  CREATE TABLE staged_images (id TEXT);`;

const PUBLISH = forEachList(
  (list, columns) =>
    `INSERT INTO ${list} (${columns}) SELECT ${columns} FROM staged_${list} ORDER BY rowid`,
);

const repeated = (table: string, key = 'id', where = 'true'): string =>
  `SELECT 1 FROM staged_${table} WHERE ${where} GROUP BY ${key} HAVING count(*) > 1`;

const dangling = (table: string, key: string, target: string): string =>
  `SELECT 1 FROM staged_${table}
   WHERE ${key} IS NOT NULL AND ${key} NOT IN (SELECT id FROM staged_${target})`;

const FAULTS: Record<string, string> = {
  ...Object.fromEntries(
    LIST_NAMES.map((list) => [`Two ${list} have the same id.`, repeated(list)]),
  ),
  'A photo belongs to a job that is not in the file.': dangling('photos', 'job_id', 'jobs'),
  'A participant belongs to a job that is not in the file.': dangling(
    'participants',
    'job_id',
    'jobs',
  ),
  'A participant is a worker who is not in the file.': dangling(
    'participants',
    'worker_id',
    'workers',
  ),
  'A worker is on one job twice.': repeated(
    'participants',
    'job_id, worker_id',
    'worker_id IS NOT NULL',
  ),
  [`A job has more than ${PHOTOS_PER_JOB} photos.`]: `SELECT 1 FROM staged_photos GROUP BY job_id HAVING count(*) > ${PHOTOS_PER_JOB}`,
  'A photo has two images.': repeated('images'),
  'A photo has no image.': dangling('photos', 'id', 'images'),
  'An image belongs to no photo.': dangling('images', 'id', 'photos'),
};

export function stagingRepository(driver: SqlDriver): StagingRepository {
  return {
    begin: () => driver.exec(DROP + CREATE),
    add: async (list, records) => {
      const row = placeholders(columnsOf(list).length);
      for (let start = 0; start < records.length; start += ROWS_PER_INSERT) {
        const batch = records.slice(start, start + ROWS_PER_INSERT);
        await driver.run(
          `INSERT INTO staged_${list} VALUES ${batch.map(() => row).join(', ')}`,
          batch.flatMap((record) => valuesOf(list, record)),
        );
      }
    },
    addImageIds: (photoIds) =>
      driver.run('INSERT INTO staged_images SELECT value FROM json_each(?)', [
        JSON.stringify(photoIds),
      ]),
    findFault: async () => {
      for (const [fault, rows] of Object.entries(FAULTS)) {
        if (await oneNumber(driver, `SELECT EXISTS (${rows})`)) return fault;
      }
      return null;
    },
    publish: () => driver.exec(PUBLISH),
    discard: () => driver.exec(DROP),
  };
}
