import { columnsOf, fieldsOf, firstRow, upsert, valuesOf } from './tables';
import { DamagedLog } from '../../domain/errors';
import { isStoredPassword } from '../../domain/passwordHash';
import type { SqlDriver } from '../../domain/ports/database';
import type { ProfileRepository } from '../../domain/ports/logRepositories';
import type { Profile } from '../../domain/records';

export function profileRepository(driver: SqlDriver): ProfileRepository {
  return {
    get: async () => {
      const owner = await firstRow<Profile>(driver, `SELECT ${fieldsOf('profile')} FROM profile`);
      // No password would match it, and the owner would never learn why.
      if (owner && !isStoredPassword(owner)) throw new DamagedLog('The profile cannot be read');
      return owner;
    },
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
