import { deleteDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFile } from '../../src/domain/ports/database';
import type { Folder } from '../../src/domain/ports/files';
import { DATABASE_NAME, LOG_FOLDER } from '../../src/domain/storageLayout';
import { openExpoDatabase } from '../../src/infrastructure/expo/expoDatabase';

/**
 * In a browser expo-sqlite keeps its databases in a small pool of its own. The log's folder holds a
 * file with each one's name, so that moving or removing that file has the effect it has on a phone.
 */
export function browserDatabaseFile(log: string, kept: Folder): DatabaseFile {
  const [first, second] = [`${log}.db`, `${log}-2.db`];
  async function pooledName(name: string): Promise<string | null> {
    const file = `${LOG_FOLDER}/${name}`;
    return (await kept.size(file)) > 0 ? atob(await kept.readBase64(file)) : null;
  }

  return {
    open: async (name = DATABASE_NAME) => {
      let pooled = await pooledName(name);
      if (pooled === null) {
        pooled = (await pooledName(DATABASE_NAME)) === first ? second : first;
        if (name !== DATABASE_NAME) await deleteDatabaseAsync(pooled);
        await kept.writeBase64(`${LOG_FOLDER}/${name}`, btoa(pooled));
      }
      return openExpoDatabase(pooled);
    },
  };
}
