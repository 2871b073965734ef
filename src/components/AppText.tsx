import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, type ColorName } from '../theme/tokens';
import { fontScaleLimits, textStyles } from '../theme/typography';

type Variant = keyof typeof textStyles;

const USUAL_COLORS: Partial<Record<Variant, ColorName>> = {
  display: 'heading',
  title: 'heading',
  section: 'heading',
  caption: 'secondary',
  label: 'secondary',
};

interface Props extends TextProps {
  variant?: Variant;
  color?: ColorName;
  /** For text in a control that has no room to wrap. */
  inControl?: boolean;
  /** Digits of one width, so that amounts line up. */
  figures?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  inControl,
  figures,
  style,
  ...rest
}: Props): ReactElement {
  const ink = colors[color ?? USUAL_COLORS[variant] ?? 'text'];
  return (
    <Text
      maxFontSizeMultiplier={fontScaleLimits[inControl ? 'control' : 'text']}
      style={[textStyles[variant], { color: ink }, figures && styles.figures, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'] } });
