import { useAction, type Action } from './useAction';
import { useServices } from './useServices';
import { crewNames, deletedMembers } from '../domain/crew';
import { formatDate } from '../domain/dates';
import type { JobSlot, LoggedJob, WorkDate } from '../domain/records';
import { countOf } from '../domain/text';
import { useToaster } from '../feedback/toaster';

interface Repeat extends Pick<Action, 'failure'> {
  repeat: (job: LoggedJob, withIncome: boolean) => void;
}

/** "Jan 13 · 5 workers". */
export function offerCaption({ workDate, crew }: LoggedJob): string {
  const workers = crew.length - deletedMembers(crew).length;
  return `${formatDate(workDate, 'monthAndDay')} · ${workers > 0 ? countOf(workers, 'worker') : 'no crew'}`;
}

/** Repeats a job on that date, opens the new one and offers Undo there. */
export function useRepeat(workDate: WorkDate, onOpen: (slot: JobSlot) => void): Repeat {
  const { copies } = useServices();
  const toaster = useToaster();
  const { run, failure } = useAction(workDate);
  return {
    failure,
    repeat: (job, withIncome) =>
      run(async () => {
        const { id, added } = await copies.repeat(job.id, workDate, withIncome);
        onOpen({ id, workDate });
        const leftOut = crewNames(deletedMembers(job.crew));
        if (added)
          toaster.show(leftOut ? `Job repeated without ${leftOut}` : 'Job repeated', () =>
            copies.takeBack([id]),
          );
      }),
  };
}
