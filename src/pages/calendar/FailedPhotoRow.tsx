import { useCallback, useEffect, type ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { formatDate } from '../../domain/dates';
import type { JobSlot } from '../../domain/records';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServices } from '../../hooks/useServices';

export function FailedPhotoRow({
  onOpen,
}: {
  onOpen: (slot: JobSlot) => void;
}): ReactElement | null {
  const { photos, importer } = useServices();
  const { data: slot, reload } = useLiveQuery(
    useCallback(() => photos.jobWithFailedPhoto(), [photos]),
  );
  useEffect(() => importer.imports.subscribe(reload), [importer, reload]);
  if (!slot) return null;
  return (
    <ListRow
      icon="missingPhoto"
      title="A photo was not added"
      caption={formatDate(slot.workDate, 'withWeekday')}
      onPress={() => onOpen(slot)}
    />
  );
}
