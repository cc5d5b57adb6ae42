import type { Coordinates } from '../src/lib/map/coordinates';
import { normalizeText } from '../src/lib/text';
import type { Geocoder, MapViewComponent } from '../src/services/maps';
import { FakeMapView } from './FakeMapView';
import { createFakePermission, type FakePermission } from './fakePermission';
import { createRandom } from './sampleData/random';
import type { FakeContext } from './scenario';

export type MapScenario = {
  /** Locations for which the geocoder has no match. */
  unknownLocations?: string[];
  /** Makes `geocodeAddress` reject or never settle. */
  geocodingMode?: 'offline' | 'pending';
  /** Simulates an Android build without a Google Maps key. */
  isMapKeyMissing?: boolean;
};

const MICRODEGREES_PER_DEGREE = 1_000_000;

/** Returns a point in London that depends only on `address`. */
function deriveCoordinates(address: string): Coordinates {
  const hash = [...normalizeText(address)].reduce(
    (value, character) => Math.imul(value, 31) + character.charCodeAt(0),
    0,
  );
  const random = createRandom(hash);
  return {
    latitude: random.nextInteger(51_450_000, 51_570_000) / MICRODEGREES_PER_DEGREE,
    longitude: random.nextInteger(-250_000, -10_000) / MICRODEGREES_PER_DEGREE,
  };
}

/** Requires location permission, as Android's geocoder does. */
export function createFakeGeocoder({ scenario }: FakeContext): Geocoder & FakePermission {
  const permission = createFakePermission('location', scenario);
  return {
    ...permission,
    geocodeAddress: async (address) => {
      permission.assertGranted();
      if (scenario.geocodingMode === 'offline') throw new Error('geocodingMode is "offline"');
      if (scenario.geocodingMode === 'pending') await new Promise(() => undefined);
      return scenario.unknownLocations?.includes(address) ? null : deriveCoordinates(address);
    },
  };
}

export function getFakeMapView({ scenario }: FakeContext): MapViewComponent | null {
  return scenario.isMapKeyMissing ? null : FakeMapView;
}
