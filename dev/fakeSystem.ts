import type { Region } from '../src/lib/locale/region';
import type {
  AppLifecycle,
  HapticFeedback,
  Haptics,
  Links,
  Orientation,
} from '../src/services/system';
import { createEmitter } from './emitter';

export const FAKE_REGION: Region = {
  languageTag: 'en-GB',
  regionCode: 'GB',
  currencyCode: 'EUR',
  decimalSeparator: '.',
  groupingSeparator: ',',
  measurementSystem: 'metric',
  uses24HourClock: true,
};

type FakeLinks = Links & {
  /** Maps searches are recorded as `maps:LOCATION`, and the system settings as `app-settings:`. */
  openedUrls: string[];
  subscribeToOpenedUrls: Links['subscribeToUrls'];
  /** Simulates a deep link from another app. */
  receiveUrl: (url: string) => void;
};

export function createFakeLinks(launchUrl: string | null): FakeLinks {
  const urlEmitter = createEmitter<string>();
  const openedUrls: string[] = [];
  const openedUrlEmitter = createEmitter<string>();

  async function openUrl(url: string): Promise<void> {
    openedUrls.push(url);
    openedUrlEmitter.emit(url);
  }

  return {
    subscribeToOpenedUrls: openedUrlEmitter.subscribe,
    openedUrls,
    openUrl,
    openMaps: (location) => openUrl(`maps:${location}`),
    openSystemSettings: () => openUrl('app-settings:'),
    getLaunchUrl: async () => launchUrl,
    subscribeToUrls: urlEmitter.subscribe,
    receiveUrl: urlEmitter.emit,
  };
}

type FakeLifecycle = AppLifecycle & {
  reloadCount: number;
  setForeground: (isForeground: boolean) => void;
  pressBackButton: () => void;
};

export function createFakeLifecycle(): FakeLifecycle {
  const foregroundEmitter = createEmitter<boolean>();
  const backButtonEmitter = createEmitter<void>();
  const lifecycle: FakeLifecycle = {
    reloadCount: 0,
    subscribeToForeground: foregroundEmitter.subscribe,
    setForeground: foregroundEmitter.emit,
    interceptBackButton: backButtonEmitter.subscribe,
    pressBackButton: backButtonEmitter.emit,
    hideSplashScreen: () => undefined,
    reloadApp: () => {
      lifecycle.reloadCount += 1;
    },
  };
  return lifecycle;
}

export function createFakeHaptics(): Haptics & { playedFeedback: HapticFeedback[] } {
  const playedFeedback: HapticFeedback[] = [];
  return { playedFeedback, playFeedback: (feedback) => void playedFeedback.push(feedback) };
}

export function createFakeOrientation(): Orientation & { isRotationEnabled: boolean } {
  const orientation = {
    isRotationEnabled: true,
    setRotationEnabled: (isEnabled: boolean) => {
      orientation.isRotationEnabled = isEnabled;
    },
  };
  return orientation;
}
