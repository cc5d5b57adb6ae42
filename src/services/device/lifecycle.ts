import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, BackHandler, Platform } from 'react-native';
import type { AppLifecycle } from '../system';

/** Keeps the splash screen visible until `hideSplashScreen` is called. */
export function createDeviceLifecycle(): AppLifecycle {
  SplashScreen.preventAutoHideAsync().catch(console.warn);

  return {
    subscribeToForeground: (listener) => {
      // iOS reports both `inactive` and `background` for one departure.
      let wasForeground = AppState.currentState === 'active';
      const subscription = AppState.addEventListener('change', (state) => {
        const isForeground = state === 'active';
        if (isForeground === wasForeground) return;
        wasForeground = isForeground;
        listener(isForeground);
      });
      return () => subscription.remove();
    },
    interceptBackButton: (listener) => {
      if (Platform.OS !== 'android') return () => undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
    hideSplashScreen: () => SplashScreen.hide(),
    reloadApp: () => {
      reloadAppAsync().catch(console.warn);
    },
  };
}
