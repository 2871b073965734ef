import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { layout } from '../../theme/layout';

// Fits ₩99,999,999 at the usual text size.
const NARROWEST = 152;

/** Two fields side by side, or one above the other when either would clip. */
export function FieldPair({ children }: { children: [ReactElement, ReactElement] }): ReactElement {
  const half = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: NARROWEST * useWindowDimensions().fontScale,
  };
  return (
    <View style={layout.wrap}>
      <View style={half}>{children[0]}</View>
      <View style={half}>{children[1]}</View>
    </View>
  );
}
