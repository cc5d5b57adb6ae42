// SCAFFOLD
import type { Geocoder } from '../maps';

export function createDeviceGeocoder(): Geocoder {
  throw new Error('SCAFFOLD');
}
