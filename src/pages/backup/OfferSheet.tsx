import type { ReactElement } from 'react';

import { CountsCard } from './CountsCard';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/notices/Notice';
import { Sheet } from '../../components/sheets/Sheet';
import { formatInstant } from '../../domain/dates';
import { countsInWords } from '../../domain/text';
import type { RestoreOffer } from '../../services/backup/backupSteps';

function replacementWarning({ drafts, ...changed }: RestoreOffer['atStake']): string {
  const newer = countsInWords(changed);
  return [
    'All current data will be replaced',
    newer ? `, including ${newer} changed after this backup was made.` : '.',
    drafts ? ' Unsaved drafts go too.' : '',
  ].join('');
}

interface Props {
  offer: RestoreOffer;
  onAgree: () => void;
  onClose: () => void;
}

export function OfferSheet({ offer, onAgree, onClose }: Props): ReactElement {
  return (
    <Sheet
      title="Restore this backup?"
      caption={`Made ${formatInstant(offer.createdAt)}`}
      onClose={onClose}
      actions={
        <>
          <Button label="Cancel" tone="onCard" grow={1} onPress={onClose} />
          <Button label="Replace data" tone="destructive" grow={1} onPress={onAgree} />
        </>
      }
    >
      <Notice says={{ message: replacementWarning(offer.atStake) }} />
      <CountsCard counts={offer.counts} />
    </Sheet>
  );
}
