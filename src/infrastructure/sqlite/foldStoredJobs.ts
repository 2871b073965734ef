import { derivedValuesOf } from './tables';
import type { SqlDriver } from '../../domain/ports/database';

const JOBS_PER_PAGE = 500;

/** Works out every job's folded text again, holding one page of rows at a time. */
export async function foldStoredJobs(driver: SqlDriver): Promise<void> {
  for (let after: number | undefined = 0; after !== undefined;) {
    const page: { position: number }[] = await driver.all(
      'SELECT position, name, details FROM jobs WHERE position > ? ORDER BY position LIMIT ?',
      [after, JOBS_PER_PAGE],
    );
    await driver.run(
      `UPDATE jobs SET folded_name = value ->> 1, folded_details = value ->> 2
       FROM json_each(?) WHERE position = value ->> 0`,
      [JSON.stringify(page.map((job) => [job.position, ...derivedValuesOf('jobs', job)]))],
    );
    // A damaged table can give its rows out of order, and the loop must still end.
    const last = page.at(-1)?.position ?? 0;
    after = last > after ? last : undefined;
  }
}
