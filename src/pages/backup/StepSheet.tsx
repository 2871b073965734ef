import type { ReactElement } from 'react';

import { OfferSheet } from './OfferSheet';
import { ProgressSheet } from './ProgressSheet';
import { RepairSheet } from './RepairSheet';
import { RestoredSheet } from './RestoredSheet';
import { WrittenSheet } from './WrittenSheet';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/notices/Notice';
import { Sheet } from '../../components/sheets/Sheet';
import type { BackupStep } from '../../services/backup/backupSteps';

interface Props {
  step: BackupStep;
  onAgree: () => void;
  onClose: () => void;
}

export function StepSheet({ step, onAgree, onClose }: Props): ReactElement {
  switch (step.kind) {
    case 'writing':
      return (
        <ProgressSheet title="Creating the backup" percent={step.percent} onCancel={onClose} />
      );
    case 'checking':
      return (
        <ProgressSheet title="Checking the backup" percent={step.percent} onCancel={onClose} />
      );
    case 'repairing':
      return <ProgressSheet title="Reading the log" percent={step.percent} onCancel={onClose} />;
    case 'repairable':
      return <RepairSheet lost={step.lost} onAgree={onAgree} onClose={onClose} />;
    case 'replacing':
      return <ProgressSheet title="Replacing the data" percent={100} />;
    case 'written':
      return <WrittenSheet file={step.file} onClose={onClose} />;
    case 'restored':
      return <RestoredSheet forgotPassword={step.forgotPassword} onClose={onClose} />;
    case 'checked':
      return <OfferSheet offer={step.offer} onAgree={onAgree} onClose={onClose} />;
    case 'failed':
      return (
        <Sheet
          title={step.failure.message}
          onClose={onClose}
          actions={<Button label="Done" grow={1} onPress={onClose} />}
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
