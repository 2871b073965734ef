import { parseWon, wonAsInput } from './money';
import type { Job, JobInput } from './records';
import { cleanLine, cleanText, isBlank, nameKey } from './text';

/** The form for a saved job, or the empty form. */
export function inputFor(job: Job | null): JobInput {
  return {
    name: job?.name ?? '',
    details: job?.details ?? '',
    income: wonAsInput(job?.income ?? 0),
  };
}

/** The fields in which saving the input would store something else than is there. */
export function changedFields(job: Job | null, input: JobInput): (keyof JobInput)[] {
  const changed = {
    name: job ? cleanLine(input.name) !== job.name : !isBlank(input.name),
    details: job ? cleanText(input.details) !== job.details : !isBlank(input.details),
    income: parseWon(input.income) !== (job?.income ?? 0),
  };
  return (['name', 'details', 'income'] as const).filter((field) => changed[field]);
}

export function differsFrom(job: Job | null, input: JobInput): boolean {
  return changedFields(job, input).length > 0;
}

export function isSameJobName(one: Pick<Job, 'name'>, other: Pick<Job, 'name'>): boolean {
  return nameKey(one.name) === nameKey(other.name);
}
