import { buildTrip } from '../../../../test/builders/vehicles';
import { createGapTrip, createReturnTrip, findTripGaps } from '../trips';

function listGapDistances(...readings: [number, number][]) {
  const trips = readings.map(([odoStart, odoEnd]) => buildTrip({ odoStart, odoEnd }));
  return findTripGaps(trips).map((gap) => gap.distanceKm);
}

describe('findTripGaps', () => {
  it('finds the distance between the end of a trip and the start of the next', () => {
    expect(listGapDistances([100, 120], [120, 150], [180, 200])).toEqual([30]);
  });

  it('accepts trips in any order', () => {
    expect(listGapDistances([180, 200], [100, 120], [120, 150])).toEqual([30]);
  });

  it('ignores a rounding difference', () => {
    expect(listGapDistances([100, 119.6], [120, 150])).toEqual([]);
  });

  it('ignores a distance that an overlapping trip covers', () => {
    expect(listGapDistances([100, 200], [110, 120], [200, 210])).toEqual([]);
  });
});

it('fills a gap with a trip between its neighbours', () => {
  const [gap] = findTripGaps([
    buildTrip({ date: '2026-06-01T09:00', toPlace: 'Studio', odoStart: 100, odoEnd: 120 }),
    buildTrip({ date: '2026-06-01T17:00', fromPlace: 'Mill Lane', odoStart: 150, odoEnd: 160 }),
  ]);

  expect(createGapTrip(gap)).toEqual({
    vehicleId: 'golf',
    date: new Date('2026-06-01T13:00').getTime(),
    fromPlace: 'Studio',
    toPlace: 'Mill Lane',
    odoStart: 120,
    odoEnd: 150,
  });
});

describe('createReturnTrip', () => {
  const trip = buildTrip({ date: '2026-06-10T09:00', odoEnd: 10_020, purpose: 'business' });

  it('starts where the trip ended', () => {
    expect(createReturnTrip(trip, trip.date)).toMatchObject({
      fromPlace: trip.toPlace,
      toPlace: trip.fromPlace,
      odoStart: 10_020,
      purpose: 'business',
    });
  });

  it.each([
    ['2026-06-10T17:00', '2026-06-10T17:00'],
    ['2026-06-10T08:00', '2026-06-10T10:00'],
    ['2026-06-12T17:00', '2026-06-10T10:00'],
  ])('at %s dates the return of a 09:00 trip %s', (now, expected) => {
    expect(createReturnTrip(trip, new Date(now).getTime()).date).toBe(new Date(expected).getTime());
  });
});
