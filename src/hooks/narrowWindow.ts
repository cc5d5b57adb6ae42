import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 375;

/** Whether a line holds as little text as on a small phone, because of the width or the text scale. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WINDOW_WIDTH;
}
