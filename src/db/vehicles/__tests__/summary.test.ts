import fc from 'fast-check';
import { buildCost, buildRefuel, buildTrip } from '../../../../test/builders/vehicles';
import { assertProperty } from '../../../../test/property';
import { COST_CATEGORIES, TRIP_PURPOSES } from '../../../lib/vehicles/types';
import { getPeriodSummary } from '../summary';
import { createCarLog } from './carLogDatabase';

const JUNE = { start: '2026-06-01', end: '2026-07-01' };
const IN_MAY = '2026-05-20T09:00';

async function summarizeJune(records) {
  const { orm } = await createCarLog(records);
  return getPeriodSummary(orm, { vehicleId: 'golf', range: JUNE });
}

it('measures the distance from the last reading before the period', async () => {
  const summary = await summarizeJune({
    refuels: [buildRefuel({ date: IN_MAY, odometer: 9800 })],
    trips: [buildTrip({ odoStart: 10_000, odoEnd: 10_100 })],
  });

  expect(summary.distanceKm).toBe(300);
});

it('measures the distance from the lowest reading if none precedes the period', async () => {
  const summary = await summarizeJune({
    trips: [buildTrip({ odoStart: 10_000, odoEnd: 10_100 })],
    refuels: [buildRefuel({ odometer: 10_400 })],
  });

  expect(summary.distanceKm).toBe(400);
});

it('ignores the readings that need review, in and before the period', async () => {
  const summary = await summarizeJune({
    refuels: [
      buildRefuel({ date: IN_MAY, odometer: 0, needsReview: true }),
      buildRefuel({ odometer: 10_000 }),
      buildRefuel({ odometer: 105_000, needsReview: true }),
      buildRefuel({ odometer: 11_000 }),
    ],
  });

  expect(summary.distanceKm).toBe(1000);
});

it('has no distance and no cost per km in a period without readings', async () => {
  const summary = await summarizeJune({
    trips: [buildTrip({ date: IN_MAY })],
    costs: [buildCost()],
  });

  expect(summary).toMatchObject({ distanceKm: 0, costPerKm: null });
});

it('splits the trip distance by purpose', async () => {
  const trips = [
    buildTrip({ odoStart: 100, odoEnd: 130, purpose: 'business' }),
    buildTrip({ odoStart: 130, odoEnd: 140, purpose: 'private' }),
    buildTrip({ odoStart: 200, odoEnd: 230, purpose: 'business' }),
  ];

  expect((await summarizeJune({ trips })).tripDistancesKm).toEqual({ business: 60, private: 10 });
});

it('adds the refuels and the cost items of the vehicle in the period', async () => {
  const summary = await summarizeJune({
    refuels: [buildRefuel({ totalPrice: 60 }), buildRefuel({ date: IN_MAY })],
    costs: [buildCost({ amount: 100 }), buildCost({ vehicleId: 'van' })],
  });

  expect(summary.totalCost).toBe(160);
});

it('does not depend on the entry order', async () => {
  const entryArbitrary = fc.record({
    date: fc.constantFrom(IN_MAY, '2026-06-01T00:00', '2026-06-15T09:00', '2026-07-01T00:00'),
    reading: fc.nat(3),
    amount: fc.nat(500),
    purpose: fc.constantFrom(...TRIP_PURPOSES),
    category: fc.constantFrom(...COST_CATEGORIES),
  });
  const summarizeEntries = (entries) =>
    summarizeJune({
      trips: entries.map(({ date, reading, amount, purpose }) =>
        buildTrip({ date, purpose, odoStart: reading, odoEnd: reading + amount }),
      ),
      refuels: entries.map(({ date, reading, amount }) =>
        buildRefuel({ date, odometer: reading, totalPrice: amount }),
      ),
      costs: entries.map(({ date, amount, category }) => buildCost({ date, amount, category })),
    });

  await assertProperty(
    fc.asyncProperty(fc.array(entryArbitrary, { minLength: 12 }), async (entries) => {
      const reversedEntries = [...entries].reverse();

      expect(await summarizeEntries(reversedEntries)).toEqual(await summarizeEntries(entries));
    }),
    25,
  );
});
