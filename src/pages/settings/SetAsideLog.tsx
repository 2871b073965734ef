import { useCallback, type ReactElement } from 'react';

import { Button } from '../../components/buttons/Button';
import { InfoCard } from '../../components/cards/InfoCard';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { groupDigits } from '../../domain/text';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServices } from '../../hooks/useServices';

export function SetAsideCard({ onRemove }: { onRemove: () => void }): ReactElement | null {
  const { setAside } = useServices();
  const { data: log } = useLiveQuery(useCallback(() => setAside.find(), [setAside]));
  if (!log) return null;
  const size = `It takes ${groupDigits(Math.ceil(log.bytes / 1_000_000))} MB.`;
  return (
    <InfoCard
      icon="warning"
      title="A damaged log is kept aside"
      caption={log.lost ? `${size} The repair could not read ${log.lost}.` : size}
    >
      <Button label="Remove it" icon="trash" tone="caution" onPress={onRemove} />
    </InfoCard>
  );
}

export function RemoveSetAsideSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { setAside } = useServices();
  return (
    <ConfirmSheet
      title="Remove the damaged log?"
      message="Records and photos that only it holds will be gone. The log that you use now stays as it is."
      confirmLabel="Remove"
      onConfirm={() => setAside.remove()}
      onClose={onClose}
    />
  );
}
