export const colors = {
  page: '#F2F2F7',
  glow: '#F3B07A',
  card: '#FFFFFF',
  cardWash: 'rgba(255, 255, 255, 0.5)',
  outline: '#D6D3D1',
  field: '#F3F1EC',
  text: '#1C1917',
  heading: '#4E3629',
  secondary: '#655D57',
  accent: '#EA7600',
  accentText: '#9E4600',
  accentWash: '#FDEFE0',
  coffee: '#524646',
  /** For the calendar mark and the logo, and nothing else. */
  mark: '#1668E3',
  profit: '#047857',
  profitWash: '#ECFDF5',
  loss: '#BE123C',
  lossWash: '#FFF1F2',
  warning: '#92400E',
  warningWash: '#FFFBEB',
  night: '#0C0A09',
  onDark: '#FFFFFF',
  onDarkSoft: '#D6D3D1',
  onDarkWash: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(28, 25, 23, 0.42)',
  shadow: 'rgba(28, 25, 23, 0.22)',
  clear: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export const radii = { sheet: 28, card: 22, row: 18, field: 16, tile: 14, pill: 999 } as const;

export const sizes = {
  gutter: 18,
  gap: 12,
  touch: 48,
  field: 52,
  button: 56,
  bar: 64,
  thumbnail: 64,
  /** Content stays this narrow on a tablet. */
  column: 560,
} as const;
