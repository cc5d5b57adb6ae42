import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import type { Links } from '../system';

async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

export const deviceLinks: Links = {
  openUrl,
  openMaps: (location) => {
    const searchUrl = Platform.OS === 'ios' ? 'https://maps.apple.com/?q=' : 'geo:0,0?q=';
    return openUrl(searchUrl + encodeURIComponent(location));
  },
  openSystemSettings: () => Linking.openSettings(),
  getLaunchUrl: () => Linking.getInitialURL(),
  subscribeToUrls: (listener) => {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
