// expo-sqlite over better-sqlite3, starting with foreign keys off and binding as iOS does.
import { pathOf } from './expoFileSystem';
import { TestPhone } from '../support/TestPhone';

const bound = (values) =>
  values.map((value) => {
    if (typeof value === 'string') return value.split('\0')[0];
    return typeof value === 'number' ? value : null;
  });

export async function openDatabaseAsync(name, options, directory) {
  if (!options.useNewConnection) throw new Error('The shared handle is dead');
  const connection = TestPhone.connect(`${pathOf(directory)}/${name}`);
  connection.pragma('foreign_keys = OFF');
  return {
    execAsync: async (sql) => void connection.exec(sql),
    runAsync: async (sql, values) => connection.prepare(sql).run(bound(values)),
    getAllAsync: async (sql, values) => connection.prepare(sql).all(bound(values)),
    closeAsync: async () => void connection.close(),
  };
}
