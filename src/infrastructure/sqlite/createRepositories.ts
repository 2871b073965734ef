import { archiveRepository } from './archiveRepository';
import { draftRepository } from './draftRepository';
import { ledgerRepository } from './ledgerRepository';
import { photoRepository } from './photoRepository';
import { profileRepository } from './profileRepository';
import { searchRepository } from './searchRepository';
import { stagingRepository } from './stagingRepository';
import { column, fieldsOf, recordTable } from './tables';
import { workerRepository } from './workerRepository';
import type { SqlDriver } from '../../domain/ports/database';
import type { Repositories } from '../../domain/ports/repositories';

const START_OF_BODY = 'substr(ltrim(body, char(9, 10, 32)), 1, 100)';

export function createRepositories(driver: SqlDriver): Repositories {
  return {
    profile: profileRepository(driver),
    ledger: ledgerRepository(driver),
    search: searchRepository(driver),
    photos: photoRepository(driver),
    drafts: draftRepository(driver),
    archive: archiveRepository(driver),
    staging: stagingRepository(driver),
    participants: recordTable(driver, 'participants'),
    flags: {
      get: async (name) =>
        (await column<string>(driver, 'SELECT value FROM flags WHERE name = ?', [name]))[0] ?? null,
      set: (name, value) =>
        value === null
          ? driver.run('DELETE FROM flags WHERE name = ?', [name])
          : driver.run('REPLACE INTO flags VALUES (?, ?)', [name, value]),
      clear: () => driver.exec('DELETE FROM flags'),
    },
    workers: workerRepository(driver),
    jobs: {
      ...recordTable(driver, 'jobs'),
      touch: (id, at) => driver.run('UPDATE jobs SET updated_at = ? WHERE id = ?', [at, id]),
    },
    photoImports: {
      ...recordTable(driver, 'photo_imports'),
      list: () =>
        driver.all(`SELECT ${fieldsOf('photo_imports')} FROM photo_imports ORDER BY position`),
    },
    documents: {
      ...recordTable(driver, 'documents'),
      previews: () =>
        driver.all(
          `SELECT ${fieldsOf('documents', { body: START_OF_BODY })} FROM documents
           ORDER BY updated_at DESC, position DESC`,
        ),
    },
  };
}
