import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from './tokens';

export const surfaces = StyleSheet.create({
  row: {
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: colors.clear,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
  sunken: { backgroundColor: colors.field },
  photo: { overflow: 'hidden', borderRadius: radii.tile, backgroundColor: colors.field },
  /** For controls that look like a text field. */
  field: {
    minHeight: sizes.field,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
});
