import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { RowContent, type RowContentProps } from './RowContent';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { layout } from '../../theme/layout';
import { surfaces } from '../../theme/surfaces';
import { TapArea } from '../buttons/TapArea';
import { Icon } from '../Icon';

export interface ListRowProps extends RowContentProps {
  onPress: () => void;
  amount?: string;
  /** A button at the end, in place of the arrow. */
  action?: ReactElement;
  disabled?: boolean;
  inSheet?: boolean;
}

export function ListRow({
  onPress,
  amount,
  action,
  disabled,
  inSheet,
  ...content
}: ListRowProps): ReactElement {
  const dropsTile = useIsNarrow() && amount !== undefined;
  return (
    <TapArea
      onPress={onPress}
      disabled={disabled}
      style={[layout.row, surfaces.row, styles.row, inSheet && surfaces.sunken]}
    >
      <RowContent {...content} icon={dropsTile ? null : content.icon} />
      {amount !== undefined && (
        <AppText variant="strong" figures inControl style={styles.amount}>
          {amount}
        </AppText>
      )}
      {action ?? <Icon name="next" color="secondary" size={18} />}
    </TapArea>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 11 },
  amount: { flexShrink: 0 },
});
