import { useCallback, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { formatInstant } from '../../domain/dates';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServices } from '../../hooks/useServices';

export function LastBackupLine(): ReactElement | null {
  const { reminder } = useServices();
  const { data: status } = useLiveQuery(useCallback(() => reminder.status(), [reminder]));
  if (!status) return null;
  return (
    <AppText variant="note">
      {status.lastMadeAt === null
        ? 'No backup file on record yet.'
        : `Last backup file made ${formatInstant(status.lastMadeAt)}.`}
    </AppText>
  );
}
