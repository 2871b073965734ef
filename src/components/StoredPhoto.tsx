import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';

import type { PixelSize } from '../domain/photoRules';

interface Props {
  uri: string | null;
  size: PixelSize;
  /** Decodes every pixel, not just enough for `size`. */
  zoomable?: boolean;
  /** Shown when the file is missing or cannot be decoded. */
  placeholder: ReactNode;
}

export function StoredPhoto({ uri, size, zoomable, placeholder }: Props): ReactElement {
  const [brokenUri, setBrokenUri] = useState<string | null>(null);
  if (uri === null || uri === brokenUri) return <>{placeholder}</>;
  // The default disk cache would keep a copy of a deleted photo.
  return (
    <Image
      source={{ uri }}
      style={size}
      cachePolicy="memory"
      allowDownscaling={!zoomable}
      accessibilityLabel="Field photo"
      onError={() => setBrokenUri(uri)}
    />
  );
}
