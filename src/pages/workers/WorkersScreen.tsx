import { useCallback, type ReactElement } from 'react';

import { CollectionScreen } from '../../components/frames/CollectionScreen';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../routes/routeParams';

export function WorkersScreen({ navigation }: ScreenProps<'Workers'>): ReactElement {
  const { workers } = useServices();
  return (
    <CollectionScreen
      title="Workers"
      noun="worker"
      addLabel="Add worker"
      empty={{ icon: 'crew', title: 'Register workers to pick them on jobs' }}
      read={useCallback(() => workers.list(), [workers])}
      describe={({ name, contact }) => ({ title: name, caption: contact })}
      onOpen={(workerId) => navigation.navigate('WorkerForm', { workerId })}
    />
  );
}
