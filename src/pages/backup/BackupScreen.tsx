import { useEffect, useSyncExternalStore, type ReactElement } from 'react';

import { LastBackupLine } from './LastBackupLine';
import { ProofSheet } from './ProofSheet';
import { StepSheet } from './StepSheet';
import { useBackupStart } from './useBackupStart';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/frames/Screen';
import { ScreenHeader } from '../../components/frames/ScreenHeader';
import { Notice } from '../../components/notices/Notice';
import { ListRow } from '../../components/rows/ListRow';
import { useServices } from '../../hooks/useServices';
import { useLock } from '../../redux/lockStore';
import type { ScreenProps } from '../../routes/routeParams';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const { backup } = useServices();
  const step = useSyncExternalStore(backup.subscribe, backup.step);
  const restoreIsWaiting = useSyncExternalStore(backup.subscribe, backup.restoreIsWaiting);
  const hasOwner = useLock((state) => state.phase !== 'setup');
  const { begin, failure, request, closeRequest } = useBackupStart(
    navigation.getState().routes.some(({ name }) => name === 'ForgotPassword'),
  );

  // A swipe back would leave the work running, and its result open to the next person.
  const idle = step === null;
  useEffect(() => navigation.setOptions({ gestureEnabled: idle }), [navigation, idle]);

  return (
    <Screen
      header={
        <ScreenHeader title="Backup / Restore" caption="Your records exist only on this phone" />
      }
      sheet={
        step ? (
          <StepSheet
            step={step}
            onAgree={() => void backup.replaceData()}
            onClose={() => void backup.dismiss()}
          />
        ) : (
          request && <ProofSheet {...request} onClose={closeRequest} />
        )
      }
    >
      {hasOwner && (
        <ListRow
          icon="export"
          title="Create backup"
          caption="One file with every record and photo."
          onPress={() => begin('backup')}
        />
      )}
      <ListRow
        icon="import"
        title="Restore"
        caption={
          restoreIsWaiting
            ? 'Go on with the file that you picked.'
            : 'Replace what is here with a backup file.'
        }
        onPress={() => begin('restore')}
      />
      <Notice says={failure} icon="info" />
      {hasOwner && <LastBackupLine />}
      <AppText variant="note" color="secondary">
        Whoever has a backup file can read it, so keep it somewhere private.
      </AppText>
    </Screen>
  );
}
