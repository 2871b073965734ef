import { useMemo, useState } from 'react';

import { payRules } from '../../domain/formRules';
import { parseWon, wonAsInput } from '../../domain/money';
import type { LoggedJob, Participant } from '../../domain/records';
import { haptics } from '../../feedback/haptics';
import { useForm, type Form } from '../../hooks/useForm';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServices } from '../../hooks/useServices';

interface Entry {
  workerId: string | null;
  /** Set when a row of the job is loaded for editing. */
  participantId: string | null;
  laborCost: string;
  /** Whether the row was loaded by choosing its worker a second time. */
  chosenAgain: boolean;
}

export interface PayForm extends Form<'laborCost'>, Entry {
  editing: Participant | undefined;
  unsaved: boolean;
  workerError: string | undefined;
  choose: (workerId: string) => void;
  edit: (member: Participant) => void;
  save: () => void;
  remove: (member: Participant) => Promise<void>;
}

const EMPTY: Entry = { workerId: null, participantId: null, laborCost: '', chosenAgain: false };

export function usePayForm(job: LoggedJob): PayForm {
  const { crew } = useServices();
  const [entry, setEntry] = useRetainedState('entry', EMPTY);
  const [workerError, setWorkerError] = useState<string>();
  const values = useMemo(() => ({ laborCost: entry.laborCost }), [entry.laborCost]);
  const form = useForm(payRules, values, (typed) => setEntry({ ...entry, ...typed }));
  const editing = job.crew.find(({ id }) => id === entry.participantId);

  const load = (next: Entry): void => {
    setEntry(next);
    setWorkerError(undefined);
    form.clearMessages();
  };
  const edit = ({ id, workerId, laborCost }: Participant, chosenAgain = false): void =>
    load({ participantId: id, workerId, laborCost: wonAsInput(laborCost), chosenAgain });
  const finish = (): void => {
    haptics.saved();
    load(EMPTY);
  };

  return {
    ...form,
    ...entry,
    editing,
    workerError,
    edit,
    unsaved: parseWon(entry.laborCost) !== (editing?.laborCost ?? 0),
    choose: (workerId) => {
      const member = job.crew.find((other) => other.workerId === workerId);
      if (member) edit(member, true);
      else load({ ...EMPTY, workerId, laborCost: editing ? '' : entry.laborCost });
    },
    save: () => {
      const { workerId, laborCost } = entry;
      if (editing) form.submit(() => crew.setCost(editing.id, laborCost).then(finish));
      else if (workerId) form.submit(() => crew.add(job.id, workerId, laborCost).then(finish));
      else setWorkerError('Choose a worker first');
    },
    remove: ({ id }) => crew.remove(id).then(finish),
  };
}
