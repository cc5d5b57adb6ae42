import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { Coordinates } from '../../lib/map/coordinates';
import type { Geocoder } from '../maps';
import type { PermissionService } from '../system';
import { toPermissionStatus } from './permissions';

/** iOS geocodes without location permission. */
const iosPermission: PermissionService = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
};

const androidPermission: PermissionService = {
  getPermission: async () => toPermissionStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toPermissionStatus(await Location.requestForegroundPermissionsAsync()),
};

async function geocodeAddress(address: string): Promise<Coordinates | null> {
  const results = await Location.geocodeAsync(address);
  // iOS returns null coordinates for a placemark that has no location.
  const result = results.find(({ latitude }) => Number.isFinite(latitude));
  return result ? { latitude: result.latitude, longitude: result.longitude } : null;
}

export function createDeviceGeocoder(): Geocoder {
  return { ...(Platform.OS === 'android' ? androidPermission : iosPermission), geocodeAddress };
}
