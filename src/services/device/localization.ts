import { getCalendars, getLocales } from 'expo-localization';
import type { Region } from '../../lib/locale/region';
import type { Clock } from '../system';

export const deviceClock: Clock = {
  getNow: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};

export function getDeviceRegion(): Region {
  const [locale] = getLocales();
  return {
    languageTag: locale.languageTag,
    regionCode: locale.regionCode,
    currencyCode: locale.currencyCode,
    decimalSeparator: locale.decimalSeparator ?? '.',
    groupingSeparator: locale.digitGroupingSeparator ?? ',',
    measurementSystem: locale.measurementSystem ?? 'metric',
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
  };
}
