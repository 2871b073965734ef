// expo-sqlite over better-sqlite3, starting with foreign keys off and binding as iOS does.
import { needRoom, pathOf, system } from './expoFileSystem';
import { TestPhone } from '../support/TestPhone';

const bound = (values) =>
  values.map((value) => {
    if (typeof value === 'string') return value.split('\0')[0];
    return typeof value === 'number' ? value : null;
  });

const JOURNAL_BYTES = 9000;

function withJournal(sql) {
  if (/^\s*(INSERT|UPDATE|DELETE|REPLACE|ALTER)/.test(sql))
    needRoom(JOURNAL_BYTES, system.sqliteWhenFull);
  return sql;
}

export async function openDatabaseAsync(name, options, directory) {
  if (!options.useNewConnection) throw new Error('The shared handle is dead');
  const connection = TestPhone.connect(`${pathOf(directory)}/${name}`);
  connection.pragma('foreign_keys = OFF');
  return {
    execAsync: async (sql) => void connection.exec(withJournal(sql)),
    runAsync: async (sql, values) => connection.prepare(withJournal(sql)).run(bound(values)),
    getAllAsync: async (sql, values) => connection.prepare(sql).all(bound(values)),
    closeAsync: async () => void connection.close(),
  };
}
