import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { ShowDay } from './dayTypes';
import { explain, type Failure } from '../../domain/errors';
import { jobRules } from '../../domain/formRules';
import { differsFrom, inputFor } from '../../domain/jobInput';
import type { Job, JobInput } from '../../domain/records';
import { useToaster } from '../../feedback/toaster';
import { useForm, type Form } from '../../hooks/useForm';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServices } from '../../hooks/useServices';
import type { DayView } from '../../services/jobs/LedgerService';

export interface JobForm extends Form<keyof JobInput> {
  changed: boolean;
  /** Set while what is typed exists only on the screen. */
  draftFailure: Failure | null;
  save: () => void;
  discard: () => Promise<void>;
}

const DRAFT_NOT_KEPT = {
  message: 'Your draft could not be kept',
  detail: 'Save the job before you leave.',
};

export function useJobForm({ slot, selected, draft }: DayView, show: ShowDay): JobForm {
  const { jobs } = useServices();
  const toaster = useToaster();
  const [typed, setTyped] = useRetainedState<{ jobId: string; input: JobInput } | null>(
    'typed',
    null,
  );
  const [draftFailure, setDraftFailure] = useState<Failure | null>(null);
  const overwritten = useRef<Job | null>(null);

  const input = useMemo(() => {
    if (typed?.jobId === slot.id) return typed.input;
    return draft
      ? { name: draft.name, details: draft.details, income: draft.income }
      : inputFor(selected);
  }, [typed, slot.id, draft, selected]);

  const form = useForm(jobRules, input, (next) => {
    setTyped({ jobId: slot.id, input: next });
    jobs.keepDraft(slot, next).then(
      () => setDraftFailure(null),
      (error: unknown) => {
        setDraftFailure(explain(error, DRAFT_NOT_KEPT));
        // With no stored draft, only the route can say after a relock which job the text is for.
        show(slot.workDate, slot.id);
      },
    );
  });

  const startClean = useEffectEvent(() => {
    form.clearMessages();
    overwritten.current = null;
  });
  useEffect(() => () => startClean(), [slot.id]);

  const undo = async (previous: Job): Promise<void> => {
    await jobs.undoOverwrite(previous);
    overwritten.current = null;
    setTyped(null);
  };

  const save = async (): Promise<void> => {
    const outcome = await jobs.save(slot, input);
    // A double tap's second save changes nothing, and must not take the Undo away.
    if (outcome.change === 'overwrote') overwritten.current = outcome.previous;
    const previous = overwritten.current;
    if (previous) toaster.show('Job changed', () => undo(previous));
    else toaster.show('Job saved');
    setDraftFailure(null);
    Keyboard.dismiss();
  };

  return {
    ...form,
    draftFailure,
    changed: differsFrom(selected, input),
    save: () =>
      form.submit(() => {
        show(slot.workDate, slot.id);
        return save();
      }),
    discard: async () => {
      await jobs.discardDraft(slot.id);
      setTyped({ jobId: slot.id, input: inputFor(selected) });
      setDraftFailure(null);
      form.clearMessages();
    },
  };
}
