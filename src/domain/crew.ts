import type { Participant } from './records';

export function participantName({ workerId, workerNameSnapshot }: Participant): string {
  return workerId === null ? `${workerNameSnapshot} (deleted)` : workerNameSnapshot;
}

export function crewNames(crew: Participant[]): string {
  return crew.map(participantName).join(', ');
}

export function alreadyOnJob(workerName: string): string {
  return `${workerName} is already on this job. Change the cost instead.`;
}
