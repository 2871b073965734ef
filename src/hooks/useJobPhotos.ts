import { useCallback } from 'react';

import type { QueryStatus } from './useLiveQuery';
import { usePhotoQuery } from './usePhotoQuery';
import { useServices } from './useServices';
import type { JobPhotos } from '../services/photos/PhotoService';

/** A job's photos, the ones still arriving included. */
export function useJobPhotos(jobId: string): QueryStatus & { photos: JobPhotos | undefined } {
  const { photos } = useServices();
  const { data, failed, reload } = usePhotoQuery(
    useCallback(() => photos.ofJob(jobId), [photos, jobId]),
  );
  return { photos: data, failed, reload };
}
