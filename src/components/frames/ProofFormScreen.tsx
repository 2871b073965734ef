import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../AppText';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import type { Action } from '../../hooks/useAction';
import { useLockout } from '../../hooks/useLockout';
import { Button } from '../buttons/Button';
import { Card } from '../cards/Card';
import { AttemptNotice } from '../notices/AttemptNotice';

interface Props {
  title: string;
  note: string;
  action: Action;
  onSave: () => void;
  sheet?: ReactNode;
  children: ReactNode;
}

/** A form whose Save spends a password try. */
export function ProofFormScreen({
  title,
  note,
  action,
  onSave,
  sheet,
  children,
}: Props): ReactElement {
  const wait = useLockout();
  return (
    <Screen
      header={<ScreenHeader title={title} />}
      sheet={sheet}
      footer={
        <>
          <AttemptNotice failure={action.failure} secondsToWait={wait} />
          <Button
            label="Save"
            icon="check"
            disabled={wait > 0}
            busy={action.busy}
            onPress={onSave}
          />
        </>
      }
    >
      <Card>
        {children}
        <AppText variant="caption">{note}</AppText>
      </Card>
    </Screen>
  );
}
