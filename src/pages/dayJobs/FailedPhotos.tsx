import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextLink } from '../../components/buttons/TextLink';
import { Notice } from '../../components/notices/Notice';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { useServices } from '../../hooks/useServices';
import type { JobPhotos } from '../../services/photos/PhotoService';
import { layout } from '../../theme/layout';
import { surfaces } from '../../theme/surfaces';
import { sizes } from '../../theme/tokens';

const PREVIEW = { width: sizes.touch, height: sizes.touch };

/** One notice for all of a job's photos that could not be stored, with a picture of each. */
export function FailedPhotos({ photos: { jobId, failed } }: { photos: JobPhotos }): ReactElement {
  const { importer, photos } = useServices();
  const reasons = failed.map(({ failure }) =>
    [failure?.message, failure?.detail].filter(Boolean).join('. '),
  );
  const message =
    failed.length === 1 ? 'A photo was not added' : `${failed.length} photos were not added`;
  return (
    <Notice says={failed.length > 0 && { message, detail: [...new Set(reasons)].join('\n') }}>
      <View style={layout.wrap}>
        {failed.map((item) => (
          <View
            key={item.id}
            testID="failed-photo"
            style={[layout.centred, surfaces.photo, PREVIEW]}
          >
            <PhotoImage uri={photos.locatePicked(item)} size={PREVIEW} />
          </View>
        ))}
      </View>
      <View style={layout.wrap}>
        <TextLink label="Try again" onPress={() => importer.retry(jobId)} />
        <TextLink
          label={failed.length === 1 ? 'Leave it out' : 'Leave them out'}
          onPress={() => failed.forEach(({ id }) => void importer.dismiss(id))}
        />
      </View>
    </Notice>
  );
}
