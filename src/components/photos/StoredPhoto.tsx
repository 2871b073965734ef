import { useEffect, useState, type ReactNode } from 'react';

import { PhotoImage, type PhotoLook } from './PhotoImage';
import { reportError } from '../../domain/errors';
import { useServices } from '../../hooks/useServices';

/** Looks its file up only once it is drawn, so a long list of photos costs no more than a short one. */
export function StoredPhoto({ file, ...look }: PhotoLook & { file: string }): ReactNode {
  const { photos } = useServices();
  const [found, setFound] = useState<{ file: string; uri: string | null }>();
  useEffect(() => {
    void photos
      .locate(file)
      .catch(reportError)
      .then((uri) => setFound({ file, uri: uri ?? null }));
  }, [photos, file]);
  return found?.file === file && <PhotoImage uri={found.uri} {...look} />;
}
