import type { SqlDriver, SqlValue } from '../../domain/ports/database';
import type { RecordTable } from '../../domain/ports/repositories';

/** Each record's fields. A field's column has the same name in snake case. */
const FIELDS = {
  workers: ['id', 'name', 'contact', 'createdAt', 'updatedAt'],
  jobs: ['id', 'workDate', 'name', 'details', 'income', 'createdAt', 'updatedAt'],
  photos: ['id', 'jobId', 'file', 'width', 'height', 'takenAt'],
  participants: ['id', 'jobId', 'workerId', 'workerNameSnapshot', 'laborCost'],
  documents: ['id', 'title', 'body', 'createdAt', 'updatedAt'],
  drafts: ['id', 'workDate', 'name', 'details', 'income'],
  photo_imports: ['id', 'jobId', 'sourceUri', 'takenAt', 'resumes'],
};

type TableName = keyof typeof FIELDS;

const columnOf = (field: string): string => field.replace(/[A-Z]/g, '_$&').toLowerCase();

export function columnsOf(table: TableName): string[] {
  return FIELDS[table].map(columnOf);
}

/** A select list whose rows come back as records. */
export function fieldsOf(table: TableName): string {
  return FIELDS[table].map((field) => `${columnOf(field)} AS ${field}`).join(', ');
}

export function valuesOf(table: TableName, record: object): SqlValue[] {
  return FIELDS[table].map((field) => (record as Record<string, SqlValue>)[field] ?? null);
}

export function placeholders(count: number): string {
  return `(${Array<string>(count).fill('?').join(', ')})`;
}

export async function firstRow<Row>(
  driver: SqlDriver,
  sql: string,
  values?: SqlValue[],
): Promise<Row | null> {
  return (await driver.all<Row>(sql, values))[0] ?? null;
}

/** The first column of every row. */
export async function column<Value extends SqlValue>(
  driver: SqlDriver,
  sql: string,
  values?: SqlValue[],
): Promise<Value[]> {
  const rows = await driver.all<Record<string, Value>>(sql, values);
  return rows.flatMap((row) => Object.values(row).slice(0, 1));
}

export async function oneNumber(
  driver: SqlDriver,
  sql: string,
  values?: SqlValue[],
): Promise<number> {
  return (await column<number>(driver, sql, values))[0] ?? 0;
}

export function recordTable<Row extends object>(
  driver: SqlDriver,
  table: TableName,
): RecordTable<Row> {
  const columns = columnsOf(table);
  const select = `SELECT ${fieldsOf(table)} FROM ${table} WHERE id = ?`;
  // An upsert: REPLACE would delete the row first, and its children with it.
  const upsert = `
    INSERT INTO ${table} (${columns.join(', ')}) VALUES ${placeholders(columns.length)}
    ON CONFLICT (id) DO UPDATE SET ${columns
      .filter((name) => name !== 'id')
      .map((name) => `${name} = excluded.${name}`)
      .join(', ')}`;
  return {
    get: (id) => firstRow(driver, select, [id]),
    put: (row) => driver.run(upsert, valuesOf(table, row)),
    remove: (id) => driver.run(`DELETE FROM ${table} WHERE id = ?`, [id]),
  };
}
