import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';

import { useGoBack } from './useGoBack';
import { ConfirmSheet } from '../components/sheets/ConfirmSheet';

export interface LeaveGuard {
  /** The question, while one is being asked. */
  sheet: ReactElement | null;
  /** Asks the same question before a step within the screen that would drop the input. */
  beforeDropping: (step: () => void) => void;
  /** Goes back without the question, after a save or a delete. */
  leave: () => void;
}

/** Asks before typed text is lost. With `trySave`, Back asks only if that gives false. */
export function useLeaveGuard(unsaved: boolean, trySave?: () => Promise<boolean>): LeaveGuard {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const leaving = useRef(false);
  const [held, setHeld] = useState<{ step: () => void } | null>(null);

  usePreventRemove(unsaved, ({ data: { action } }) => {
    const step = (): void => navigation.dispatch(action);
    if (leaving.current) return step();
    void Promise.resolve(trySave?.()).then((saved) => (saved ? step() : setHeld({ step })));
  });

  return {
    beforeDropping: useCallback((step) => (unsaved ? setHeld({ step }) : step()), [unsaved]),
    leave: () => {
      leaving.current = true;
      goBack();
    },
    sheet: held && (
      <ConfirmSheet
        title="Leave without saving?"
        message="What you typed here has not been saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        onConfirm={async () => held.step()}
        onClose={() => setHeld(null)}
      />
    ),
  };
}
