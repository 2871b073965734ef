import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';

import type { PixelSize } from '../../domain/photoRules';
import { Icon } from '../Icon';

export interface PhotoLook {
  size: PixelSize;
  /** Decodes every pixel, not just enough for `size`. */
  zoomable?: boolean;
  /** Shown when the file is missing or cannot be decoded. */
  placeholder?: ReactNode;
}

export function PhotoImage({
  uri,
  size,
  zoomable,
  placeholder,
}: PhotoLook & { uri: string | null }): ReactNode {
  const [brokenUri, setBrokenUri] = useState<string | null>(null);
  if (uri === null || uri === brokenUri)
    return placeholder ?? <Icon name="missingPhoto" color="secondary" />;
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
