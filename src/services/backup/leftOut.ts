import type { Repositories } from '../../domain/ports/repositories';
import type { Job } from '../../domain/records';

/** What is on the phone and not in a backup. */
export interface LeftOut {
  /** Those whose file could not be read, or that could not be stored after they were picked. */
  photos: number;
  ofJobs: Pick<Job, 'name' | 'workDate'>[];
  drafts: boolean;
}

export async function findLeftOut(
  { jobs, drafts }: Repositories,
  photos: { jobId: string }[],
): Promise<LeftOut> {
  const saved = new Map<string, Job>();
  for (const id of new Set(photos.map(({ jobId }) => jobId))) {
    const job = await jobs.get(id);
    if (job) saved.set(id, job);
  }
  const ofSavedJobs = photos.filter(({ jobId }) => saved.has(jobId)).length;
  return {
    photos: ofSavedJobs,
    ofJobs: [...saved.values()].map(({ name, workDate }) => ({ name, workDate })),
    drafts: ofSavedJobs < photos.length || (await drafts.unsaved()).length > 0,
  };
}
