import { useWindowDimensions } from 'react-native';

/** True on a small phone, and on any phone with large text. */
export function useIsNarrow(below = 380): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < below;
}
