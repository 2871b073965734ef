import { timestamp, type Context } from './context';
import { alreadyOnJob } from '../domain/crew';
import { Refusal } from '../domain/errors';
import { payRules } from '../domain/formRules';
import type { LoggedJob, Participant, RatedWorker } from '../domain/records';
import { accept } from '../domain/validation';
import { existingJob } from './jobs/existingJob';

export interface CrewView {
  job: LoggedJob;
  workers: RatedWorker[];
}

/** Who worked on a job, and for what pay. */
export class CrewService {
  constructor(private readonly context: Context) {}

  /** The job, and every worker with their usual pay for it. */
  open(jobId: string): Promise<CrewView> {
    return this.context.database.read(async ({ ledger, workers }) => {
      const job = await existingJob(ledger, jobId);
      return { job, workers: await workers.ratedFor(job, 'everyone') };
    });
  }

  add(jobId: string, workerId: string, typedCost: string): Promise<void> {
    return this.context.database.write(async ({ jobs, ledger, workers, participants }) => {
      const { laborCost } = accept(payRules, { laborCost: typedCost });
      const { crew } = await existingJob(ledger, jobId);
      const worker = await workers.get(workerId);
      if (worker === null) throw new Refusal('That worker has been deleted');
      if (crew.some((member) => member.workerId === workerId)) {
        throw new Refusal(alreadyOnJob(worker.name));
      }
      const id = this.context.random.uuid();
      await participants.put({ id, jobId, workerId, workerNameSnapshot: worker.name, laborCost });
      await jobs.touch(jobId, timestamp(this.context));
    });
  }

  setCost(participantId: string, typedCost: string): Promise<void> {
    return this.context.database.write(async ({ jobs, participants }) => {
      const { laborCost } = accept(payRules, { laborCost: typedCost });
      const member = await participants.get(participantId);
      if (member === null) throw new Refusal('That worker is no longer on this job');
      await participants.put({ ...member, laborCost });
      await jobs.touch(member.jobId, timestamp(this.context));
    });
  }

  undoRemove(member: Participant): Promise<void> {
    return this.context.database.write(async ({ jobs, participants }) => {
      await participants.put(member);
      await jobs.touch(member.jobId, timestamp(this.context));
    });
  }

  remove(participantId: string): Promise<void> {
    return this.context.database.write(async ({ jobs, participants }) => {
      const member = await participants.get(participantId);
      await participants.remove(participantId);
      if (member) await jobs.touch(member.jobId, timestamp(this.context));
    });
  }
}
