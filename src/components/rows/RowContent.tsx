import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../theme/layout';
import { colors, radii } from '../../theme/tokens';
import { AppText } from '../AppText';
import { AreaButton } from '../buttons/TapArea';
import { Icon, type IconName } from '../Icon';

export interface RowContentProps {
  title: string;
  caption?: string;
  /** Without one, the tile shows the title's first letter. Null leaves the tile out. */
  icon?: IconName | null;
}

/** A tile, a title and a caption: the start of every row. */
export function RowContent({ title, caption, icon }: RowContentProps): ReactElement {
  return (
    <View style={styles.content}>
      {icon !== null && (
        <View aria-hidden style={[layout.centred, styles.tile]}>
          {icon ? (
            <Icon name={icon} variant="Bulk" />
          ) : (
            <AppText variant="strong" color="accentText" inControl>
              {[...title][0]?.toUpperCase()}
            </AppText>
          )}
        </View>
      )}
      <View style={[layout.shrink, layout.spacer]}>
        <AreaButton label={title}>
          <AppText variant="strong">{title}</AppText>
        </AreaButton>
        {caption ? <AppText variant="caption">{caption}</AppText> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: 12, flexGrow: 1, flexShrink: 1 },
  tile: { width: 44, height: 44, borderRadius: radii.tile, backgroundColor: colors.accentWash },
});
