import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from '../../domain/ports/database';

export async function openExpoDatabase(name: string, directory?: string): Promise<SqlDriver> {
  // A shared handle can be dead after Android recreates the activity.
  const database = await openDatabaseAsync(name, { useNewConnection: true }, directory);
  return {
    exec: (sql) => database.execAsync(sql),
    run: async (sql, values) => {
      await database.runAsync(sql, values);
    },
    all: (sql, values = []) => database.getAllAsync(sql, values),
    close: () => database.closeAsync(),
  };
}
