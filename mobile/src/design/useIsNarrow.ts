import { useWindowDimensions } from 'react-native';

/** Returns whether the window, divided by the text scale, is narrower than `minimumWidth`. */
export function useIsNarrow(minimumWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minimumWidth;
}
