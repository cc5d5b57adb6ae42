import fc from 'fast-check';
import { buildCost, buildRefuel, buildTrip, buildVehicle } from '../../../test/builders/vehicles';
import { createTestDatabase } from '../../../test/database';
import { importText, listStoredLogs } from '../../../test/importText';
import { assertProperty } from '../../../test/property';
import type { ExportOptions } from '../../lib/export/exportFiles';
import type { VehicleLog } from '../../lib/import/vehicleLog';
import { COST_CATEGORIES, FUEL_TYPES, TRIP_PURPOSES } from '../../lib/vehicles/types';
import type { Database } from '../database';
import { exportRecords } from '../exportRecords';
import { insertRows } from '../insertRows';
import { costs, refuels, trips, vehicles } from '../schema/vehicles';

/** A CSV file does not hold these. */
const DERIVED_FIELDS = ['id', 'vehicleId', 'needsReview', 'initialOdometer'];

const textArbitrary = fc
  .string({ unit: fc.constantFrom(...'aé🚗 01.,;"\'\\\n\t=+-@#'), minLength: 1 })
  .map((text) => text.trim())
  .filter(Boolean);
const optionalTextArbitrary = fc.option(textArbitrary);
const numberArbitrary = fc.integer({ min: 1, max: 500_000_000 }).map((value) => value / 1000);

/** Returns an arbitrary of records on consecutive days. */
function createRecordsArbitrary<Item>(buildRecord: (fields) => Item, fields: object) {
  return fc
    .array(fc.record({ notes: optionalTextArbitrary, ...fields }), { minLength: 1, maxLength: 4 })
    .map((records) =>
      records.map((record, index) =>
        buildRecord({ ...record, date: new Date(2026, 2, 27 + index, 9, 30, 15).getTime() }),
      ),
    );
}

const logArbitrary = fc.record({
  vehicle: fc
    .record({
      name: textArbitrary,
      plate: optionalTextArbitrary,
      fuelType: fc.constantFrom(...FUEL_TYPES),
    })
    .map(buildVehicle),
  refuels: createRecordsArbitrary(buildRefuel, {
    odometer: numberArbitrary,
    litres: numberArbitrary,
    totalPrice: numberArbitrary,
    fullTank: fc.boolean(),
    isPreviousRefuelMissing: fc.boolean(),
    station: optionalTextArbitrary,
  }),
  costs: createRecordsArbitrary(buildCost, {
    category: fc.constantFrom(...COST_CATEGORIES),
    amount: numberArbitrary,
  }),
  trips: createRecordsArbitrary((trip) => buildTrip({ ...trip, odoEnd: trip.odoStart + 12.5 }), {
    fromPlace: textArbitrary,
    toPlace: textArbitrary,
    odoStart: numberArbitrary,
    purpose: fc.constantFrom(...TRIP_PURPOSES),
  }),
});

const optionsArbitrary = fc.record({
  unit: fc.constantFrom('km', 'mi'),
  volumeUnit: fc.constantFrom('litres', 'usGallons'),
  currency: fc.constant('EUR'),
  decimalSeparator: fc.constantFrom('.', ','),
});

async function storeAndExport({ orm }: Database, log: VehicleLog, options: ExportOptions) {
  await orm.delete(vehicles);
  await insertRows(orm, vehicles, [log.vehicle]);
  await insertRows(orm, trips, log.trips);
  await insertRows(orm, refuels, log.refuels);
  await insertRows(orm, costs, log.costs);
  const kinds = ['trips', 'refuels', 'costs'] as const;
  return Promise.all(kinds.map((kind) => exportRecords(orm, { kind, vehicleId: null }, options)));
}

/** Omits the derived fields and rounds away the error of a unit conversion. */
function toComparable(logs: VehicleLog[]) {
  return JSON.parse(JSON.stringify(logs), (key, value) => {
    if (DERIVED_FIELDS.includes(key)) return undefined;
    return typeof value === 'number' ? value.toFixed(6) : value;
  });
}

it('returns the same records after an export and an import into an empty app', async () => {
  const database = await createTestDatabase();

  await assertProperty(
    fc.asyncProperty(logArbitrary, optionsArbitrary, async (log, options) => {
      const files = await storeAndExport(database, log, options);
      await database.orm.delete(vehicles);

      const answers = { decimalSeparator: options.decimalSeparator };
      for (const file of files) await importText(database, file, { answers });

      expect(toComparable(await listStoredLogs(database))).toEqual(toComparable([log]));
    }),
    60,
  );
});

it('adds nothing when an export is imported into the app that wrote it', async () => {
  const database = await createTestDatabase();

  await assertProperty(
    fc.asyncProperty(logArbitrary, optionsArbitrary, async (log, options) => {
      const files = await storeAndExport(database, log, options);

      const answers = { decimalSeparator: options.decimalSeparator };
      for (const file of files) await importText(database, file, { answers });

      expect(await listStoredLogs(database)).toEqual([log]);
    }),
    30,
  );
});
