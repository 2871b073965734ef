import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../components/buttons/Button';
import { AttemptNotice } from '../../components/notices/AttemptNotice';
import { Sheet } from '../../components/sheets/Sheet';
import type { Action } from '../../hooks/useAction';
import { useLockout } from '../../hooks/useLockout';

interface Props {
  title: string;
  caption: string;
  submitLabel: string;
  action: Action;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet of fields whose main button spends a try. */
export function AttemptSheet({
  submitLabel,
  action,
  onSubmit,
  children,
  ...sheet
}: Props): ReactElement {
  const wait = useLockout();
  return (
    <Sheet
      {...sheet}
      takesInput
      actions={
        <>
          <Button label="Cancel" tone="onCard" grow={1} onPress={sheet.onClose} />
          <Button
            label={submitLabel}
            grow={1}
            disabled={wait > 0}
            busy={action.busy}
            onPress={onSubmit}
          />
        </>
      }
    >
      {children}
      <AttemptNotice failure={action.failure} secondsToWait={wait} />
    </Sheet>
  );
}
