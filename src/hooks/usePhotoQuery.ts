import { useEffect } from 'react';

import { useLiveQuery, type LiveQuery } from './useLiveQuery';
import { useServices } from './useServices';

/** A live query that also reads again when an import starts, fails or ends. */
export function usePhotoQuery<Data>(read: () => Promise<Data>): LiveQuery<Data> {
  const { importer } = useServices();
  const query = useLiveQuery(read);
  useEffect(() => importer.imports.subscribe(query.reload), [importer, query.reload]);
  return query;
}
