import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../src/components/Icon';
import { ListRow } from '../src/components/ListRow';
import { Touchable } from '../src/components/Touchable';
import { type Coordinates, type MapRegion, wrapLongitude } from '../src/lib/map/coordinates';
import type { MapViewProps } from '../src/services/maps';
import { createThemedStyles, radius, sizes, spacing } from '../src/theme';

type Position = { left: `${number}%`; top: `${number}%` };

function projectCoordinates({ latitude, longitude }: Coordinates, region: MapRegion): Position {
  return {
    left: `${50 + (100 * wrapLongitude(longitude - region.longitude)) / region.longitudeDelta}%`,
    top: `${50 - (100 * (latitude - region.latitude)) / region.latitudeDelta}%`,
  };
}

/** Draws the markers at their relative positions on a plain background. */
export function FakeMapView({ region, markers }: MapViewProps): ReactNode {
  const styles = useStyles();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const selectedMarker = markers.find(({ key }) => key === selectedKey);

  return (
    <View testID="map" style={styles.map}>
      <Pressable
        accessible={false}
        onPress={() => setSelectedKey(null)}
        style={StyleSheet.absoluteFill}
      />
      {markers.map(({ key, title, coordinates, color }) => (
        <Touchable
          key={key}
          aria-label={`Pin: ${title}`}
          onPress={() => setSelectedKey(key)}
          style={[styles.marker, projectCoordinates(coordinates, region)]}
        >
          <Icon name="location" size={key === selectedKey ? 42 : 32} customColor={color} />
        </Touchable>
      ))}
      {selectedMarker && (
        <View
          style={[
            styles.callout,
            selectedMarker.coordinates.latitude < region.latitude ? styles.top : styles.bottom,
          ]}
        >
          <ListRow
            aria-label={`Callout: ${selectedMarker.title}`}
            title={selectedMarker.title}
            subtitle={selectedMarker.description}
            trailing={<Icon name="chevron-forward" size={18} color="secondary" />}
            onPress={selectedMarker.onCalloutPress}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { flex: 1, backgroundColor: colors.raised },
  marker: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -sizes.touchTarget / 2,
    marginTop: -sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  callout: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  top: { top: spacing.sm },
  bottom: { bottom: spacing.sm },
}));
