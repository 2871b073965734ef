import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Tappable } from './Tappable';
import { layout } from '../../theme/layout';
import { colors, radii, sizes, type ColorName } from '../../theme/tokens';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
  ground?: ColorName;
  ink?: ColorName;
}

export function IconButton({
  icon,
  ground = 'card',
  ink = 'heading',
  ...rest
}: Props): ReactElement {
  return (
    <Tappable
      style={[layout.centred, styles.circle, { backgroundColor: colors[ground] }]}
      {...rest}
    >
      <Icon name={icon} color={ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  circle: { width: sizes.touch, height: sizes.touch, borderRadius: radii.pill },
});
