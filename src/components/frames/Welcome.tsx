import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../AppText';
import { Brand } from './Brand';
import { sizes } from '../../theme/tokens';

interface Props {
  title: string;
  caption: string;
  /** For a screen with little below it. Ignored on a short phone. */
  airy?: boolean;
}

/** The top of a screen that is shown before the log is open. */
export function Welcome({ title, caption, airy }: Props): ReactElement {
  const spacious = useWindowDimensions().height > 700 && airy;
  return (
    <View style={{ paddingTop: spacious ? 72 : sizes.gutter, gap: spacious ? 40 : sizes.gap }}>
      <Brand size={spacious ? 64 : 52} />
      <View>
        <AppText variant="display" role="heading">
          {title}
        </AppText>
        <AppText variant="note" color="secondary">
          {caption}
        </AppText>
      </View>
    </View>
  );
}
