import { parseWon, wonAsInput } from './money';
import type { Job, JobInput } from './records';
import { cleanLine, cleanText } from './text';

/** The form for a saved job, or the empty form. */
export function inputFor(job: Job | null): JobInput {
  return {
    name: job?.name ?? '',
    details: job?.details ?? '',
    income: wonAsInput(job?.income ?? 0),
  };
}

/** False when saving the input would store what is there already. */
export function differsFrom(job: Job | null, input: JobInput): boolean {
  const saved = inputFor(job);
  return (
    cleanLine(input.name) !== saved.name ||
    cleanText(input.details) !== saved.details ||
    parseWon(input.income) !== parseWon(saved.income)
  );
}
