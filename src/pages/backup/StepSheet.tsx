import type { ReactElement } from 'react';

import { CountsCard } from './CountsCard';
import { ProgressSheet } from './ProgressSheet';
import { RestoredSheet } from './RestoredSheet';
import { WrittenSheet } from './WrittenSheet';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/notices/Notice';
import { Sheet } from '../../components/sheets/Sheet';
import { formatInstant } from '../../domain/dates';
import { countOf } from '../../domain/text';
import { useServices } from '../../hooks/useServices';
import type { BackupStep } from '../../services/backup/backupSteps';

function replacementWarning(jobsChangedSince: number): string {
  const newer = `, including ${countOf(jobsChangedSince, 'job')} changed after this backup was made`;
  return `All current data will be replaced${jobsChangedSince > 0 ? newer : ''}.`;
}

export function StepSheet({
  step,
  onRestored,
}: {
  step: BackupStep;
  onRestored: () => void;
}): ReactElement {
  const { backup } = useServices();
  const dismiss = (): void => void backup.dismiss();

  switch (step.kind) {
    case 'writing':
      return (
        <ProgressSheet title="Creating the backup" percent={step.percent} onCancel={dismiss} />
      );
    case 'checking':
      return (
        <ProgressSheet title="Checking the backup" percent={step.percent} onCancel={dismiss} />
      );
    case 'replacing':
      return <ProgressSheet title="Replacing the data" percent={100} />;
    case 'written':
      return <WrittenSheet file={step.file} onClose={dismiss} />;
    case 'restored':
      return <RestoredSheet offersNewPassword={step.offersNewPassword} onDone={onRestored} />;
    case 'checked':
      return (
        <Sheet
          title="Restore this backup?"
          caption={`Made ${formatInstant(step.offer.createdAt)}`}
          onClose={dismiss}
          actions={
            <>
              <Button label="Cancel" tone="onCard" grow={1} onPress={dismiss} />
              <Button
                label="Replace data"
                tone="destructive"
                grow={1}
                onPress={() => void backup.replaceData()}
              />
            </>
          }
        >
          <Notice says={{ message: replacementWarning(step.offer.jobsChangedSince) }} />
          <CountsCard counts={step.offer.counts} />
        </Sheet>
      );
    case 'failed':
      return (
        <Sheet
          title={step.failure.message}
          onClose={dismiss}
          actions={<Button label="Done" grow={1} onPress={dismiss} />}
        >
          <Notice
            says={step.failure.detail !== undefined && { message: step.failure.detail }}
            icon="info"
          />
          <AppText variant="note" color="secondary">
            Your data is unchanged.
          </AppText>
        </Sheet>
      );
  }
}
