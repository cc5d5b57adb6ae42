import { insertCalls } from '../src/db/calls';
import { openDatabase } from '../src/db/database';
import { insertRows } from '../src/db/insertRows';
import { costs, refuels, trips, vehicles } from '../src/db/schema/vehicles';
import { insertTodos } from '../src/db/todos';
import type { SqlExecutor } from '../src/services/system';
import { getCachedEntitlements } from './fakeBilling';
import type { FakeContext } from './scenario';

const SEEDED_KEY = 'fake.isSeeded';

/** Writes the scenario's records and settings once, so that later changes survive a restart. */
export async function seedStorage(
  { scenario, storage }: FakeContext,
  executeSql: SqlExecutor,
): Promise<void> {
  if (await storage.getItem(SEEDED_KEY)) return;

  const database = await openDatabase(executeSql);
  await database.runTransaction(async (transaction) => {
    await insertTodos(transaction, scenario.todos ?? []);
    await insertCalls(transaction, scenario.calls ?? []);
    await insertRows(transaction, vehicles, scenario.vehicles ?? []);
    await insertRows(transaction, trips, scenario.trips ?? []);
    await insertRows(transaction, refuels, scenario.refuels ?? []);
    await insertRows(transaction, costs, scenario.costs ?? []);
  });

  const valuesByKey = {
    settings: scenario.settings ?? {},
    calendarPreferences: { hiddenCalendarIds: scenario.hiddenCalendarIds },
    entitlements: getCachedEntitlements(scenario),
    [SEEDED_KEY]: true,
  };
  for (const [key, value] of Object.entries(valuesByKey)) {
    await storage.setItem(key, JSON.stringify(value));
  }
}
