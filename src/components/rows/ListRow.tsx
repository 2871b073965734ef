import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { RowContent, type RowContentProps } from './RowContent';
import { layout } from '../../theme/layout';
import { surfaces } from '../../theme/surfaces';
import { TapArea } from '../buttons/TapArea';
import { Icon } from '../Icon';

interface Props extends RowContentProps {
  onPress: () => void;
  /** Shown at the end, in place of the arrow. */
  amount?: string;
  disabled?: boolean;
  inSheet?: boolean;
}

export function ListRow({
  onPress,
  amount,
  selected,
  disabled,
  inSheet,
  ...content
}: Props): ReactElement {
  return (
    <TapArea
      onPress={onPress}
      disabled={disabled}
      style={[
        layout.row,
        surfaces.row,
        styles.row,
        selected && surfaces.selected,
        inSheet && surfaces.sunken,
      ]}
    >
      <RowContent selected={selected} {...content} />
      {amount ? (
        <AppText variant="strong" figures inControl style={styles.amount}>
          {amount}
        </AppText>
      ) : (
        <Icon name="next" color="secondary" size={18} />
      )}
    </TapArea>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 11 },
  amount: { flexShrink: 0 },
});
