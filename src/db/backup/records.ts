import type { BackupRecords, RecordCounts } from '../../lib/backup/records';
import type { TodoSource } from '../../services/todos';
import { insertCalls, listAllCalls } from '../calls';
import type { Orm } from '../database';
import { insertRows } from '../insertRows';
import { calls } from '../schema/calls';
import { todos } from '../schema/todos';
import { costs, refuels, trips, vehicles } from '../schema/vehicles';
import { insertTodos, listTodos } from '../todos';
import { listVehicles } from '../vehicles/vehicles';

export async function countAllRecords(orm: Orm): Promise<RecordCounts> {
  return {
    todos: await orm.$count(todos),
    calls: await orm.$count(calls),
    vehicles: await orm.$count(vehicles),
    trips: await orm.$count(trips),
    refuels: await orm.$count(refuels),
    costs: await orm.$count(costs),
  };
}

/** Reads several tables, so call it in a transaction. */
export async function readAllRecords(
  orm: Orm,
  todoSourceKind: TodoSource['kind'],
): Promise<BackupRecords> {
  return {
    todos: todoSourceKind === 'database' ? await listTodos(orm) : null,
    calls: await listAllCalls(orm),
    vehicles: await listVehicles(orm),
    trips: await orm.select().from(trips),
    refuels: await orm.select().from(refuels),
    costs: await orm.select().from(costs),
  };
}

/** Keeps the stored to-dos if `records.todos` is null. Call it in a transaction. */
export async function replaceAllRecords(orm: Orm, records: BackupRecords): Promise<void> {
  if (records.todos) {
    await orm.delete(todos);
    await insertTodos(orm, records.todos);
  }
  for (const table of [calls, trips, refuels, costs, vehicles]) await orm.delete(table);
  await insertCalls(orm, records.calls);
  await insertRows(orm, vehicles, records.vehicles);
  await insertRows(orm, trips, records.trips);
  await insertRows(orm, refuels, records.refuels);
  await insertRows(orm, costs, records.costs);
}
