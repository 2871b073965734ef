import { NEWEST_FIRST, selectJobs } from './ledgerRepository';
import { column } from './tables';
import type { SqlDriver } from '../../domain/ports/database';
import type { SearchRepository } from '../../domain/ports/repositories';

const RECENT_JOBS = 200;
const AFTER_EVERY_CHARACTER = '\u{10FFFF}';

const contains = (name: string): string => `(${name} LIKE ? ESCAPE '\\' AND ${name} GLOB ?)`;

/**
 * The two values that `contains` takes. LIKE is quick but ignores case in ASCII only, so it lets
 * any letter stand for one such as "đ", and GLOB then checks the few rows that are left.
 */
function patternsFor(term: string): [like: string, glob: string] {
  let like = '';
  let glob = '';
  for (const letter of term) {
    const cases = [letter, letter.toLowerCase(), letter.toUpperCase()];
    const forms = [...new Set(cases)].filter((form) => form.length === letter.length);
    like += forms.length > 1 && letter > '\u007F' ? '_' : letter.replace(/[\\%_]/, '\\$&');
    glob += forms.length > 1 || /[*?[]/.test(letter) ? `[${forms.join('')}]` : letter;
  }
  return [`%${like}%`, `*${glob}*`];
}

// Hops through the index from one distinct name to the next, without reading each participant.
const SNAPSHOT_NAMES = `
  WITH RECURSIVE names (name) AS (
    SELECT min(worker_name_snapshot) FROM participants
    UNION ALL
    SELECT (SELECT min(worker_name_snapshot) FROM participants WHERE worker_name_snapshot > name)
    FROM names WHERE name IS NOT NULL
  ) SELECT name FROM names WHERE ${contains('name')}`;

const WORKED_BY = `EXISTS (
  SELECT 1 FROM participants WHERE job_id = jobs.id AND (
    +worker_name_snapshot IN (SELECT value FROM json_each(?))
    OR +worker_id IN (SELECT value FROM json_each(?))))`;

const NAMES_IN_RANGE = `
  WITH RECURSIVE names (found) AS (
    SELECT ?
    UNION ALL
    SELECT (SELECT name FROM jobs WHERE name COLLATE NOCASE > found AND name COLLATE NOCASE < ?
            ORDER BY name COLLATE NOCASE LIMIT 1)
    FROM names WHERE found IS NOT NULL LIMIT ? OFFSET 1
  ) SELECT found FROM names WHERE found IS NOT NULL`;

export function searchRepository(driver: SqlDriver): SearchRepository {
  return {
    jobs: async (term, { after, limit }) => {
      const patterns = patternsFor(term);
      const workers = [
        await column(driver, SNAPSHOT_NAMES, patterns),
        await column(driver, `SELECT id FROM workers WHERE ${contains('name')}`, patterns),
      ];
      const tests = [contains('name'), contains('details')];
      const values = [...patterns, ...patterns];
      if (workers.some((found) => found.length > 0)) {
        tests.push(WORKED_BY);
        values.push(...workers.map((found) => JSON.stringify(found)));
      }
      return selectJobs(
        driver,
        `WHERE (${tests.join(' OR ')}) ${after ? 'AND (work_date, position) < (?, ?)' : ''}
         ${NEWEST_FIRST} LIMIT ?`,
        [...values, ...(after ? [after.workDate, after.position] : []), limit],
      );
    },

    // Recent names match anywhere and older ones by their start, so a keystroke never scans the log.
    jobNames: async (term, limit) => {
      const recent = await column<string>(
        driver,
        `SELECT DISTINCT name FROM (SELECT name FROM jobs ${NEWEST_FIRST} LIMIT ${RECENT_JOBS})
         WHERE name <> ? AND ${contains('name')} LIMIT ?`,
        [term, ...patternsFor(term), limit],
      );
      const range = [term, term + AFTER_EVERY_CHARACTER];
      const older = await column<string>(driver, NAMES_IN_RANGE, [...range, limit]);
      return [...new Set([...recent, ...older])].slice(0, limit);
    },
  };
}
