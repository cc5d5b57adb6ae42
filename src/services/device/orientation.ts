import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import type { Orientation } from '../system';

export const deviceOrientation: Orientation = {
  setRotationEnabled: (isEnabled) => {
    // OrientationLock.ALL throws on iPhones with a notch and ignores Android's rotation lock.
    lockAsync(isEnabled ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP).catch(
      console.warn,
    );
  },
};
