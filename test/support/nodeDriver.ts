import type { SqlDriver } from '../../src/domain/ports/database';

/** Over an open better-sqlite3 connection. */
export function nodeDriver(connection): SqlDriver {
  return {
    exec: async (sql) => void connection.exec(sql),
    run: async (sql, values) => void connection.prepare(sql).run(values),
    all: async (sql, values = []) => connection.prepare(sql).all(values),
    close: async () => void connection.close(),
  };
}
