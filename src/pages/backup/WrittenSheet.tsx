import { useState, type ReactElement } from 'react';

import { CountsCard } from './CountsCard';
import { LeftOutNotices } from './LeftOutNotices';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/notices/Notice';
import { Sheet } from '../../components/sheets/Sheet';
import { formatInstant } from '../../domain/dates';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { BackupFile } from '../../services/backup/writeBackup';

const NOT_SHARED = { message: 'The share sheet could not be opened', detail: 'Please try again.' };
const NOT_COPIED = {
  message: 'That folder did not take the file',
  detail: 'Try Documents, or make a new folder.',
};

export function WrittenSheet({
  file,
  onClose,
}: {
  file: BackupFile;
  onClose: () => void;
}): ReactElement {
  const { backup } = useServices();
  const sharing = useAction();
  const saving = useAction();
  // The share sheet never says whether the file went anywhere, so only a folder counts as saved.
  const [inFolder, setInFolder] = useState(false);

  return (
    <Sheet
      title="Backup file ready"
      caption={`Made ${formatInstant(file.createdAt)}. It protects you only once it is off this phone.`}
      onClose={onClose}
      actions={
        <>
          <Button label="Done" tone="onCard" grow={1} disabled={saving.busy} onPress={onClose} />
          <Button
            label="Share"
            icon="export"
            grow={1}
            onPress={() => sharing.run(() => backup.share(), NOT_SHARED)}
          />
        </>
      }
    >
      <LeftOutNotices {...file.leftOut} />
      <Notice says={saving.failure ?? sharing.failure} />
      <Notice
        tone="profit"
        icon="check"
        says={inFolder && { message: `Saved to the folder as ${file.name}` }}
      />
      <CountsCard counts={file.counts} />
      {backup.canSaveToFolder && (
        <Button
          label="Save to folder"
          icon="import"
          tone="onCard"
          busy={saving.busy}
          onPress={() => saving.run(() => backup.saveToFolder().then(setInFolder), NOT_COPIED)}
        />
      )}
    </Sheet>
  );
}
