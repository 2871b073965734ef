import { timestamp, type Context } from './context';
import { workerRules, type InputOf } from '../domain/formRules';
import type { Worker } from '../domain/records';
import { accept } from '../domain/validation';

export interface WorkerView {
  /** Null for one that is not saved yet. */
  worker: Worker | null;
  jobCount: number;
}

export class WorkerService {
  constructor(private readonly context: Context) {}

  list(): Promise<Worker[]> {
    return this.context.database.read(({ workers }) => workers.list());
  }

  open(id: string): Promise<WorkerView> {
    return this.context.database.read(async ({ workers }) => ({
      worker: await workers.get(id),
      jobCount: await workers.jobCount(id),
    }));
  }

  /** Past jobs keep the name that the worker had then. */
  save(id: string, input: InputOf<typeof workerRules>): Promise<void> {
    return this.context.database.write(async ({ workers }) => {
      const now = timestamp(this.context);
      const createdAt = (await workers.get(id))?.createdAt ?? now;
      await workers.put({ id, ...accept(workerRules, input), createdAt, updatedAt: now });
    });
  }

  /** Past jobs keep the worker's name and pay. */
  remove(id: string): Promise<void> {
    return this.context.database.write(({ workers }) => workers.remove(id));
  }
}
