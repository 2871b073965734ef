import { useCallback, type ReactElement } from 'react';

import { CollectionScreen } from '../../components/frames/CollectionScreen';
import type { RowContentProps } from '../../components/rows/RowContent';
import { formatDate, localDate } from '../../domain/dates';
import type { TextDocument } from '../../domain/records';
import { isBlank } from '../../domain/text';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../routes/routeParams';

const FIRST_LINE_LETTERS = 50;

function describe({ title, body, updatedAt }: TextDocument): RowContentProps {
  const updated = `Updated ${formatDate(localDate(updatedAt), 'plain')}`;
  if (!isBlank(title)) return { icon: 'document', title, caption: updated };
  const letters = [...(body.split('\n').find((line) => !isBlank(line)) ?? '')];
  const firstLine =
    letters.slice(0, FIRST_LINE_LETTERS).join('') +
    (letters.length > FIRST_LINE_LETTERS ? '…' : '');
  return firstLine === ''
    ? { icon: 'document', title: 'Untitled', caption: updated }
    : { icon: 'document', title: firstLine, caption: `Untitled · ${updated}` };
}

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
      describe={describe}
      onOpen={(documentId) => navigation.navigate('DocumentEditor', { documentId })}
    />
  );
}
