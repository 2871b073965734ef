import { useMemo, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, type ScrollView } from 'react-native';

import { ToastSpacer } from '../../feedback/ToastSlot';
import { ScrollAreaContext } from '../../hooks/useScrollIntoView';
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
  const list = useRef<FlatList<Row>>(null);
  const area = useMemo(
    () => ({ scrollView: () => list.current?.getNativeScrollRef() as ScrollView | undefined }),
    [],
  );
  return (
    <ScrollAreaContext value={area}>
      <FlatList
        ref={list}
        testID="rows"
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={header}
        ListEmptyComponent={rows && empty}
        ListFooterComponent={ToastSpacer}
        onEndReached={onEndReached}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.column, styles.content]}
      />
    </ScrollAreaContext>
  );
}

const styles = StyleSheet.create({ content: { gap: 10, paddingBottom: sizes.gap } });
