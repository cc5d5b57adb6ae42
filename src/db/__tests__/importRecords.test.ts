import fc from 'fast-check';
import {
  DRIVVO_FILE,
  FUELIO_FILE,
  FUELLY_FILE,
  ROAD_TRIP_FILE,
  SPRITMONITOR_FILE,
} from '../../../test/builders/importFiles';
import { createTestDatabase } from '../../../test/database';
import { importText, listStoredLogs, parseText } from '../../../test/importText';
import { assertProperty } from '../../../test/property';
import { setTimeZone, TIME_ZONES } from '../../../test/timeZone';
import { ImportRefusal } from '../../lib/import/problems';
import { exportRecords } from '../exportRecords';
import { previewImport } from '../importRecords';
import { vehicles } from '../schema/vehicles';

const FILES = { FUELIO_FILE, FUELLY_FILE, DRIVVO_FILE, SPRITMONITOR_FILE, ROAD_TRIP_FILE };

const editArbitrary = fc.record({
  position: fc.nat(2000),
  deletedLength: fc.oneof(fc.nat(3), fc.nat(300)),
  insertedText: fc.oneof(
    fc.constantFrom('"', ',', ';', '\n', '\0', '-', '9', '0', '\\', 'constructor'),
    fc.string({ unit: 'binary' }),
  ),
});

const damagedFileArbitrary = fc
  .tuple(
    fc.constantFrom(...Object.values(FILES)),
    fc.array(editArbitrary, { minLength: 1, maxLength: 4 }),
  )
  .map(([file, edits]) =>
    edits.reduce((text, { position, deletedLength, insertedText }) => {
      const offset = position % (text.length + 1);
      return text.slice(0, offset) + insertedText + text.slice(offset + deletedLength);
    }, file),
  );

function rethrowUnlessRefusal(error: unknown) {
  if (!(error instanceof ImportRefusal)) throw error;
}

it.each(Object.keys(FILES))('adds nothing when %s is imported again', async (name) => {
  const database = await createTestDatabase();
  await importText(database, FILES[name]);
  const expectedLogs = await listStoredLogs(database);

  await importText(database, FILES[name]);

  expect(await listStoredLogs(database)).toEqual(expectedLogs);
});

it.each(TIME_ZONES)('adds nothing when a file is imported again in %s', async (timeZone) => {
  const database = await createTestDatabase();
  await importText(database, FUELIO_FILE);
  const expectedLogs = await listStoredLogs(database);

  setTimeZone(timeZone);
  await importText(database, FUELIO_FILE);

  expect(await listStoredLogs(database)).toEqual(expectedLogs);
});

it('keeps gallons and their price through import, export and a repeated import', async () => {
  const [database, emptyDatabase] = [await createTestDatabase(), await createTestDatabase()];
  await importText(
    database,
    'odometer,miles,gallons,price,fuelup_date,partial_fuelup\n12000,300,10,3.50,2025-03-04,0',
  );
  const csv = await exportRecords(
    database.orm,
    { kind: 'refuels', vehicleId: null },
    { unit: 'km', volumeUnit: 'litres', currency: 'USD', decimalSeparator: '.' },
  );

  await importText(emptyDatabase, csv);
  await importText(emptyDatabase, csv);

  expect(await listStoredLogs(emptyDatabase)).toMatchObject([
    { refuels: [{ litres: expect.closeTo(37.854, 3), totalPrice: 35 }] },
  ]);
});

it('previews or refuses a damaged file without changing the database', async () => {
  const database = await createTestDatabase();
  await importText(database, FUELIO_FILE);
  const expectedLogs = await listStoredLogs(database);

  await assertProperty(
    fc.asyncProperty(damagedFileArbitrary, async (text) => {
      await parseText(text)
        .then((file) => previewImport(database.orm, file, { answers: {} }))
        .catch(rethrowUnlessRefusal);

      expect(await listStoredLogs(database)).toEqual(expectedLogs);
    }),
  );
});

it('can store whatever it accepts of a damaged file, and stores it once', async () => {
  const database = await createTestDatabase();

  await assertProperty(
    fc.asyncProperty(damagedFileArbitrary, async (text) => {
      await database.orm.delete(vehicles);
      await importText(database, text).catch(rethrowUnlessRefusal);
      const expectedLogs = await listStoredLogs(database);

      await importText(database, text).catch(rethrowUnlessRefusal);

      expect(await listStoredLogs(database)).toEqual(expectedLogs);
    }),
  );
});
