import { buildCall } from '../../../../test/builders/calls';
import {
  buildCost,
  buildRefuel,
  buildTrip,
  buildVehicle,
} from '../../../../test/builders/vehicles';
import { KM_PER_MILE, LITRES_PER_US_GALLON } from '../../vehicles/units';
import {
  createCallsCsv,
  createCarLogCsv,
  type ExportOptions,
  makeNamesUnique,
} from '../exportFiles';

const METRIC: ExportOptions = {
  unit: 'km',
  volumeUnit: 'litres',
  currency: 'EUR',
  decimalSeparator: '.',
};
const US: ExportOptions = { ...METRIC, unit: 'mi', volumeUnit: 'usGallons', currency: 'USD' };

const LOG = {
  vehicle: buildVehicle({ plate: 'LK21 GLF' }),
  trips: [buildTrip({ odoStart: 10_000.1, odoEnd: 10_020.3 })],
  refuels: [buildRefuel({ odometer: 12_345.6 * KM_PER_MILE, litres: 10.1 * LITRES_PER_US_GALLON })],
  costs: [buildCost({ amount: 99.5, notes: 'Oil, "long life"' })],
};

function splitLines(csv: string) {
  return csv.trim().split('\r\n');
}

it('writes calls', () => {
  expect(splitLines(createCallsCsv([buildCall({ number: '020 7946 0321' })], METRIC))).toEqual([
    'Date,Name,Number,Direction,Duration (min),Notes',
    '2026-06-10 08:12:00,Jonas Weber,020 7946 0321,Outgoing,12,',
  ]);
});

it('writes trips without floating-point noise', () => {
  expect(splitLines(createCarLogCsv('trips', [LOG], METRIC))).toEqual([
    'Date,Vehicle,From,To,Odometer start (km),Odometer end (km),Distance (km),Purpose,Notes,Plate,Fuel type',
    '2026-06-01 09:00:00,Golf,Home,Studio,10000.1,10020.3,20.2,Private,,LK21 GLF,Petrol',
  ]);
});

it('writes refuels in the units in which they were typed', () => {
  expect(splitLines(createCarLogCsv('refuels', [LOG], US))).toEqual([
    'Date,Vehicle,Odometer (mi),Volume (US gal),Energy (kWh),Total price (USD),Full tank,Previous refuel missing,Station,Notes,Plate,Fuel type',
    '2026-06-01 09:00:00,Golf,12345.6,10.1,,70,Yes,No,,,LK21 GLF,Petrol',
  ]);
});

it('writes semicolons and decimal commas for a region that uses them', () => {
  expect(splitLines(createCarLogCsv('costs', [LOG], { ...METRIC, decimalSeparator: ',' }))).toEqual(
    [
      'Date;Vehicle;Category;Amount (EUR);Notes;Plate;Fuel type',
      '2026-06-01 09:00:00;Golf;Service;99,5;"Oil, ""long life""";LK21 GLF;Petrol',
    ],
  );
});

it('starts with a byte-order mark', () => {
  expect(createCallsCsv([], METRIC)).toMatch(/^\uFEFFDate/);
});

it.each(['=1+1', '+44 20 7946 0321', '-5', '@Maya', '=A1\nsecond line', '02079460321'])(
  'keeps %j as text in a spreadsheet',
  (notes) => {
    expect(createCallsCsv([buildCall({ notes })], METRIC)).toContain(`,"'${notes}"`);
  },
);

it('numbers vehicles that have the same name', () => {
  const vehicles = makeNamesUnique([buildVehicle(), buildVehicle({ name: 'GOLF' })]);

  expect(vehicles.map((vehicle) => vehicle.name)).toEqual(['Golf', 'GOLF (2)']);
});
