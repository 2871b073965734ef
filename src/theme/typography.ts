import { StyleSheet } from 'react-native';

export const fonts = { medium: 'Pretendard-Medium', bold: 'Pretendard-Bold' } as const;

/** How far text follows the system's size: running text, and text in controls that cannot wrap. */
export const fontScaleLimits = { text: 2, control: 1.3 } as const;

export const textStyles = StyleSheet.create({
  display: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  title: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 24 },
  section: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  note: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 17 },
  chip: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 17 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
});
