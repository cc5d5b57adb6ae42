import type { ComponentType } from 'react';
import type { Coordinates, MapRegion } from '../lib/map/coordinates';
import type { PermissionService } from './system';

/** On a platform that geocodes without location permission, the permission is always granted. */
export type Geocoder = PermissionService & {
  /** Resolves to null if `address` has no match. Rejects while offline or rate-limited. */
  geocodeAddress: (address: string) => Promise<Coordinates | null>;
};

/** A pin. Pressing it shows a callout with `title` and `description`. */
export type MapMarker = {
  key: string;
  coordinates: Coordinates;
  color: string;
  title: string;
  description: string;
  onCalloutPress: () => void;
};

export type MapViewProps = {
  /** The viewport moves when these values change. The user can pan and zoom in between. */
  region: MapRegion;
  markers: readonly MapMarker[];
};

/** Fills its parent. */
export type MapViewComponent = ComponentType<MapViewProps>;
