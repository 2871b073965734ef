import { isDamage } from './openDatabase';
import { PHOTO_FIELDS } from './photoRepository';
import { column, columnsOf, fieldsOf, oneNumber, type FIELDS } from './tables';
import type { SqlDriver } from '../../domain/ports/database';

export type RecordTableName = Exclude<keyof typeof FIELDS, 'profile'>;

interface Row {
  position: number;
  hasZeros: number;
}

// Bounds the search for the end of a table whose index cannot be read either.
const UNREADABLE_IN_A_ROW = 500;

/** Any other failure may pass, and must not cost a record. */
export function nullIfDamaged(error: unknown): null {
  if (isDamage(error)) return null;
  throw error;
}

/** Reads an older version's table too. Zeros in a row's text show that its numbers may be wrong. */
async function selectFrom(driver: SqlDriver, table: RecordTableName): Promise<string> {
  const stored = await column<string>(driver, 'SELECT name FROM pragma_table_info(?)', [table]);
  const added = columnsOf(table).filter((name) => !stored.includes(name));
  const content = ["''", ...stored.filter((name) => !name.startsWith('folded_'))];
  const fields = table === 'photos' ? PHOTO_FIELDS : fieldsOf(table);
  return `
    SELECT ${fields}, position, instr(CAST(concat(${content.join()}) AS BLOB), x'00') AS hasZeros
    FROM (SELECT ${['*', ...added.map((name) => `NULL AS ${name}`)].join()} FROM ${table} NOT INDEXED)`;
}

/** Hands over each row that can be read. Gives how many the table held, or null if that is lost. */
export async function eachReadableRow(
  driver: SqlDriver,
  table: RecordTableName,
  take: (record: object) => Promise<void>,
): Promise<number | null> {
  const select = await selectFrom(driver, table);
  const read = (where: string, position: number): Promise<Row[] | null> =>
    driver.all<Row>(`${select} WHERE position ${where}`, [position]).catch(nullIfDamaged);
  const indexed = await column<number>(
    driver,
    `SELECT position FROM ${table} INDEXED BY sqlite_autoindex_${table}_1`,
  ).catch(nullIfDamaged);

  const seen = new Set<number>();
  async function takeNew(rows: Row[] | null): Promise<void> {
    for (const { position, hasZeros, ...record } of rows ?? []) {
      if (!seen.has(position) && !hasZeros) await take(record);
      seen.add(position);
    }
  }

  // A page of rows at a time, and one at a time up to and across the damage.
  for (let after = 0, failures = 0; failures < UNREADABLE_IN_A_ROW;) {
    const rows =
      (failures === 0 ? await read('> ? ORDER BY position LIMIT 20', after) : null) ??
      (await read('> ? ORDER BY position LIMIT 1', after));
    if (rows?.length === 0) break;
    await takeNew(rows);
    const last = rows?.at(-1)?.position ?? 0;
    failures = last > after ? 0 : failures + 1;
    after = Math.max(last, after + 1);
  }
  // Damage can also make the walk skip rows, which the index still knows.
  for (const position of (indexed ?? []).sort((a, b) => a - b)) {
    if (!seen.has(position)) await takeNew(await read('= ?', position));
  }

  const counted = await oneNumber(driver, `SELECT count(*) FROM ${table} NOT INDEXED`).catch(
    nullIfDamaged,
  );
  return indexed ? Math.max(indexed.length, counted ?? 0) : counted;
}
