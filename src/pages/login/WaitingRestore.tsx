import { useSyncExternalStore, type ReactElement } from 'react';

import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/notices/Notice';
import { useServices } from '../../hooks/useServices';

const INTERRUPTED = {
  message: 'The restore is not finished',
  detail: 'Bandal locked while you were away. Nothing has been replaced.',
};

export function WaitingRestore({ onOpen }: { onOpen: () => void }): ReactElement {
  const { backup } = useServices();
  const isWaiting = useSyncExternalStore(backup.subscribe, backup.restoreIsWaiting);
  return (
    <Notice tone="warning" icon="timer" says={isWaiting && INTERRUPTED}>
      <Button label="Go on with it" tone="onPage" onPress={onOpen} />
    </Notice>
  );
}
