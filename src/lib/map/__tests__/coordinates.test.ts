import fc from 'fast-check';
import { assertProperty } from '../../../../test/property';
import { fitRegion, wrapLongitude } from '../coordinates';

const pointsArbitrary = fc.array(
  fc.record({
    latitude: fc.integer({ min: -89, max: 89 }),
    longitude: fc.integer({ min: -180, max: 180 }),
  }),
  { minLength: 1 },
);

describe('fitRegion', () => {
  it('centres a small region on a single point', () => {
    expect(fitRegion([{ latitude: 51.5, longitude: -0.12 }])).toEqual({
      latitude: 51.5,
      longitude: -0.12,
      latitudeDelta: 0.01,
      longitudeDelta: 0.01,
    });
  });

  it('spans the antimeridian if that is shorter', () => {
    const region = fitRegion([
      { latitude: -37, longitude: 175 },
      { latitude: -14, longitude: -165 },
    ]);

    expect(region).toMatchObject({ longitude: -175, longitudeDelta: 36 });
  });

  it('contains every point', () => {
    assertProperty(
      fc.property(pointsArbitrary, (points) => {
        const region = fitRegion(points);

        return points.every(
          ({ latitude, longitude }) =>
            Math.abs(latitude - region.latitude) <= region.latitudeDelta / 2 &&
            Math.abs(wrapLongitude(longitude - region.longitude)) <= region.longitudeDelta / 2,
        );
      }),
    );
  });

  it('never extends past a pole or around the globe', () => {
    assertProperty(
      fc.property(pointsArbitrary, (points) => {
        const { latitude, latitudeDelta, longitudeDelta } = fitRegion(points);

        return Math.abs(latitude) + latitudeDelta / 2 <= 90 && longitudeDelta < 360;
      }),
    );
  });
});
