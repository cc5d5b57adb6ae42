import { buildCall } from '../../../../test/builders/calls';
import { buildCost, buildRefuel, buildTrip } from '../../../../test/builders/vehicles';
import { setTimeZone, TIME_ZONES } from '../../../../test/timeZone';
import { calculateLogTotals, listLogEntries } from '../logEntries';

function buildRecords(overrides) {
  return { calls: [], trips: [], refuels: [], costs: [], ...overrides };
}

it('lists the records of all kinds in order of time', () => {
  const records = buildRecords({
    calls: [buildCall({ at: '2026-06-10T12:00' })],
    trips: [buildTrip({ date: '2026-06-10T09:00' })],
    refuels: [buildRefuel({ date: '2026-06-10T17:00' })],
    costs: [buildCost({ date: '2026-06-10T08:00' })],
  });

  const kinds = listLogEntries(records, '2026-06-10').map(({ kind }) => kind);

  expect(kinds).toEqual(['cost', 'trip', 'call', 'refuel']);
});

it('sums the trips of all vehicles', () => {
  const trips = [
    buildTrip({ date: '2026-06-10T09:00', odoStart: 100, odoEnd: 112.5 }),
    buildTrip({ date: '2026-06-10T15:00', odoStart: 900, odoEnd: 930, vehicleId: 'van' }),
  ];

  expect(calculateLogTotals(buildRecords({ trips }), '2026-06-10').distanceKm).toBe(42.5);
});

describe.each(TIME_ZONES)('the bounds of a day in %s', (timeZone) => {
  const TIMES = ['2026-06-09T23:59', '2026-06-10T00:00', '2026-06-10T23:59', '2026-06-11T00:00'];

  beforeEach(() => setTimeZone(timeZone));

  it('lists from local midnight to local midnight', () => {
    const calls = TIMES.map((at) => buildCall({ at }));

    expect(listLogEntries(buildRecords({ calls }), '2026-06-10')).toMatchObject(calls.slice(1, 3));
  });

  it('totals from local midnight to local midnight', () => {
    const calls = TIMES.map((at) => buildCall({ at }));
    const trips = TIMES.map((date) => buildTrip({ date, odoStart: 0, odoEnd: 10 }));

    expect(calculateLogTotals({ calls, trips }, '2026-06-10')).toEqual({
      callCount: 2,
      distanceKm: 20,
    });
  });
});
