import fc from 'fast-check';
import { buildBackup } from '../../../../test/builders/backup';
import { buildCall } from '../../../../test/builders/calls';
import { buildTodo } from '../../../../test/builders/todos';
import {
  buildCost,
  buildRefuel,
  buildTrip,
  buildVehicle,
} from '../../../../test/builders/vehicles';
import { assertProperty } from '../../../../test/property';
import { calculateChecksum } from '../checksum';
import { BACKUP_VERSION, serializeBackup } from '../format';
import { parseBackup } from '../parseBackup';

const BACKUP = buildBackup({
  todos: [buildTodo()],
  calls: [buildCall()],
  vehicles: [buildVehicle()],
  trips: [buildTrip()],
  refuels: [buildRefuel()],
  costs: [buildCost({ amount: 289.9 })],
});
const FILE_TEXT = serializeBackup(BACKUP);

function changeEnvelope(changes: object) {
  return JSON.stringify({ ...JSON.parse(FILE_TEXT), ...changes });
}

function parseRecords(records: object) {
  return parseBackup(serializeBackup(buildBackup({ vehicles: [buildVehicle()], ...records })));
}

it('matches the published FNV-1a test vector', () => {
  expect(calculateChecksum('foobar')).toBe('bf9cf968');
});

it.each([
  ['unchanged', FILE_TEXT],
  ['with a byte order mark', `\uFEFF${FILE_TEXT}`],
  ['with other whitespace', JSON.stringify(JSON.parse(FILE_TEXT), null, '\t')],
])('accepts a backup %s', (_, text) => {
  expect(parseBackup(text)).toEqual({ backup: BACKUP });
});

it.each([
  ['a blank file', ' \n', 'empty'],
  ['a CSV file', 'Date,Litres\n2026-06-01,35', 'unknownFormat'],
  ['another app’s JSON', '{"format":"other","version":1}', 'unknownFormat'],
  ['JSON that is not an object', 'null', 'unknownFormat'],
  ['a truncated backup', FILE_TEXT.slice(0, 300), 'malformedJson'],
  ['a newer version', changeEnvelope({ version: BACKUP_VERSION + 1, data: [] }), 'newerVersion'],
  ['a missing version', changeEnvelope({ version: undefined }), 'invalidStructure'],
  ['missing data', changeEnvelope({ data: undefined }), 'invalidStructure'],
  ['a changed digit', FILE_TEXT.replace('289.9', '239.9'), 'checksumMismatch'],
])('rejects %s', (_, text, code) => {
  expect(parseBackup(text)).toEqual({ problem: { code } });
});

it.each([
  ['a trip that ends before its start', 'trips', buildTrip({ odoStart: 2, odoEnd: 1 })],
  ['a refuel of 0 litres', 'refuels', buildRefuel({ litres: 0 })],
  ['an unknown cost category', 'costs', buildCost({ category: 'snacks' })],
  ['a date outside the range of Date', 'calls', buildCall({ createdAt: 1e20 })],
  ['a due date that does not exist', 'todos', buildTodo({ due: '2026-02-30' })],
  ['a name of 61 characters', 'vehicles', buildVehicle({ name: 'x'.repeat(61) })],
])('locates %s', (_, collectionName, record) => {
  expect(parseRecords({ [collectionName]: [record] })).toEqual({
    problem: { code: 'invalidRecord', collectionName, index: 0 },
  });
});

it('locates a duplicate id', () => {
  expect(parseRecords({ calls: [buildCall({ id: 'a' }), buildCall({ id: 'a' })] })).toEqual({
    problem: { code: 'duplicateId', collectionName: 'calls', index: 1 },
  });
});

it('locates a record without its vehicle', () => {
  expect(parseRecords({ trips: [buildTrip({ vehicleId: 'van' })] })).toEqual({
    problem: { code: 'unknownVehicle', collectionName: 'trips', index: 0 },
  });
});

it('counts the length of a name in code points', () => {
  const vehicles = [buildVehicle({ name: '🚗'.repeat(60) })];

  expect(parseRecords({ vehicles })).toHaveProperty('backup');
});

it('never returns altered data for a randomly damaged file', () => {
  const damage = fc.record({
    offset: fc.noBias(fc.nat(FILE_TEXT.length)),
    deletedLength: fc.oneof(fc.nat(2), fc.nat(FILE_TEXT.length)),
    insertedText: fc.oneof(fc.string({ maxLength: 2 }), fc.string({ unit: 'binary' }), fc.json()),
  });

  assertProperty(
    fc.property(damage, ({ offset, deletedLength, insertedText }) => {
      const text =
        FILE_TEXT.slice(0, offset) + insertedText + FILE_TEXT.slice(offset + deletedLength);

      expect([undefined, BACKUP]).toContainEqual(parseBackup(text).backup);
    }),
    2000,
  );
});

it('rejects any JSON value in the position of a record', () => {
  assertProperty(
    fc.property(fc.constantFrom(...Object.keys(BACKUP.records)), fc.jsonValue(), (name, value) => {
      expect(parseRecords({ [name]: [value] })).toMatchObject({
        problem: { code: 'invalidRecord' },
      });
    }),
  );
});
