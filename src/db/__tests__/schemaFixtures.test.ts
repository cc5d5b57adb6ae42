import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTestExecutor } from '../../../test/database';
import { listAllCalls, listCallPage } from '../calls';
import { openDatabase } from '../database';
import migrations from '../migrations/statements.json';
import { getExtrasByReminderId } from '../todoExtras';
import { listTodos } from '../todos';
import { listTransfers } from '../todoTransfers';
import { listCosts } from '../vehicles/costs';
import { listRefuels } from '../vehicles/refuels';
import { listTrips } from '../vehicles/trips';
import { listVehicles } from '../vehicles/vehicles';

const FIXTURES_DIRECTORY = join(__dirname, 'fixtures');
const SCHEMA_VERSIONS = migrations.map((_, index) => index + 1);

function readFixture(name: string) {
  return readFileSync(join(FIXTURES_DIRECTORY, name), 'utf8');
}

/** Returns an executor on the database of `version`, before any migration. */
async function loadDump(version: number) {
  const executeSql = await createTestExecutor();
  for (const statement of readFixture(`schema-${version}.sql`).trim().split(';\n')) {
    await executeSql(statement, []);
  }
  return executeSql;
}

async function readThroughRepositories(orm) {
  const vehicles = await listVehicles(orm);
  const listForAllVehicles = async (listRecords) =>
    (await Promise.all(vehicles.map(({ id }) => listRecords(orm, { vehicleId: id })))).flat();
  return {
    todos: await listTodos(orm),
    todoExtras: Object.fromEntries(await getExtrasByReminderId(orm)),
    todoTransfers: await listTransfers(orm),
    calls: await listAllCalls(orm),
    vehicles,
    trips: await listForAllVehicles(listTrips),
    refuels: await listForAllVehicles(listRefuels),
    costs: await listForAllVehicles(listCosts),
  };
}

async function readMigratedSchema(executeSql) {
  await openDatabase(executeSql);
  return executeSql('SELECT name, sql FROM sqlite_master ORDER BY name', []);
}

describe.each(SCHEMA_VERSIONS)('schema version %i', (version) => {
  it('has a fixture', () => {
    expect(readdirSync(FIXTURES_DIRECTORY)).toContain(`schema-${version}.sql`);
  });

  it('is the user_version of its fixture', async () => {
    const executeSql = await loadDump(version);

    expect(await executeSql('PRAGMA user_version', [])).toEqual([[version]]);
  });

  it('has rows in every table of its fixture', async () => {
    const executeSql = await loadDump(version);
    const emptyTableNames = [];

    for (const [name] of await executeSql(
      "SELECT name FROM sqlite_master WHERE type = 'table'",
      [],
    )) {
      const rows = await executeSql(`SELECT 1 FROM ${name}`, []);
      if (rows.length === 0) emptyTableNames.push(name);
    }

    expect(emptyTableNames).toEqual([]);
  });

  it('opens with every record intact', async () => {
    const { orm } = await openDatabase(await loadDump(version));

    expect(await readThroughRepositories(orm)).toMatchObject(
      JSON.parse(readFixture(`schema-${version}.expected.json`)),
    );
  });

  it('opens with its calls searchable', async () => {
    const { orm } = await openDatabase(await loadDump(version));

    const { entries } = await listCallPage(orm, 'elodie', null);

    expect(entries).toMatchObject([{ name: 'Élodie Marchand' }]);
  });

  it('migrates to the same schema as a new installation', async () => {
    expect(await readMigratedSchema(await loadDump(version))).toEqual(
      await readMigratedSchema(await createTestExecutor()),
    );
  });
});
