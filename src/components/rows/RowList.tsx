import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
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
  footer?: ReactNode;
  empty?: ReactElement;
  /** Closer together, for rows of one line. */
  compact?: boolean;
  /** What the list is about. A new subject scrolls to the top. */
  subject?: unknown;
  onEndReached?: () => void;
}

/** Draws only the rows in and near view. It needs a screen with `scrolls={false}`. */
export function RowList<Row extends { id: string }>({
  rows,
  renderRow,
  header,
  footer,
  empty,
  compact,
  subject,
  onEndReached,
}: Props<Row>): ReactElement {
  const list = useRef<FlatList<Row>>(null);
  const area = useMemo(
    () => ({ scrollView: () => list.current?.getNativeScrollRef() as ScrollView | undefined }),
    [],
  );
  useEffect(() => {
    if (subject) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);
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
        ListFooterComponent={
          <>
            {footer}
            <ToastSpacer />
          </>
        }
        onEndReached={onEndReached}
        windowSize={5}
        // Android would detach a header that holds the focused field once it scrolls out.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.column, styles.content, compact && layout.compactStack]}
      />
    </ScrollAreaContext>
  );
}

const styles = StyleSheet.create({ content: { gap: 10, paddingBottom: sizes.gap } });
