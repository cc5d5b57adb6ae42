import { isUrl } from '../events/links';
import { areCoordinatesValid, type Coordinates } from './coordinates';

export type ParsedLocation =
  { type: 'coordinates'; coordinates: Coordinates } | { type: 'address'; address: string };

/** Both numbers need a fraction, because text such as "12, 14" is more often a pair of rooms. */
const DECIMAL_PAIR = /^([-+]?\d+\.\d+)\s*,\s*([-+]?\d+\.\d+)\s*(?:\(.*\))?$/;
const GEO_URI = /^geo:(-?\d+(?:\.\d+)?),\s*(-?\d+(?:\.\d+)?)[^?]*(\?.*)?$/i;

function parseCoordinates(match: RegExpExecArray | null): Coordinates | null {
  if (!match) return null;
  const coordinates = { latitude: Number(match[1]), longitude: Number(match[2]) };
  return areCoordinatesValid(coordinates) ? coordinates : null;
}

/** Returns null if `location` names no physical location: it is absent, blank or a URL. */
export function parseLocation(location: string | null): ParsedLocation | null {
  const text = location?.trim();
  if (!text) return null;

  const geoUriMatch = GEO_URI.exec(text);
  const coordinates = parseCoordinates(geoUriMatch ?? DECIMAL_PAIR.exec(text));
  // In Android's `geo:0,0?q=LOCATION` form, the query holds the location.
  if (geoUriMatch && coordinates?.latitude === 0 && coordinates.longitude === 0) {
    return parseLocation(new URLSearchParams(geoUriMatch[3]).get('q'));
  }
  if (coordinates) return { type: 'coordinates', coordinates };

  // A meeting link can contain a passcode, so no URL is sent to the geocoder.
  const words = text.split(/\s+/).filter((word) => !isUrl(word));
  return words.length > 0 ? { type: 'address', address: words.join(' ') } : null;
}
