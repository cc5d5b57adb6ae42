import {
  buildCost,
  buildRefuel,
  buildTrip,
  buildVehicle,
} from '../../../../test/builders/vehicles';
import { saveCost } from '../costs';
import { countRecords } from '../records';
import { saveRefuelInOrder } from '../refuels';
import { saveTrip } from '../trips';
import { deleteVehicle, listVehicles, listVehiclesByLastTrip, saveVehicle } from '../vehicles';
import { createCarLog } from './carLogDatabase';

const ONE_OF_EACH = { trip: 1, refuel: 1, cost: 1 };

function createFilledCarLog() {
  const owners = [{ vehicleId: 'golf' }, { vehicleId: 'van' }];
  return createCarLog({
    trips: owners.map(buildTrip),
    refuels: owners.map(buildRefuel),
    costs: owners.map(buildCost),
  });
}

describe('deleting a vehicle', () => {
  it('removes its trips, refuels and costs', async () => {
    const { orm } = await createFilledCarLog();

    await deleteVehicle(orm, 'golf');

    expect(await countRecords(orm, 'golf')).toEqual({ trip: 0, refuel: 0, cost: 0 });
  });

  it('keeps the records of other vehicles', async () => {
    const { orm } = await createFilledCarLog();

    await deleteVehicle(orm, 'golf');

    expect(await countRecords(orm, 'van')).toEqual(ONE_OF_EACH);
  });

  it.each(['begin', 'delete', 'commit'])('keeps every record if %s fails', async (keyword) => {
    const { orm, runTransaction, executeSql } = await createFilledCarLog();
    const execute = executeSql.getMockImplementation();
    executeSql.mockImplementation(async (statement, parameters) => {
      if (statement.startsWith(keyword)) throw new Error('Injected failure');
      return execute(statement, parameters);
    });

    const deletion = runTransaction((transaction) => deleteVehicle(transaction, 'golf'));

    await expect(deletion).rejects.toThrow();
    expect(await countRecords(orm, 'golf')).toEqual(ONE_OF_EACH);
  });

  it.each(['trips', 'refuels', 'costs', 'vehicles'])(
    'keeps every record if the cascade fails in %s',
    async (table) => {
      const { orm, runTransaction } = await createFilledCarLog();
      await orm.run(
        `CREATE TRIGGER failure AFTER DELETE ON ${table} BEGIN SELECT RAISE(FAIL, 'Injected'); END`,
      );

      const deletion = runTransaction((transaction) => deleteVehicle(transaction, 'golf'));

      await expect(deletion).rejects.toThrow();
      expect(await countRecords(orm, 'golf')).toEqual(ONE_OF_EACH);
    },
  );
});

it('keeps the records of a vehicle that is saved again', async () => {
  const { orm } = await createFilledCarLog();

  await saveVehicle(orm, buildVehicle({ archived: true }));

  expect(await countRecords(orm, 'golf')).toEqual(ONE_OF_EACH);
});

it('lists vehicles in the order of their creation', async () => {
  const { orm } = await createCarLog();

  await saveVehicle(orm, buildVehicle({ id: 'audi', name: 'Audi' }));

  expect((await listVehicles(orm)).map(({ id }) => id)).toEqual(['golf', 'van', 'audi']);
});

it('lists the vehicle with the latest trip first for a picker', async () => {
  const { orm } = await createCarLog({
    trips: [
      buildTrip({ vehicleId: 'golf', date: '2026-06-01T09:00' }),
      buildTrip({ vehicleId: 'van', date: '2026-06-02T09:00' }),
    ],
  });

  expect((await listVehiclesByLastTrip(orm)).map(({ id }) => id)).toEqual(['van', 'golf']);
});

it.each([
  ['an empty name', saveVehicle, buildVehicle({ name: '' })],
  ['a name of 61 characters', saveVehicle, buildVehicle({ name: 'x'.repeat(61) })],
  ['a negative initial odometer', saveVehicle, buildVehicle({ initialOdometer: -1 })],
  ['a trip that ends below its start', saveTrip, buildTrip({ odoStart: 5000, odoEnd: 4900 })],
  ['a trip of an unknown vehicle', saveTrip, buildTrip({ vehicleId: 'unknown' })],
  ['a refuel of 0 litres', saveRefuelInOrder, buildRefuel({ litres: 0 })],
  ['a negative price', saveRefuelInOrder, buildRefuel({ totalPrice: -1 })],
  ['a negative amount', saveCost, buildCost({ amount: -1 })],
  ['an unknown category', saveCost, buildCost({ category: 'wash' })],
])('rejects %s in the schema', async (_description, saveRow, row) => {
  const { orm } = await createCarLog();

  await expect(saveRow(orm, row)).rejects.toMatchObject({
    cause: { message: expect.stringContaining('constraint failed') },
  });
});
