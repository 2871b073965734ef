import { timestamp, type Context } from './context';
import { isSamePerson } from '../domain/contact';
import { Refusal } from '../domain/errors';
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
      const person = accept(workerRules, input);
      const twins = (await workers.list()).filter((worker) => isSamePerson(person, worker));
      // Twins that are stored already may stay.
      if (twins.length > 0 && !twins.some((twin) => twin.id === id)) {
        throw new Refusal(
          `${person.name} is registered already`,
          'If this is someone else, give another name or contact.',
        );
      }
      const now = timestamp(this.context);
      const createdAt = (await workers.get(id))?.createdAt ?? now;
      await workers.put({ id, ...person, createdAt, updatedAt: now });
    });
  }

  call(number: string): Promise<void> {
    return this.context.otherApps.dial(number);
  }

  /** Past jobs keep the worker's name and pay. */
  remove(id: string): Promise<void> {
    return this.context.database.write(({ workers }) => workers.remove(id));
  }
}
