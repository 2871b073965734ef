import type { ReactElement } from 'react';

import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/notices/Notice';
import { Sheet } from '../../components/sheets/Sheet';

interface Props {
  lost: string;
  onAgree: () => void;
  onClose: () => void;
}

export function RepairSheet({ lost, onAgree, onClose }: Props): ReactElement {
  return (
    <Sheet
      title="Repair the log?"
      caption="Your password stays the same. The damaged file is kept aside, and no photo file is deleted."
      onClose={onClose}
      actions={
        <>
          <Button label="Cancel" tone="onCard" grow={1} onPress={onClose} />
          <Button label="Repair" grow={1} onPress={onAgree} />
        </>
      }
    >
      {lost ? (
        <Notice
          icon="warning"
          says={{
            message: 'These will be missing',
            detail: `${lost}. A recent backup may still hold them.`,
          }}
        />
      ) : (
        <Notice tone="profit" icon="check" says={{ message: 'Every record could be read.' }} />
      )}
    </Sheet>
  );
}
