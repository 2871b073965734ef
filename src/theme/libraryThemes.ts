import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { colors } from './tokens';
import { fonts } from './typography';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({
    config: { fontFamily: fonts.medium, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.accent,
    error: colors.loss,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondary,
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};
