import { fieldsOf, jsonListOf, oneNumber } from './tables';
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
  const oneJob = async (clauses: string, value: string): Promise<LoggedJob | null> =>
    (await selectJobs(driver, `${clauses} LIMIT 1`, [value]))[0] ?? null;

  return {
    job: (id) => oneJob('WHERE id = ?', id),
    latestBefore: (date) => oneJob(`WHERE work_date < ? ${NEWEST_FIRST}`, date),
    onDate: (date) => selectJobs(driver, 'WHERE work_date = ? ORDER BY position', [date]),
    inPeriod: ({ from, to }, { after, limit }) =>
      selectJobs(
        driver,
        `WHERE (work_date, position) > (?, ?) AND work_date <= ?
         ORDER BY work_date, position LIMIT ?`,
        [after?.workDate ?? from, after?.position ?? 0, to, limit],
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
