import { firstRow } from './tables';
import type { SqlDriver } from '../../domain/ports/database';
import type { ProfileRepository } from '../../domain/ports/repositories';

export function profileRepository(driver: SqlDriver): ProfileRepository {
  return {
    get: () =>
      firstRow(
        driver,
        `SELECT name, password_hash AS passwordHash, salt, phone, created_at AS createdAt
         FROM profile`,
      ),
    put: ({ name, passwordHash, salt, phone, createdAt }) =>
      driver.run(
        `INSERT INTO profile (only_row, name, password_hash, salt, phone, created_at)
         VALUES (1, ?, ?, ?, ?, ?)
         ON CONFLICT DO UPDATE SET name = excluded.name, phone = excluded.phone,
           password_hash = excluded.password_hash, salt = excluded.salt`,
        [name, passwordHash, salt, phone, createdAt],
      ),
    attempts: () =>
      firstRow(
        driver,
        'SELECT failed_attempts AS failed, locked_until AS lockedUntil FROM profile',
      ),
    setAttempts: ({ failed, lockedUntil }) =>
      driver.run('UPDATE profile SET failed_attempts = ?, locked_until = ?', [failed, lockedUntil]),
  };
}
