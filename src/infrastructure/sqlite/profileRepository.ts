import { columnsOf, fieldsOf, firstRow, upsert, valuesOf } from './tables';
import type { SqlDriver } from '../../domain/ports/database';
import type { ProfileRepository } from '../../domain/ports/logRepositories';

export function profileRepository(driver: SqlDriver): ProfileRepository {
  return {
    get: () => firstRow(driver, `SELECT ${fieldsOf('profile')} FROM profile`),
    put: (owner) =>
      driver.run(upsert('profile', 'only_row', ['only_row', ...columnsOf('profile')]), [
        1,
        ...valuesOf('profile', owner),
      ]),
    attempts: () =>
      firstRow(
        driver,
        'SELECT failed_attempts AS failed, locked_until AS lockedUntil FROM profile',
      ),
    setAttempts: ({ failed, lockedUntil }) =>
      driver.run('UPDATE profile SET failed_attempts = ?, locked_until = ?', [failed, lockedUntil]),
  };
}
