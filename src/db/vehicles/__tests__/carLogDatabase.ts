import { buildVehicle } from '../../../../test/builders/vehicles';
import { createTestExecutor } from '../../../../test/database';
import { openDatabase } from '../../database';
import { insertRows } from '../../insertRows';
import * as tables from '../../schema/vehicles';

/** Returns a database with the vehicles `golf` and `van` and `records`, and a spy on its executor. */
export async function createCarLog({ trips = [], refuels = [], costs = [] } = {}) {
  const executeSql = jest.fn(await createTestExecutor());
  const database = await openDatabase(executeSql);
  const vehicles = [buildVehicle(), buildVehicle({ id: 'van', name: 'Van' })];
  for (const [name, rows] of Object.entries({ vehicles, trips, refuels, costs })) {
    await insertRows(database.orm, tables[name], rows);
  }
  executeSql.mockClear();
  return { ...database, executeSql };
}
