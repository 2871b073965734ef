import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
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
  /** What confirming will do. It stays in view, with room for two lines, so nothing moves. */
  outcome?: string;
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
  outcome,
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
          {outcome !== undefined && (
            <AppText variant="note" aria-live="polite" style={styles.outcome}>
              {outcome}
            </AppText>
          )}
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

const styles = StyleSheet.create({ outcome: { width: '100%', minHeight: 38 } });
