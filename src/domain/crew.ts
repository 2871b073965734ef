import { formatContact } from './contact';
import type { Participant, RatedWorker, Worker } from './records';
import { payNote } from './usualPay';

export function participantName({
  workerId,
  workerNameSnapshot,
}: Pick<Participant, 'workerId' | 'workerNameSnapshot'>): string {
  return workerId === null ? `${workerNameSnapshot} (deleted)` : workerNameSnapshot;
}

export function crewNames(crew: Participant[]): string {
  return crew.map(participantName).join(', ');
}

export function payNoteOf(member: Participant, workers: RatedWorker[]): string | undefined {
  return payNote(member.laborCost, workers.find(({ id }) => id === member.workerId)?.usualPay);
}

/** The names, with each half day, long day and missing pay. */
export function crewLine(crew: Participant[], workers: RatedWorker[]): string {
  const described = crew.map((member) => {
    const note = payNoteOf(member, workers);
    return participantName(member) + (note ? ` (${note})` : '');
  });
  return described.join(', ');
}

/** Those whom a repeat or a copy leaves out. */
export function deletedMembers(crew: Participant[]): Participant[] {
  return crew.filter((member) => member.workerId === null);
}

/** Those who are not on the job, the recently used first. */
export function workersToOffer(workers: RatedWorker[], crew: Participant[]): RatedWorker[] {
  const recency = ({ lastWorked }: RatedWorker): number =>
    Number(lastWorked?.replace(/-/g, '') ?? 0);
  return workers
    .filter(({ id }) => !crew.some((member) => member.workerId === id))
    .sort((a, b) => recency(b) - recency(a));
}

/** Each worker's name by id, with the contact where two share a name. */
export function distinctNames(workers: Worker[]): Map<string, string> {
  const uses = new Map<string, number>();
  for (const { name } of workers) uses.set(name, (uses.get(name) ?? 0) + 1);
  return new Map(
    workers.map(({ id, name, contact }) => [
      id,
      uses.get(name) === 1 ? name : `${name} (${formatContact(contact) || 'no contact'})`,
    ]),
  );
}

export function alreadyOnJob(workerName: string): string {
  return `${workerName} is already on this job. Change the cost instead.`;
}
