import type { ReactNode } from 'react';
import { useLinks } from '../../../hooks/links';
import { findLocationUrl } from '../../../lib/events/links';
import { DetailRow } from './DetailRow';

/** Opens the web address in `location`, or else searches for `location` in the maps app. */
export function LocationRow({ location }: { location: string }): ReactNode {
  const { openUrl, openMaps } = useLinks();
  const url = findLocationUrl(location);
  return (
    <DetailRow
      icon={url ? 'link-outline' : 'location-outline'}
      label="Location"
      text={location}
      onPress={() => (url ? openUrl(url) : openMaps(location))}
    />
  );
}
