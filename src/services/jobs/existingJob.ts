import { Refusal } from '../../domain/errors';
import type { LedgerRepository } from '../../domain/ports/repositories';
import type { LoggedJob } from '../../domain/records';

export async function existingJob(ledger: LedgerRepository, id: string): Promise<LoggedJob> {
  const job = await ledger.job(id);
  if (job === null) throw new Refusal('That job has been deleted');
  return job;
}
