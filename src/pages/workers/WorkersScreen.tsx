import { useCallback, type ReactElement } from 'react';

import { IconButton } from '../../components/buttons/IconButton';
import { CollectionScreen } from '../../components/frames/CollectionScreen';
import { formatContact, numberToDial } from '../../domain/contact';
import type { Worker } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../routes/routeParams';

const NOT_CALLED = { message: 'The call was not started' };

export function WorkersScreen({ navigation }: ScreenProps<'Workers'>): ReactElement {
  const { workers } = useServices();
  const { run, failure } = useAction();

  const callButton = ({ name, contact }: Worker): ReactElement | undefined => {
    const number = numberToDial(contact);
    if (number === null) return undefined;
    return (
      <IconButton
        label={`Call ${name}`}
        icon="call"
        ground="accentWash"
        ink="accentText"
        onPress={() => run(() => workers.call(number), NOT_CALLED)}
      />
    );
  };

  return (
    <CollectionScreen
      title="Workers"
      noun="worker"
      addLabel="Add worker"
      empty={{ icon: 'crew', title: 'Register workers to pick them on jobs' }}
      read={useCallback(() => workers.list(), [workers])}
      describe={(worker) => ({
        title: worker.name,
        caption: formatContact(worker.contact),
        action: callButton(worker),
      })}
      failure={failure}
      onOpen={(workerId) => navigation.navigate('WorkerForm', { workerId })}
    />
  );
}
