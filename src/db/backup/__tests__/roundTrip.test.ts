import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { NAMED_SCENARIOS } from '../../../../dev/namedScenarios';
import { assertProperty } from '../../../../test/property';
import { BACKUP_VERSION } from '../../../lib/backup/format';
import { parseBackup } from '../../../lib/backup/parseBackup';
import { CALL_DIRECTIONS } from '../../../lib/calls/types';
import { createRange } from '../../../lib/collections';
import { TODO_PRIORITIES } from '../../../lib/todos/types';
import { COST_CATEGORIES, FUEL_TYPES, TRIP_PURPOSES } from '../../../lib/vehicles/types';
import { createTestPhone } from './testPhone';

const CALENDARS = [{ id: '3', title: 'Work', accountName: 'studio@example.com' }];

const character = fc.constantFrom(...'aZ0 \n\t"\'\\%_;<é東🚗\u2028');
const text = fc.string({ unit: character });
const name = fc.string({ unit: character, minLength: 1, maxLength: 60, size: 'max' });
const nullableText = fc.option(text);
const instant = fc.integer({ min: -1e12, max: 4e12 });
const amount = fc.double({ min: 0, max: 1e9, noNaN: true });
const contactFields = { contactId: nullableText, notes: nullableText };
const vehicleFields = { vehicleId: fc.constantFrom('0', '1'), date: instant, notes: nullableText };

/** The id of each record is its index. */
function generateRecords(fields, minLength = 0) {
  return fc
    .array(fc.record(fields), { minLength, maxLength: 5 })
    .map((records) => records.map((record, index) => ({ ...record, id: String(index) })));
}

const recordsArbitrary = fc.record({
  todos: generateRecords({
    ...contactFields,
    calendarId: fc.constantFrom('3', 'sennight'),
    title: name,
    due: fc.oneof(instant, fc.constantFrom(null, '2028-02-29')),
    priority: fc.constantFrom(...TODO_PRIORITIES),
    contactName: nullableText,
    completed: fc.boolean(),
    completedAt: fc.option(instant),
  }),
  calls: generateRecords({
    ...contactFields,
    name: text,
    number: nullableText,
    direction: fc.constantFrom(...CALL_DIRECTIONS),
    at: instant,
    durationMin: fc.nat(),
    createdAt: instant,
  }).map((calls) => calls.toSorted((first, second) => first.at - second.at)),
  vehicles: generateRecords(
    {
      name,
      plate: nullableText,
      fuelType: fc.constantFrom(...FUEL_TYPES),
      initialOdometer: amount,
      archived: fc.boolean(),
    },
    2,
  ),
  trips: generateRecords({
    ...vehicleFields,
    fromPlace: text,
    toPlace: text,
    odoStart: amount,
    odoEnd: amount.map((value) => value + 1e9),
    purpose: fc.constantFrom(...TRIP_PURPOSES),
  }),
  refuels: generateRecords({
    ...vehicleFields,
    odometer: amount,
    litres: amount.filter((value) => value > 0),
    totalPrice: amount,
    fullTank: fc.boolean(),
    station: nullableText,
    isPreviousRefuelMissing: fc.boolean(),
    needsReview: fc.boolean(),
  }),
  costs: generateRecords({
    ...vehicleFields,
    category: fc.constantFrom(...COST_CATEGORIES),
    amount,
  }),
});

it('restores exactly the backed-up records over any other records', async () => {
  await assertProperty(
    fc.asyncProperty(recordsArbitrary, recordsArbitrary, async (records, otherRecords) => {
      const source = await createTestPhone({ ...records, calendars: CALENDARS });
      const target = await createTestPhone({ ...otherRecords, calendars: CALENDARS });

      await target.restoreFile(await source.createFile());

      expect(await target.readRecords()).toEqual(records);
    }),
    40,
  );
});

it('restores a year of sample records', async () => {
  const scenario = NAMED_SCENARIOS['long-text']('2026-06-10');
  const source = await createTestPhone(scenario);
  const target = await createTestPhone({ calendars: scenario.calendars });

  await target.restoreFile(await source.createFile());

  expect(await target.readRecords()).toEqual(await source.readRecords());
});

describe.each(createRange(1, BACKUP_VERSION + 1))('format version %i', (version) => {
  function readFixture(platform: string) {
    return readFileSync(`${__dirname}/fixtures/backup-${version}-${platform}.json`, 'utf8');
  }

  it.each(['android', 'ios'])('parses every value of the %s fixture', (platform) => {
    const fileText = readFixture(platform);

    expect(parseBackup(fileText)).toMatchObject({ backup: JSON.parse(fileText).data });
  });

  it('restores every record of the fixture', async () => {
    const fileText = readFixture('android');
    const phone = await createTestPhone({ calendars: CALENDARS });

    await phone.restoreFile(fileText);

    expect(await phone.readRecords()).toMatchObject(JSON.parse(fileText).data.records);
  });
});
