import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';

import { OpenFailedScreen } from './OpenFailedScreen';
import { Notice } from '../../components/notices/Notice';
import { ListRow } from '../../components/rows/ListRow';
import { reportError } from '../../domain/errors';
import { useAction } from '../../hooks/useAction';
import type { Recovery } from '../../services/recovery/Recovery';
import { StepSheet } from '../backup/StepSheet';
import { NOT_STARTED } from '../backup/useBackupStart';

interface Props {
  cause: string;
  recovery: Recovery;
  onRetry: () => Promise<void>;
}

export function DamageScreen({ recovery, ...failure }: Props): ReactElement {
  const { runner } = recovery;
  const step = useSyncExternalStore(runner.step.subscribe, runner.step.get);
  const picking = useAction();
  const [canRepair, setCanRepair] = useState(false);
  useEffect(() => void recovery.canRepair().then(setCanRepair, reportError), [recovery]);

  return (
    <OpenFailedScreen
      {...failure}
      problem="damaged"
      sheet={
        step && (
          <StepSheet
            step={step}
            onAgree={() => void runner.agree()}
            onClose={() => void runner.dismiss()}
          />
        )
      }
    >
      {canRepair && (
        <ListRow
          icon="settings"
          title="Repair"
          caption="Keeps every record that can be read. First shows what would be lost."
          onPress={() => recovery.repair()}
        />
      )}
      <ListRow
        icon="import"
        title="Restore"
        caption="Goes back to a backup file. The damaged log and its photos are kept aside."
        onPress={() => picking.run(() => recovery.restore(), NOT_STARTED)}
      />
      <Notice says={picking.failure} icon="info" />
    </OpenFailedScreen>
  );
}
