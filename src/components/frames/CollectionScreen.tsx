import type { ReactElement } from 'react';

import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import type { Failure } from '../../domain/errors';
import { countOf } from '../../domain/text';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServices } from '../../hooks/useServices';
import { Button } from '../buttons/Button';
import { InfoCard } from '../cards/InfoCard';
import { Notice } from '../notices/Notice';
import { ReadFailure } from '../notices/ReadFailure';
import { ListRow, type ListRowProps } from '../rows/ListRow';
import type { RowContentProps } from '../rows/RowContent';
import { RowList } from '../rows/RowList';

interface Props<Row> {
  title: string;
  noun: string;
  addLabel: string;
  empty: RowContentProps;
  read: () => Promise<Row[]>;
  describe: (row: Row) => Omit<ListRowProps, 'onPress'>;
  failure?: Failure | null;
  /** Given a fresh id for a new record, so that saving twice makes one. */
  onOpen: (id: string) => void;
}

/** A list of records, each of which opens in an editor. */
export function CollectionScreen<Row extends { id: string }>({
  title,
  noun,
  addLabel,
  empty,
  read,
  describe,
  failure,
  onOpen,
}: Props<Row>): ReactElement {
  const { newId } = useServices();
  const query = useLiveQuery(read);
  const count = query.data?.length;
  return (
    <Screen
      scrolls={false}
      header={<ScreenHeader title={title} caption={count ? countOf(count, noun) : undefined} />}
      footer={
        <>
          <Notice says={failure} icon="info" />
          <Button label={addLabel} icon="add" onPress={() => onOpen(newId())} />
        </>
      }
    >
      <RowList
        rows={query.data}
        header={query.failed ? <ReadFailure of={[query]} /> : undefined}
        empty={<InfoCard {...empty} />}
        renderRow={(row) => <ListRow {...describe(row)} onPress={() => onOpen(row.id)} />}
      />
    </Screen>
  );
}
