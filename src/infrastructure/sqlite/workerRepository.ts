import { fieldsOf, oneNumber, recordTable } from './tables';
import type { SqlDriver } from '../../domain/ports/database';
import type { Repositories } from '../../domain/ports/repositories';
import type { RatedWorker } from '../../domain/records';
import { JOBS_FOR_USUAL_PAY, usualPayOf } from '../../domain/usualPay';

const BY_NAME = 'ORDER BY name COLLATE NOCASE, position';

/** A worker's pay on the nearest jobs to one side of a job, oldest first. Null if there are none. */
const nearestPay = (side: '<' | '>', outwards: 'DESC' | 'ASC'): string => `(
  SELECT group_concat(labor_cost ORDER BY job_date, job_position) FROM (
    SELECT labor_cost, job_date, job_position FROM participants
    WHERE worker_id = workers.id AND labor_cost > 0 AND (job_date, job_position) ${side} (?, ?)
    ORDER BY job_date ${outwards}, job_position ${outwards} LIMIT ${JOBS_FOR_USUAL_PAY}))`;

const RATED_WORKERS = `
  SELECT ${fieldsOf('workers')},
    coalesce(${nearestPay('<', 'DESC')}, ${nearestPay('>', 'ASC')}) AS amounts,
    (SELECT max(job_date) FROM participants WHERE worker_id = workers.id) AS lastWorked
  FROM workers`;

export function workerRepository(driver: SqlDriver): Repositories['workers'] {
  return {
    ...recordTable(driver, 'workers'),
    list: () => driver.all(`SELECT ${fieldsOf('workers')} FROM workers ${BY_NAME}`),
    ratedFor: async ({ id, workDate, position }, who) => {
      const near = [workDate, position];
      const onlyCrew =
        who === 'crew' ? 'WHERE id IN (SELECT worker_id FROM participants WHERE job_id = ?)' : '';
      const rows = await driver.all<Omit<RatedWorker, 'usualPay'> & { amounts: string | null }>(
        `${RATED_WORKERS} ${onlyCrew} ${BY_NAME}`,
        [...near, ...near, ...(onlyCrew ? [id] : [])],
      );
      return rows.map(({ amounts, ...worker }) => ({
        ...worker,
        usualPay: usualPayOf(amounts?.split(',').map(Number) ?? []),
      }));
    },
    jobCount: (id) =>
      oneNumber(driver, 'SELECT count(*) FROM participants WHERE worker_id = ?', [id]),
  };
}
