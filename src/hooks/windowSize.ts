import { useWindowDimensions } from 'react-native';

const LOW_WINDOW_HEIGHT = 500;

/** Whether the window is as low as a phone's in landscape. */
export function useIsLowWindow(): boolean {
  return useWindowDimensions().height < LOW_WINDOW_HEIGHT;
}
