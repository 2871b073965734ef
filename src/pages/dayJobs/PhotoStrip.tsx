import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { OpenSheet } from './dayTypes';
import { FailedPhotos } from './FailedPhotos';
import type { PhotoPicking } from './usePhotoPicking';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/buttons/Button';
import { Tappable } from '../../components/buttons/Tappable';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/notices/Notice';
import { StoredPhoto } from '../../components/photos/StoredPhoto';
import { PHOTOS_PER_JOB } from '../../domain/photoRules';
import type { ScreenProps } from '../../routes/routeParams';
import type { JobPhotos } from '../../services/photos/PhotoService';
import { layout } from '../../theme/layout';
import { surfaces } from '../../theme/surfaces';
import { colors, sizes } from '../../theme/tokens';

const THUMBNAIL = { width: sizes.thumbnail, height: sizes.thumbnail };

interface Props {
  jobId: string;
  photos: JobPhotos | undefined;
  picking: PhotoPicking;
  openSheet: OpenSheet;
}

export const PhotoStrip = memo(function PhotoStrip({
  jobId,
  photos,
  picking,
  openSheet,
}: Props): ReactElement {
  const navigation = useNavigation<ScreenProps<'DayJobs'>['navigation']>();
  const full = photos?.freeSlots === 0;
  const tile = [layout.centred, surfaces.photo, THUMBNAIL];
  return (
    <View testID="photo-strip" style={styles.strip}>
      <AppText variant="label">
        Photos {photos && `${PHOTOS_PER_JOB - photos.freeSlots}/${PHOTOS_PER_JOB}`}
      </AppText>
      {/* Above the tiles, which would push it out of sight as they arrive. */}
      <Notice says={picking.failure} />
      <View style={styles.tiles}>
        {!full && (
          <Tappable
            label="Add photo"
            style={[tile, styles.add]}
            onPress={() => openSheet({ kind: 'photo', jobId })}
          >
            <Icon name="camera" size={26} />
          </Tappable>
        )}
        {photos?.stored.map(({ id, file }, index) => (
          <Tappable
            key={id}
            label={`Photo ${index + 1}`}
            style={tile}
            onPress={() => navigation.navigate('PhotoViewer', { jobId, index })}
          >
            <StoredPhoto file={file} size={THUMBNAIL} />
          </Tappable>
        ))}
        {photos?.arriving.map(({ id }) => (
          <View key={id} style={tile}>
            <ActivityIndicator aria-label="Adding a photo" color={colors.accent} />
          </View>
        ))}
      </View>
      {full && !picking.failure && (
        <AppText variant="caption">
          This job has all {PHOTOS_PER_JOB} photos. Delete one to add another.
        </AppText>
      )}
      {!full && picking.justShot && (
        <Button
          label="Take another"
          icon="camera"
          tone="onCard"
          onPress={() => picking.pick('camera')}
        />
      )}
      {photos && <FailedPhotos photos={photos} />}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { gap: 6 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  add: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentWash,
  },
});
