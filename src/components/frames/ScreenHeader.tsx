import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '../../hooks/useGoBack';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { layout } from '../../theme/layout';
import { AppText } from '../AppText';
import { IconButton } from '../buttons/IconButton';

interface Props {
  title: string;
  caption?: string;
  /** Buttons at the end. */
  children?: ReactNode;
}

export function ScreenHeader({ title, caption, children }: Props): ReactElement {
  const goBack = useGoBack();
  const crowded = useIsNarrow() && children !== undefined;
  return (
    <View style={[layout.row, crowded && styles.crowded]}>
      <IconButton label="Back" icon="back" onPress={goBack} />
      <View style={layout.fill}>
        <AppText variant={crowded ? 'strong' : 'title'} role="heading" inControl>
          {title}
        </AppText>
        {caption ? (
          <AppText variant="caption" numberOfLines={2} inControl>
            {caption}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ crowded: { gap: 5, marginHorizontal: -6 } });
