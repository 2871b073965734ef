import { NEWEST_FIRST, selectJobs, TOTALS } from './ledgerRepository';
import { column } from './tables';
import type { SearchTotals } from '../../domain/figures';
import type { SqlDriver } from '../../domain/ports/database';
import type { SearchRepository } from '../../domain/ports/repositories';
import { fold, patternOf, type SearchWord, type Spelling } from '../../domain/searchWords';

const RECENT_JOBS = 200;
const AFTER_EVERY_CHARACTER = '\u{10FFFF}';

interface Condition {
  sql: string;
  values: string[];
}

const joined = (operator: 'AND' | 'OR', parts: Condition[]): Condition => ({
  sql: `(${parts.map(({ sql }) => sql).join(` ${operator} `)})`,
  values: parts.flatMap(({ values }) => values),
});

function spelledIn(name: string, { text, next }: Spelling): Condition {
  const pattern = text.replace(/[*?[]/g, '[$&]') + (next ? `[${next.join('-')}]` : '');
  return { sql: `${name} GLOB ?`, values: [`*${pattern}*`] };
}

const wordIn = (name: string, word: SearchWord): Condition =>
  joined(
    'OR',
    word.map((spelling) => spelledIn(name, spelling)),
  );

// Saved names come by hopping through the index from one to the next, not from each participant.
const WORKER_NAMES = `
  WITH RECURSIVE saved (name) AS (
    SELECT min(worker_name_snapshot) FROM participants
    UNION ALL
    SELECT (SELECT min(worker_name_snapshot) FROM participants WHERE worker_name_snapshot > name)
    FROM saved WHERE name IS NOT NULL
  )
  SELECT NULL AS id, name FROM saved WHERE name IS NOT NULL UNION ALL SELECT id, name FROM workers`;

const WORKED_BY = `EXISTS (
  SELECT 1 FROM participants WHERE job_id = jobs.id AND (
    +worker_id IN (SELECT value FROM json_each(?))
    OR +worker_name_snapshot IN (SELECT value FROM json_each(?))))`;

const NAMES_IN_RANGE = `
  WITH RECURSIVE names (found) AS (
    SELECT min(folded_name) FROM jobs WHERE folded_name >= ?
    UNION ALL
    SELECT (SELECT min(folded_name) FROM jobs WHERE folded_name > found)
    FROM names WHERE found IS NOT NULL LIMIT ?
  )
  SELECT (SELECT name FROM jobs WHERE folded_name = found ORDER BY position DESC LIMIT 1)
  FROM names WHERE found < ?`;

/** The folded names that start with those words lie between these two. */
function nameRanges(words: SearchWord[]): [from: string, to: string][] {
  const start = words
    .slice(0, -1)
    .map(([spelling]) => spelling?.text)
    .join('');
  return (words.at(-1) ?? []).map(({ text, next: [first, last] = ['', ''] }) => [
    start + text + first,
    start + text + last + AFTER_EVERY_CHARACTER,
  ]);
}

export function searchRepository(driver: SqlDriver): SearchRepository {
  async function matching(words: SearchWord[]): Promise<Condition> {
    const rows = await driver.all<{ id: string | null; name: string }>(WORKER_NAMES);
    const people = rows.map((person) => ({ ...person, folded: fold(person.name) }));
    const anywhere = (word: SearchWord): Condition => {
      const places = [wordIn('folded_name', word), wordIn('folded_details', word)];
      const pattern = patternOf(word);
      const named = people.filter(({ folded }) => pattern.test(folded));
      if (named.length > 0) {
        const ids = named.flatMap(({ id }) => id ?? []);
        const savedNames = named.filter(({ id }) => id === null).map(({ name }) => name);
        places.push({ sql: WORKED_BY, values: [JSON.stringify(ids), JSON.stringify(savedNames)] });
      }
      return joined('OR', places);
    };
    return joined('AND', words.map(anywhere));
  }

  return {
    narrowestMatching: async (narrow, wide) => {
      const [exact, loose] = [await matching(narrow), await matching(wide)];
      const newestIsExact = ({ sql, values }: Condition): Promise<number[]> =>
        column(driver, `SELECT ${exact.sql} FROM jobs WHERE ${sql} ${NEWEST_FIRST} LIMIT 1`, [
          ...exact.values,
          ...values,
        ]);
      // In this order, a query that finds nothing reads the log only once.
      const [isExact] = await newestIsExact(loose);
      if (isExact === undefined) return [];
      return isExact || (await newestIsExact(exact)).length > 0 ? narrow : wide;
    },

    jobs: async (words, { after, limit }, onlyWithPhotos) => {
      const { sql, values } = await matching(words);
      return selectJobs(
        driver,
        `WHERE ${sql} ${after ? 'AND (work_date, position) < (?, ?)' : ''}
         ${onlyWithPhotos ? 'AND EXISTS (SELECT 1 FROM photos WHERE job_id = jobs.id)' : ''}
         ${NEWEST_FIRST} LIMIT ?`,
        [...values, ...(after ? [after.workDate, after.position] : []), limit],
      );
    },

    totals: async (words) => {
      const { sql, values } = await matching(words);
      const [totals] = await driver.all<SearchTotals>(
        `SELECT ${TOTALS}, min(work_date) AS first, max(work_date) AS last,
           coalesce(sum((SELECT count(*) FROM photos WHERE job_id = jobs.id)), 0) AS photos
         FROM jobs WHERE ${sql}`,
        values,
      );
      return totals as SearchTotals;
    },

    // Recent names match anywhere and older ones by their start, so a keystroke never scans the log.
    jobNames: async (words, limit) => {
      const { sql, values } = joined(
        'AND',
        words.map((word) => wordIn('folded_name', word)),
      );
      const names = await column<string>(
        driver,
        `SELECT DISTINCT name
         FROM (SELECT name, folded_name FROM jobs ${NEWEST_FIRST} LIMIT ${RECENT_JOBS})
         WHERE ${sql} LIMIT ?`,
        [...values, limit],
      );
      for (const [from, to] of nameRanges(words)) {
        names.push(...(await column<string>(driver, NAMES_IN_RANGE, [from, limit, to])));
      }
      return [...new Set(names)].slice(0, limit);
    },
  };
}
