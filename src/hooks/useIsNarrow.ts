import { useWindowDimensions } from 'react-native';

/** True on a small phone, and on any phone with large text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 380;
}
