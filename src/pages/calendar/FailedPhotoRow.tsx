import { useCallback, type ReactElement } from 'react';

import { ListRow } from '../../components/rows/ListRow';
import { formatDate } from '../../domain/dates';
import type { JobSlot } from '../../domain/records';
import { usePhotoQuery } from '../../hooks/usePhotoQuery';
import { useServices } from '../../hooks/useServices';

export function FailedPhotoRow({
  onOpen,
}: {
  onOpen: (slot: JobSlot) => void;
}): ReactElement | null {
  const { photos } = useServices();
  const { data: slot } = usePhotoQuery(useCallback(() => photos.jobWithFailedPhoto(), [photos]));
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
