import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';

import type { ShowDay } from './dayTypes';
import { explain, type Failure } from '../../domain/errors';
import { inputFor } from '../../domain/jobInput';
import type { JobInput } from '../../domain/records';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServices } from '../../hooks/useServices';
import type { DayView } from '../../services/jobs/LedgerService';

interface Typed {
  jobId: string;
  input: JobInput;
  /** Another screen has been in front since, and may have changed the job. */
  stale?: boolean;
}

export interface Draft {
  input: JobInput;
  /** Set while what is typed exists only on the screen. */
  failure: Failure | null;
  type: (input: JobInput) => void;
  markSaved: () => void;
  discard: () => Promise<void>;
  /** Drops what is only on the screen, so that the form shows what is stored. */
  forget: () => void;
}

const NOT_KEPT = {
  message: 'Your draft could not be kept',
  detail: 'Save the job before you leave.',
};

/** The form's text, which is stored at each keystroke. */
export function useDraft(day: DayView, show: ShowDay): Draft {
  const { slot, selected, draft } = day;
  const { jobs } = useServices();
  const navigation = useNavigation();
  const [typed, setTyped] = useRetainedState<Typed | null>('typed', null);
  const [failure, setFailure] = useRetainedState<Failure | null>('draftFailure', null);

  const onLeft = useEffectEvent(() => typed && !failure && setTyped({ ...typed, stale: true }));
  const onRead = useEffectEvent(() => typed?.stale && !failure && setTyped(null));
  useEffect(() => navigation.addListener('blur', () => void onLeft()), [navigation]);
  useEffect(() => void onRead(), [day]);

  const input = useMemo(() => {
    if (typed?.jobId === slot.id) return typed.input;
    return draft
      ? { name: draft.name, details: draft.details, income: draft.income }
      : inputFor(selected);
  }, [typed, slot.id, draft, selected]);

  return {
    input,
    failure,
    type: (next) => {
      setTyped({ jobId: slot.id, input: next });
      jobs.keepDraft(slot, next).then(
        () => setFailure(null),
        (error: unknown) => {
          setFailure(explain(error, NOT_KEPT));
          // With no stored draft, only the route can say after a relock which job the text is for.
          show(slot.workDate, slot.id);
        },
      );
    },
    markSaved: () => setFailure(null),
    discard: async () => {
      await jobs.discardDraft(slot.id);
      setTyped({ jobId: slot.id, input: inputFor(selected) });
      setFailure(null);
    },
    forget: useCallback(() => {
      setTyped(null);
      setFailure(null);
    }, [setTyped, setFailure]),
  };
}
