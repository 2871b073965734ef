import type { SqlDriver } from '../../domain/ports/database';

export async function inTransaction<Result>(
  driver: SqlDriver,
  work: () => Promise<Result>,
): Promise<Result> {
  await driver.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await driver.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and a second failure would hide the first.
    await driver.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
