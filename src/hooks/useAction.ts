import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useRef, useState } from 'react';

import { explain, type Failure } from '../domain/errors';
import { haptics } from '../feedback/haptics';

export interface Action {
  busy: boolean;
  failure: Failure | null;
  /** Does nothing while an earlier task is running, so a double tap acts once. */
  run: (task: () => Promise<unknown>, otherwise?: Failure) => void;
  clearFailure: () => void;
}

/** A failure ends when its screen is left, or when the `subject` that it was about changes. */
export function useAction(subject?: unknown): Action {
  const navigation = useContext(NavigationContext);
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const clearFailure = useCallback(() => setFailure(null), []);
  useEffect(() => clearFailure, [subject, clearFailure]);
  useEffect(() => navigation?.addListener('blur', clearFailure), [navigation, clearFailure]);

  const run = useCallback<Action['run']>((task, otherwise) => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(null);
    task()
      .catch((error: unknown) => {
        haptics.refused();
        setFailure(explain(error, otherwise));
      })
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }, []);

  return { busy, failure, run, clearFailure };
}
