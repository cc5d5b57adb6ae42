import { buildDailyRefuels, buildRefuel } from '../../../../test/builders/vehicles';
import { findRefuel, listRecentStations, saveRefuelInOrder } from '../refuels';
import { createCarLog } from './carLogDatabase';

const firstRefuel = buildRefuel({ date: '2026-05-01T09:00', odometer: 10_000 });
const lastRefuel = buildRefuel({ date: '2026-05-20T09:00', odometer: 11_000 });

async function saveAmongNeighbours(overrides) {
  const { orm } = await createCarLog({ refuels: [firstRefuel, lastRefuel] });
  const refuel = buildRefuel({ date: '2026-05-10T09:00', ...overrides });
  const conflict = await saveRefuelInOrder(orm, refuel);
  return { conflict, storedOdometer: (await findRefuel(orm, refuel.id))?.odometer };
}

it('saves a backdated refuel between its neighbours', async () => {
  const result = await saveAmongNeighbours({ odometer: 10_500 });

  expect(result).toEqual({ conflict: null, storedOdometer: 10_500 });
});

it.each([
  [9000, { code: 'notAbovePrevious', neighbour: firstRefuel }],
  [10_000, { code: 'notAbovePrevious', neighbour: firstRefuel }],
  [11_000, { code: 'notBelowNext', neighbour: lastRefuel }],
  [11_200, { code: 'notBelowNext', neighbour: lastRefuel }],
])('refuses a reading of %d between 10,000 and 11,000', async (odometer, conflict) => {
  expect(await saveAmongNeighbours({ odometer })).toEqual({ conflict, storedOdometer: undefined });
});

it('does not compare an edited refuel with its stored version', async () => {
  const edit = { id: lastRefuel.id, date: '2026-05-21T09:00', odometer: 10_500 };

  expect(await saveAmongNeighbours(edit)).toEqual({ conflict: null, storedOdometer: 10_500 });
});

it('does not compare the refuels of different vehicles', async () => {
  const { conflict } = await saveAmongNeighbours({ vehicleId: 'van', odometer: 5 });

  expect(conflict).toBeNull();
});

it('treats a refuel at the same instant as preceding a new one', async () => {
  const { conflict } = await saveAmongNeighbours({ date: lastRefuel.date, odometer: 10_900 });

  expect(conflict).toEqual({ code: 'notAbovePrevious', neighbour: lastRefuel });
});

it('keeps the position of a stored refuel among those at the same instant', async () => {
  const sameInstantRefuel = buildRefuel({ date: firstRefuel.date, odometer: 10_600 });
  const { orm } = await createCarLog({ refuels: [sameInstantRefuel, firstRefuel] });

  expect(await saveRefuelInOrder(orm, { ...firstRefuel, litres: 30 })).toBeNull();
});

it('lists each station once, the most recent first', async () => {
  const stations = ['Harbour', 'Ring Road', null, 'Harbour'];
  const refuels = buildDailyRefuels(...stations.map((station) => ({ station })));
  const { orm } = await createCarLog({ refuels });

  expect(await listRecentStations(orm, 'golf')).toEqual(['Harbour', 'Ring Road']);
});
