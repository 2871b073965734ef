import { useCallback, useEffect } from 'react';

import { useLiveQuery, type QueryStatus } from './useLiveQuery';
import { useServices } from './useServices';
import type { JobPhotos } from '../services/photos/PhotoService';

/** A job's photos, the ones still arriving included. */
export function useJobPhotos(jobId: string): QueryStatus & { photos: JobPhotos | undefined } {
  const { photos, importer } = useServices();
  const { data, failed, reload } = useLiveQuery(
    useCallback(() => photos.ofJob(jobId), [photos, jobId]),
  );
  useEffect(() => importer.imports.subscribe(reload), [importer, reload]);
  return { photos: data, failed, reload };
}
