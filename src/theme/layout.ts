import { StyleSheet } from 'react-native';

import { sizes } from './tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  spacer: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  tightRow: { flexDirection: 'row', alignItems: 'center' },
  /** Side by side while they fit, stacked on a narrow phone or with large text. */
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  stack: { gap: sizes.gap },
  compactStack: { gap: 6 },
  labelled: { gap: 5 },
  column: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    paddingHorizontal: sizes.gutter,
  },
});
