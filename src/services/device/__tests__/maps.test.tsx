import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { createDeviceGeocoder } from '../geocoder';
import { getDeviceMapView } from '../mapView';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('expo-location', () => ({
  geocodeAsync: jest.fn(),
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
  requestForegroundPermissionsAsync: async () => ({ status: 'denied', canAskAgain: true }),
}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

const STUDIO = { latitude: 51.5, longitude: -0.12 };

describe('device geocoder', () => {
  it('returns the coordinates of the first result', async () => {
    Location.geocodeAsync.mockResolvedValue([
      { ...STUDIO, altitude: 0, accuracy: 100 },
      { latitude: 1, longitude: 2 },
    ]);

    expect(await createDeviceGeocoder().geocodeAddress('Studio')).toEqual(STUDIO);
  });

  it.each([[[]], [[{ latitude: null, longitude: null }]]])(
    'returns null for the results %j',
    async (results) => {
      Location.geocodeAsync.mockResolvedValue(results);

      expect(await createDeviceGeocoder().geocodeAddress('Room 4')).toBeNull();
    },
  );

  it('rejects if the request fails', async () => {
    Location.geocodeAsync.mockRejectedValue(new Error('rate limit exceeded'));

    await expect(createDeviceGeocoder().geocodeAddress('Studio')).rejects.toThrow('rate limit');
  });

  it('checks location permission only on Android', async () => {
    const expectedStatus = Platform.select({ ios: 'granted', android: 'undetermined' });

    expect(await createDeviceGeocoder().getPermission()).toBe(expectedStatus);
  });

  it('requests location permission only on Android', async () => {
    const expectedStatus = Platform.select({ ios: 'granted', android: 'denied' });

    expect(await createDeviceGeocoder().requestPermission()).toBe(expectedStatus);
  });
});

describe('device map view', () => {
  it('needs a Google Maps key only on Android', () => {
    Constants.expoConfig.extra.hasAndroidMapsKey = false;

    expect(getDeviceMapView() === null).toBe(Platform.OS === 'android');
  });

  it('reports a press on the callout of a marker', () => {
    Constants.expoConfig.extra.hasAndroidMapsKey = true;
    const MapView = getDeviceMapView();
    const region = { ...STUDIO, latitudeDelta: 0.01, longitudeDelta: 0.01 };
    const marker = {
      key: 'studio',
      coordinates: STUDIO,
      color: '#4F9DF5',
      title: 'Review',
      description: 'Today',
      onCalloutPress: jest.fn(),
    };
    render(<MapView region={region} markers={[marker]} />);

    fireEvent(
      screen.UNSAFE_getByProps({ coordinate: STUDIO, pinColor: '#4F9DF5' }),
      'calloutPress',
    );

    expect(marker.onCalloutPress).toHaveBeenCalledTimes(1);
  });
});
