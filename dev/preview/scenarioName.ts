import { Platform } from 'react-native';

const STORAGE_KEY = 'scenarioName';

/** Reads `?scenario=NAME`. The browser tab remembers it, because navigation rewrites the URL. */
export function getScenarioName(): string {
  if (Platform.OS !== 'web') return 'default';
  const requestedName = new URLSearchParams(location.search).get('scenario');
  if (requestedName) sessionStorage.setItem(STORAGE_KEY, requestedName);
  return sessionStorage.getItem(STORAGE_KEY) ?? 'default';
}
