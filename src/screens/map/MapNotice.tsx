import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import type { Geocoding } from '../../hooks/geocoding';
import { useLinks } from '../../hooks/links';
import { useServices } from '../../services/services';

type Props = { geocoding: Geocoding; hasUnplacedEvents: boolean };

/** Says why the map or some of its pins are missing. */
export function MapNotice({ geocoding, hasUnplacedEvents }: Props): ReactNode {
  const { MapView } = useServices();
  const { openSystemSettings } = useLinks();
  const { permission, hasError, retryFailedQueries } = geocoding;

  if (!MapView) {
    return (
      <Notice
        icon="map-outline"
        message="This copy of Sennight isn’t set up for Google Maps, so your places are shown as a list."
      />
    );
  }
  if (!hasUnplacedEvents) return null;
  if (permission.query.data === 'undetermined') {
    return (
      <Notice
        icon="location-outline"
        message="Your phone needs location access to look up addresses. Sennight never reads where you are."
        action={{
          label: 'Continue',
          onPress: () => void permission.requestPermission().catch(openSystemSettings),
        }}
      />
    );
  }
  if (permission.query.data === 'denied') {
    return (
      <Notice
        icon="location-outline"
        message="Location access is off, so addresses can’t be looked up."
        action={{ label: 'Open Settings', onPress: openSystemSettings }}
      />
    );
  }
  if (!hasError) return null;
  return (
    <Notice
      icon="cloud-offline-outline"
      color="warning"
      message="Some places couldn’t be looked up. Check your connection."
      action={{ label: 'Try again', onPress: retryFailedQueries }}
    />
  );
}
