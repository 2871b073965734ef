import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Tappable } from '../../components/buttons/Tappable';
import { Icon } from '../../components/Icon';
import { StoredPhoto } from '../../components/photos/StoredPhoto';
import { SectionLabel } from '../../components/rows/SectionLabel';
import { formatDate } from '../../domain/dates';
import type { LoggedJob, Photo } from '../../domain/records';
import type { PhotoRef } from '../../services/photos/PhotoShareService';
import { layout } from '../../theme/layout';
import { surfaces } from '../../theme/surfaces';
import { colors, radii, sizes } from '../../theme/tokens';

const COLUMNS = 3;
const GAP = 6;

interface Props {
  job: LoggedJob;
  /** Null unless photos are being selected. */
  chosen: PhotoRef[] | null;
  onPress: (photo: Photo) => void;
  onLongPress: (photo: Photo) => void;
}

export function PhotoGroup({ job, chosen, onPress, onLongPress }: Props): ReactElement {
  const room = Math.min(useWindowDimensions().width, sizes.column) - 2 * sizes.gutter;
  const side = Math.floor((room - (COLUMNS - 1) * GAP) / COLUMNS);
  const size = { width: side, height: side };
  return (
    <View style={layout.compactStack}>
      <SectionLabel text={`${formatDate(job.workDate, 'withWeekday')} · ${job.name}`} />
      <View style={styles.grid}>
        {job.photos.map((photo, index) => {
          const checked = chosen?.some(({ id }) => id === photo.id);
          return (
            <Tappable
              key={photo.id}
              testID="photo-cell"
              label={`Photo ${index + 1} of ${formatDate(job.workDate, 'monthAndDay')}, ${job.name}`}
              role={chosen ? 'checkbox' : 'button'}
              aria-checked={checked}
              style={[layout.centred, surfaces.photo, size]}
              onPress={() => onPress(photo)}
              onLongPress={() => onLongPress(photo)}
            >
              <StoredPhoto file={photo.file} size={size} />
              {chosen && (
                <View style={[layout.centred, styles.ring, checked && styles.ticked]}>
                  {checked && <Icon name="check" variant="Bold" size={27} />}
                </View>
              )}
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  ring: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 26,
    height: 26,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.card,
    backgroundColor: colors.shadow,
  },
  ticked: { backgroundColor: colors.card },
});
