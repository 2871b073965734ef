import { useCallback, type ReactElement } from 'react';

import { CollectionScreen } from '../../components/frames/CollectionScreen';
import { formatDate, localDate } from '../../domain/dates';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../routes/routeParams';

export function DocumentsScreen({ navigation }: ScreenProps<'Documents'>): ReactElement {
  const { documents } = useServices();
  return (
    <CollectionScreen
      title="Documents"
      noun="document"
      addLabel="New document"
      empty={{
        icon: 'document',
        title: 'No documents yet',
        caption: 'Keep supplier lists, checklists and notes here.',
      }}
      read={useCallback(() => documents.list(), [documents])}
      describe={({ title, updatedAt }) => ({
        icon: 'document',
        title: title || 'Untitled',
        caption: `Updated ${formatDate(localDate(updatedAt), 'plain')}`,
      })}
      onOpen={(documentId) => navigation.navigate('DocumentEditor', { documentId })}
    />
  );
}
