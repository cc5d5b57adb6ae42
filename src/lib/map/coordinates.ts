/** In degrees. */
export type Coordinates = { latitude: number; longitude: number };

/** A map viewport: its centre and its span in degrees. */
export type MapRegion = Coordinates & { latitudeDelta: number; longitudeDelta: number };

const MAX_LATITUDE = 90;
const MAX_LONGITUDE = 180;
const DEGREES_PER_TURN = 360;
/** Google Maps reads a span of 360° as one of 0°. */
const MAX_LONGITUDE_DELTA = 359;
/** About 1 km, the viewport of a single pin. */
const MIN_DELTA = 0.01;
/** Leaves room for a marker, which is drawn above its coordinates. */
const PADDING_FACTOR = 1.8;

export function areCoordinatesValid({ latitude, longitude }: Coordinates): boolean {
  return Math.abs(latitude) <= MAX_LATITUDE && Math.abs(longitude) <= MAX_LONGITUDE;
}

/** Returns the equivalent of `longitude` from -180 to 180. */
export function wrapLongitude(longitude: number): number {
  return longitude - Math.round(longitude / DEGREES_PER_TURN) * DEGREES_PER_TURN;
}

function getExtent(values: readonly number[]): { center: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, span: max - min };
}

function padSpan(span: number, maxDelta: number): number {
  return Math.max(MIN_DELTA, Math.min(span * PADDING_FACTOR, maxDelta));
}

/** Returns a viewport that contains all `points`, of which there must be at least one. */
export function fitRegion(points: readonly Coordinates[]): MapRegion {
  const latitudeExtent = getExtent(points.map(({ latitude }) => latitude));
  const directExtent = getExtent(points.map(({ longitude }) => longitude));
  const antimeridianExtent = getExtent(
    points.map(({ longitude }) => (longitude < 0 ? longitude + DEGREES_PER_TURN : longitude)),
  );
  const longitudeExtent =
    antimeridianExtent.span < directExtent.span ? antimeridianExtent : directExtent;
  const maxLatitudeDelta = 2 * (MAX_LATITUDE - Math.abs(latitudeExtent.center));
  return {
    latitude: latitudeExtent.center,
    longitude: wrapLongitude(longitudeExtent.center),
    latitudeDelta: padSpan(latitudeExtent.span, maxLatitudeDelta),
    longitudeDelta: padSpan(longitudeExtent.span, MAX_LONGITUDE_DELTA),
  };
}
