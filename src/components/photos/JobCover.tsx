import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoredPhoto } from './StoredPhoto';
import type { Photo } from '../../domain/records';
import { layout } from '../../theme/layout';
import { surfaces } from '../../theme/surfaces';
import { colors, radii, sizes } from '../../theme/tokens';
import { AppText } from '../AppText';

const SIZE = { width: sizes.touch, height: sizes.touch };

/** A job's first photo, with how many it has. */
export function JobCover({ photos }: { photos: Photo[] }): ReactElement | null {
  const [first] = photos;
  if (first === undefined) return null;
  return (
    <View testID="job-cover" aria-hidden style={[layout.centred, surfaces.photo, SIZE]}>
      <StoredPhoto key={first.id} file={first.file} size={SIZE} />
      <View style={[layout.centred, styles.count]}>
        <AppText variant="label" color="onDark" maxFontSizeMultiplier={1}>
          {photos.length}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    right: 2,
    bottom: 2,
    minWidth: 18,
    height: 18,
    paddingHorizontal: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
