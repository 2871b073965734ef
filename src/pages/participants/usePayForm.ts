import { useMemo, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { payRules } from '../../domain/formRules';
import { parseWon, wonAsInput } from '../../domain/money';
import type { LoggedJob, Participant, RatedWorker } from '../../domain/records';
import { haptics } from '../../feedback/haptics';
import { useTapShield } from '../../feedback/TapShield';
import { useToaster } from '../../feedback/toaster';
import { useForm, type Form } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServices } from '../../hooks/useServices';

interface Entry {
  workerId: string | null;
  /** Set when a row of the job is loaded for editing. */
  participantId: string | null;
  laborCost: string;
  /** Whether the user gave the amount. One that was filled in may be replaced without asking. */
  typed: boolean;
  /** Whether the row was loaded by choosing its worker a second time. */
  chosenAgain: boolean;
}

export interface PayForm extends Form<'laborCost'>, Pick<Entry, 'workerId' | 'chosenAgain'> {
  editing: Participant | undefined;
  workerError: string | undefined;
  /** Rises each time that someone is put in the form. */
  loads: number;
  justSaved: Pick<Entry, 'workerId'> | undefined;
  question: ReactElement | null;
  choose: (worker: RatedWorker) => void;
  /** Adds the worker at their usual pay, or else opens them in the form. */
  add: (worker: RatedWorker) => void;
  edit: (member: Participant) => void;
  save: () => void;
  remove: () => void;
}

const EMPTY: Entry = {
  workerId: null,
  participantId: null,
  laborCost: '',
  typed: false,
  chosenAgain: false,
};

export function usePayForm(job: LoggedJob): PayForm {
  const { crew } = useServices();
  const toaster = useToaster();
  const [entry, setEntry] = useRetainedState('entry', EMPTY);
  const [workerError, setWorkerError] = useState<string>();
  const [loads, setLoads] = useState(0);
  const [justSaved, setJustSaved] = useState<PayForm['justSaved']>();
  const values = useMemo(() => ({ laborCost: entry.laborCost }), [entry.laborCost]);
  const form = useForm(payRules, values, ({ laborCost }) =>
    setEntry({ ...entry, laborCost, typed: laborCost !== '' }),
  );
  const editing = job.crew.find(({ id }) => id === entry.participantId);
  const guard = useLeaveGuard(parseWon(entry.laborCost) !== (editing?.laborCost ?? 0));
  // Each of these moves the rows under the thumb.
  useTapShield(`${job.crew.length} ${loads} ${form.busy}`);

  const set = (next: Entry): void => {
    setEntry(next);
    setWorkerError(undefined);
    form.clearMessages();
  };
  const load = (next: Partial<Entry>): void => {
    set({ ...EMPTY, ...next });
    setLoads(loads + 1);
  };
  const dropAmountFor = (step: () => void): void =>
    entry.typed ? guard.beforeDropping(step) : step();

  const edit = ({ id, workerId, laborCost }: Participant, chosenAgain = false): void =>
    dropAmountFor(() =>
      load({ participantId: id, workerId, laborCost: wonAsInput(laborCost), chosenAgain }),
    );

  const choose = ({ id: workerId, usualPay }: RatedWorker): void => {
    const member = job.crew.find((other) => other.workerId === workerId);
    if (member) edit(member, true);
    else if (entry.typed && !editing) load({ ...entry, workerId });
    else dropAmountFor(() => load({ workerId, laborCost: wonAsInput(usualPay ?? 0) }));
  };

  const finish = (workerId: string | null): void => {
    haptics.saved();
    Keyboard.dismiss();
    toaster.hide();
    set(EMPTY);
    setJustSaved({ workerId });
  };

  return {
    ...form,
    workerId: entry.workerId,
    chosenAgain: entry.chosenAgain,
    question: guard.sheet,
    editing,
    workerError,
    loads,
    justSaved,
    edit,
    choose,
    add: (worker) => {
      const { id, usualPay } = worker;
      if (usualPay !== null) {
        return dropAmountFor(() =>
          form.run(() => crew.add(job.id, id, String(usualPay)).then(() => finish(id))),
        );
      }
      choose(worker);
      form.focus('laborCost');
    },
    save: () => {
      const { workerId, laborCost } = entry;
      const saved = (): void => finish(workerId);
      if (editing) form.submit(() => crew.setCost(editing.id, laborCost).then(saved));
      else if (workerId) form.submit(() => crew.add(job.id, workerId, laborCost).then(saved));
      else setWorkerError('Choose a worker first');
    },
    remove: () =>
      editing &&
      form.run(async () => {
        await crew.remove(editing.id);
        set(EMPTY);
        toaster.show(`Taken off this job: ${editing.workerNameSnapshot}`, () =>
          crew.undoRemove(editing),
        );
      }),
  };
}
