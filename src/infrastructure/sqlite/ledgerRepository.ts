import { fieldsOf, jsonListOf, oneNumber, placeholders } from './tables';
import type { Totals } from '../../domain/figures';
import type { SqlDriver, SqlValue } from '../../domain/ports/database';
import type { LedgerRepository } from '../../domain/ports/repositories';
import type { LoggedJob, Participant, Photo } from '../../domain/records';

const LOGGED_JOBS = `
  SELECT position, ${fieldsOf('jobs')},
    (SELECT ${jsonListOf('participants')} FROM participants WHERE job_id = jobs.id) AS crew,
    (SELECT ${jsonListOf('photos')} FROM photos WHERE job_id = jobs.id) AS photos
  FROM jobs`;

export const TOTALS = `
  count(*) AS jobs, coalesce(sum(income), 0) AS income,
  coalesce(sum((SELECT sum(labor_cost) FROM participants WHERE job_id = jobs.id)), 0) AS labour`;

const HAS_PAYEE = `EXISTS (
  SELECT 1 FROM participants WHERE job_id = jobs.id
    AND worker_id IS ? AND (worker_id IS NOT NULL OR worker_name_snapshot = ?))`;

const PAY = 'count(DISTINCT job_date) AS days, sum(labor_cost) AS total';
const PAY_BY_WORKER = `
  SELECT workers.id AS workerId, name, ${PAY}
  FROM workers CROSS JOIN participants ON worker_id = workers.id
  WHERE job_date BETWEEN ? AND ? GROUP BY workers.position
  UNION ALL
  SELECT NULL, worker_name_snapshot, ${PAY} FROM participants
  WHERE worker_id IS NULL AND job_date BETWEEN ? AND ? GROUP BY +worker_name_snapshot
  ORDER BY total DESC, name`;

export const NEWEST_FIRST = 'ORDER BY work_date DESC, position DESC';

export async function selectJobs(
  driver: SqlDriver,
  clauses: string,
  values: SqlValue[],
): Promise<LoggedJob[]> {
  const rows = await driver.all<
    Omit<LoggedJob, 'crew' | 'photos'> & Record<'crew' | 'photos', string>
  >(`${LOGGED_JOBS} ${clauses}`, values);
  return rows.map((row) => ({
    ...row,
    crew: JSON.parse(row.crew) as Participant[],
    photos: JSON.parse(row.photos) as Photo[],
  }));
}

export function ledgerRepository(driver: SqlDriver): LedgerRepository {
  return {
    job: async (id) => (await selectJobs(driver, 'WHERE id = ?', [id]))[0] ?? null,
    latestBefore: async (date, names) => {
      const found: LoggedJob[] = [];
      while (found.length < names) {
        const [job] = await selectJobs(
          driver,
          `WHERE work_date < ?
           AND folded_name NOT IN (SELECT folded_name FROM jobs WHERE id IN ${placeholders(found.length)})
           ${NEWEST_FIRST} LIMIT 1`,
          [date, ...found.map(({ id }) => id)],
        );
        if (job === undefined) break;
        found.push(job);
      }
      return found;
    },
    namesIn: ({ from, to }) =>
      driver.all('SELECT name, work_date AS workDate FROM jobs WHERE work_date BETWEEN ? AND ?', [
        from,
        to,
      ]),
    onDate: (date) => selectJobs(driver, 'WHERE work_date = ? ORDER BY position', [date]),
    payByWorker: ({ from, to }) => driver.all(PAY_BY_WORKER, [from, to, from, to]),
    inPeriod: ({ from, to }, { after, limit }, payee) =>
      selectJobs(
        driver,
        `WHERE (work_date, position) > (?, ?) AND work_date <= ? ${payee ? `AND ${HAS_PAYEE}` : ''}
         ORDER BY work_date, position LIMIT ?`,
        [
          after?.workDate ?? from,
          after?.position ?? 0,
          to,
          ...(payee ? [payee.workerId, payee.name] : []),
          limit,
        ],
      ),
    totals: async ({ from, to }) => {
      const [totals] = await driver.all<Totals>(
        `SELECT ${TOTALS} FROM jobs WHERE work_date BETWEEN ? AND ?`,
        [from, to],
      );
      return totals as Totals;
    },
    jobsPerDate: async ({ from, to }) => {
      const rows = await driver.all<{ date: string; jobs: number }>(
        `SELECT work_date AS date, count(*) AS jobs FROM jobs
         WHERE work_date BETWEEN ? AND ? GROUP BY work_date`,
        [from, to],
      );
      return Object.fromEntries(rows.map((row) => [row.date, row.jobs]));
    },
    hasJobs: async () => (await oneNumber(driver, 'SELECT EXISTS (SELECT 1 FROM jobs)')) === 1,
  };
}
