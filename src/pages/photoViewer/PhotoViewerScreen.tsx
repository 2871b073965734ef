import type { ReactElement } from 'react';

import { PhotoViewer } from './PhotoViewer';
import { useJobPhotos } from '../../hooks/useJobPhotos';
import type { ScreenProps } from '../../routes/routeParams';

/** One job's photos. */
export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const query = useJobPhotos(route.params.jobId);
  return (
    <PhotoViewer
      photos={query.photos?.stored}
      query={query}
      wantedIndex={route.params.index}
      onShow={(index) => navigation.setParams({ index })}
    />
  );
}
