import type { ListedRecord } from '../../domain/backupFormat';
import type { SqlDriver, SqlValue } from '../../domain/ports/database';
import type { RecordTable } from '../../domain/ports/repositories';
import type { JobDraft, PhotoImport, Profile } from '../../domain/records';
import { fold } from '../../domain/searchWords';

interface RecordOf extends ListedRecord {
  profile: Profile;
  drafts: JobDraft;
  photo_imports: PhotoImport;
}

type TableName = keyof RecordOf;
type FieldOf<Table extends TableName> = keyof RecordOf[Table] & string;

/** Each record's fields, which `tsc` holds to its type. A column is the name in snake case. */
export const FIELDS: { [Table in TableName]: Record<keyof RecordOf[Table], true> } = {
  profile: { name: true, passwordHash: true, salt: true, phone: true, createdAt: true },
  workers: { id: true, name: true, contact: true, createdAt: true, updatedAt: true },
  jobs: {
    id: true,
    workDate: true,
    name: true,
    details: true,
    income: true,
    createdAt: true,
    updatedAt: true,
  },
  photos: {
    id: true,
    jobId: true,
    file: true,
    width: true,
    height: true,
    takenAt: true,
    timeSource: true,
  },
  participants: {
    id: true,
    jobId: true,
    workerId: true,
    workerNameSnapshot: true,
    laborCost: true,
  },
  documents: { id: true, title: true, body: true, createdAt: true, updatedAt: true },
  drafts: {
    id: true,
    workDate: true,
    name: true,
    details: true,
    income: true,
    photosBeforeRename: true,
  },
  photo_imports: {
    id: true,
    jobId: true,
    sourceUri: true,
    takenAt: true,
    timeSource: true,
    resumes: true,
  },
};

/** Fields that are stored a second time, folded for search. Every write works them out again. */
const FOLDED: { [Table in TableName]?: FieldOf<Table>[] } = { jobs: ['name', 'details'] };

const fieldNames = <Table extends TableName>(table: Table): FieldOf<Table>[] =>
  Object.keys(FIELDS[table]) as FieldOf<Table>[];

const columnOf = (field: string): string => field.replace(/[A-Z]/g, '_$&').toLowerCase();

/** The columns that a write fills. */
export function columnsOf(table: TableName): string[] {
  const folded = (FOLDED[table] ?? []).map((field) => `folded_${field}`);
  return [...Object.keys(FIELDS[table]), ...folded].map(columnOf);
}

/** A select list whose rows come back as records. `computed` gives the SQL for unusual fields. */
export function fieldsOf<Table extends TableName>(
  table: Table,
  computed: Partial<Record<FieldOf<Table>, string>> = {},
): string {
  return fieldNames(table)
    .map((field) => `${computed[field] ?? columnOf(field)} AS ${field}`)
    .join(', ');
}

/** An aggregate that gives the rows as a JSON list of records, in the order they were added. */
export function jsonListOf(table: TableName): string {
  const pairs = Object.keys(FIELDS[table]).map(
    (field) => `'${field}', ${table}.${columnOf(field)}`,
  );
  return `json_group_array(json_object(${pairs.join(', ')}) ORDER BY ${table}.position)`;
}

export function derivedValuesOf(table: TableName, record: object): string[] {
  return (FOLDED[table] ?? []).map((field) =>
    fold((record as Record<string, string>)[field] ?? ''),
  );
}

/** In the order of `columnsOf`. */
export function valuesOf(table: TableName, record: object): SqlValue[] {
  const own = Object.keys(FIELDS[table]).map(
    (field) => (record as Record<string, SqlValue>)[field] ?? null,
  );
  return [...own, ...derivedValuesOf(table, record)];
}

/** An upsert: REPLACE would delete the row first, and its children with it. */
export function upsert(table: TableName, key: string, columns: string[]): string {
  const updates = columns
    .filter((name) => name !== key)
    .map((name) => `${name} = excluded.${name}`);
  return `
    INSERT INTO ${table} (${columns.join(', ')}) VALUES ${placeholders(columns.length)}
    ON CONFLICT (${key}) DO UPDATE SET ${updates.join(', ')}`;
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

export function recordTable<Table extends Exclude<TableName, 'profile'>>(
  driver: SqlDriver,
  table: Table,
): RecordTable<RecordOf[Table]> {
  const select = `SELECT ${fieldsOf(table)} FROM ${table} WHERE id = ?`;
  const put = upsert(table, 'id', columnsOf(table));
  return {
    get: (id) => firstRow(driver, select, [id]),
    put: (row) => driver.run(put, valuesOf(table, row)),
    remove: (id) => driver.run(`DELETE FROM ${table} WHERE id = ?`, [id]),
  };
}
