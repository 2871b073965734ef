import type { ReactElement } from 'react';
import { ActivityIndicator, Animated, StyleSheet, View } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { usePressResponse } from '../../hooks/usePressResponse';
import { layout } from '../../theme/layout';
import { colors, radii, sizes, type ColorName } from '../../theme/tokens';
import { fonts, fontScaleLimits } from '../../theme/typography';
import { Icon, type IconName } from '../Icon';

const TONES = {
  main: { ground: 'coffee', ink: 'onDark', icon: 'onDark' },
  destructive: { ground: 'loss', ink: 'onDark', icon: 'onDark' },
  caution: { ground: 'lossWash', ink: 'loss', icon: 'loss' },
  onPage: { ground: 'card', ink: 'heading', icon: 'accent' },
  onCard: { ground: 'field', ink: 'heading', icon: 'accent' },
} satisfies Record<string, Record<'ground' | 'ink' | 'icon', ColorName>>;

interface Props {
  label: string;
  onPress: () => void;
  tone?: keyof typeof TONES;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** Its share of the spare width, in a row of buttons. */
  grow?: number;
}

export function Button({
  label,
  onPress,
  tone = 'main',
  icon,
  disabled,
  busy,
  grow,
}: Props): ReactElement {
  const palette = TONES[tone];
  const [ground, ink] = [colors[palette.ground], colors[palette.ink]];
  const response = usePressResponse(disabled);
  // Two buttons share a narrow row only without their icons.
  const tight = useIsNarrow() && grow !== undefined;

  const renderIcon = (): ReactElement => (
    <View aria-hidden style={[layout.centred, palette.ink === 'onDark' && styles.well]}>
      {icon && !busy ? (
        <Icon name={icon} color={palette.icon} size={20} />
      ) : (
        <ActivityIndicator color={ink} />
      )}
    </View>
  );

  return (
    <Animated.View style={[{ flexGrow: grow }, response.style]}>
      <PaperButton
        mode="contained"
        compact
        accessibilityLabel={label}
        aria-busy={busy}
        onPress={() => onPress()}
        disabled={disabled}
        buttonColor={ground}
        textColor={ink}
        theme={{ colors: { surfaceDisabled: ground, onSurfaceDisabled: ink } }}
        icon={(icon && !tight) || busy ? renderIcon : undefined}
        maxFontSizeMultiplier={fontScaleLimits.control}
        style={styles.button}
        contentStyle={styles.content}
        labelStyle={styles.label}
        {...response.handlers}
      >
        {label}
      </PaperButton>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.row },
  content: { minHeight: sizes.button, paddingHorizontal: 6 },
  label: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  well: { width: 32, height: 32, borderRadius: 10, backgroundColor: colors.onDarkWash },
});
