import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { useTheme } from '../../theme';
import type { MapViewComponent, MapViewProps } from '../maps';

function DeviceMapView({ region, markers }: MapViewProps): ReactNode {
  const colorScheme = useTheme().isDark ? 'dark' : 'light';
  return (
    <MapView
      // Android reads userInterfaceStyle only when the view is created.
      key={colorScheme}
      userInterfaceStyle={colorScheme}
      // Unlike animateToRegion, this prop is safe before Android has laid the map out.
      region={region}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      {markers.map((marker) => (
        <Marker
          key={marker.key}
          coordinate={marker.coordinates}
          pinColor={marker.color}
          title={marker.title}
          description={marker.description}
          onCalloutPress={marker.onCalloutPress}
        />
      ))}
    </MapView>
  );
}

/** Returns null in an Android build without a Google Maps key, where mounting a map crashes. */
export function getDeviceMapView(): MapViewComponent | null {
  const hasAndroidMapsKey = Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
  return Platform.OS === 'android' && !hasAndroidMapsKey ? null : DeviceMapView;
}
