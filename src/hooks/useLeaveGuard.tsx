import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';

import { useGoBack } from './useGoBack';
import { ConfirmSheet } from '../components/sheets/ConfirmSheet';

interface LeaveGuard {
  /** The question, while one is being asked. */
  sheet: ReactElement | null;
  /** Goes back without the question, after a save or a delete. */
  leave: () => void;
}

/** Asks before typed text is lost. With `trySave`, it asks only if that gives false. */
export function useLeaveGuard(unsaved: boolean, trySave?: () => Promise<boolean>): LeaveGuard {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const leaving = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(unsaved, ({ data: { action } }) => {
    void Promise.resolve(leaving.current || trySave?.()).then((free) =>
      free ? navigation.dispatch(action) : setHeld(action),
    );
  });

  return {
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
        onConfirm={async () => navigation.dispatch(held)}
        onClose={() => setHeld(null)}
      />
    ),
  };
}
