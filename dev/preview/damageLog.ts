import type { Device } from '../../src/domain/ports/device';

/** Spoils the newest job, and makes the next opening fail as SQLite's would. */
export async function damageLog({ databaseFile }: Device): Promise<void> {
  const { open } = databaseFile;
  const driver = await open();
  await driver.exec(
    'UPDATE jobs SET created_at = char(0) WHERE position = (SELECT max(position) FROM jobs)',
  );
  await driver.close();
  databaseFile.open = () => {
    databaseFile.open = open;
    return Promise.reject(new Error('database disk image is malformed'));
  };
}
