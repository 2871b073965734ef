import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { layout } from '../../theme/layout';
import { sizes } from '../../theme/tokens';

interface Props<Row> {
  /** Undefined while loading. */
  rows: Row[] | undefined;
  renderRow: (row: Row) => ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
  onEndReached?: () => void;
}

/** Draws only the rows in and near view. It needs a screen with `scrolls={false}`. */
export function RowList<Row extends { id: string }>({
  rows,
  renderRow,
  header,
  empty,
  onEndReached,
}: Props<Row>): ReactElement {
  return (
    <FlatList
      testID="rows"
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={rows && empty}
      onEndReached={onEndReached}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, styles.content]}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: 10, paddingBottom: sizes.gap } });
