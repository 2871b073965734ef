import type { ReactElement, ReactNode } from 'react';

import { Sheet } from './Sheet';
import { useAction } from '../../hooks/useAction';
import { Button } from '../buttons/Button';
import { Notice } from '../notices/Notice';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: 'destructive' | 'main';
  disabled?: boolean;
  /** The sheet closes once this succeeds, and shows why if it does not. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  tone = 'destructive',
  disabled,
  onConfirm,
  onClose,
  children,
}: Props): ReactElement {
  const { run, busy, failure } = useAction();
  const confirm = (): void => run(() => onConfirm().then(onClose));
  return (
    <Sheet
      title={title}
      caption={message}
      onClose={onClose}
      actions={
        <>
          <Button label={cancelLabel} tone="onCard" grow={1} onPress={onClose} />
          <Button
            label={confirmLabel}
            tone={tone}
            grow={1}
            busy={busy}
            disabled={disabled}
            onPress={confirm}
          />
        </>
      }
    >
      <Notice says={failure} icon="info" />
      {children}
    </Sheet>
  );
}
