import type { Repositories } from '../../domain/ports/repositories';
import type { Job, JobDraft } from '../../domain/records';

/** What a photo can belong to: the saved job, or its draft until the first save. */
export async function jobOrDraft(
  { jobs, drafts }: Pick<Repositories, 'jobs' | 'drafts'>,
  id: string,
): Promise<Job | JobDraft | null> {
  return (await jobs.get(id)) ?? drafts.get(id);
}
