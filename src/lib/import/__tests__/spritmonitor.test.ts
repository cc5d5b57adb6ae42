import { SPRITMONITOR_FILE } from '../../../../test/builders/importFiles';
import { readText } from '../../../../test/importText';
import { calculateTotals } from '../totals';

function addRow({ currency = 'EUR', fuelCode = 1 }) {
  return `${SPRITMONITOR_FILE}01.03.2025;19500,00;0,00;10,00;12,50;"${currency}";1;1;2;2;${fuelCode};"";0,00;""`;
}

it('asks for both units', async () => {
  const { questions } = await readText(SPRITMONITOR_FILE);

  expect(questions.map((question) => question.topic)).toEqual(['volumeUnit', 'distanceUnit']);
});

it('reads English headers', async () => {
  const header =
    'Date;Odometer;Trip;Quantity;Total price;Currency;Type;Tires;Roads;Driving style;Fuel;Note;Consumption;Company';

  const { refuels } = await readText(SPRITMONITOR_FILE.replace(/.*/, header));

  expect(refuels).toEqual((await readText(SPRITMONITOR_FILE)).refuels);
});

it('reads a note with backslash-escaped quotes over two lines', async () => {
  const text = SPRITMONITOR_FILE.replace('Tyres checked', 'New \\"winter\\"; tyres\n17\\"');

  const { refuels } = await readText(text);

  expect(refuels[2]).toMatchObject({ notes: 'New "winter"; tyres\n17"', station: 'Harbour Road' });
});

it('calculates no consumption across an invalid refuel', async () => {
  const log = await readText(SPRITMONITOR_FILE.replace('"EUR";2', '"EUR";0'));

  expect(calculateTotals(log).litresPer100Km).toBeNull();
});

it('calculates no consumption if the odometer advances far more than the trip distance', async () => {
  const log = await readText(SPRITMONITOR_FILE.replace('21000,00', '31000,00'));

  expect(calculateTotals(log).litresPer100Km).toBeNull();
});

it('reads a first refuel that has neither a reading nor a distance', async () => {
  const { refuels } = await readText(SPRITMONITOR_FILE.replace('20000,00;0,00', ';'));

  expect(refuels.map((refuel) => refuel.odometer)).toEqual([20_000, 20_400, 21_000]);
});

it.each([
  [21, 'notFuel', 'AdBlue · 10 L'],
  [12, 'otherTank', 'LPG · 10 L'],
  [19, 'otherTank', 'Charging · 10 kWh'],
  [13, 'unsupportedUnit', 'CNG · 10 kg or m³'],
])('keeps fuel %i of a diesel vehicle as a cost', async (fuelCode, code, notes) => {
  const log = await readText(addRow({ fuelCode }));

  expect(calculateTotals(log).litres).toBe(90);
  expect(log.costs).toMatchObject([{ amount: 12.5, notes: `${notes} · 19500 km` }]);
  expect(log.adjustments).toEqual([{ code, line: 5 }]);
});

it('never converts the kilowatt-hours of an electric vehicle', async () => {
  const text = SPRITMONITOR_FILE.replaceAll(';2;2;1;', ';2;2;19;');

  const { vehicle, refuels } = await readText(text, { volumeUnit: 'usGallons' });

  expect(vehicle.fuelType).toBe('electric');
  expect(refuels[0].litres).toBe(40);
});

it('moves a price in another currency to the notes', async () => {
  const { refuels, adjustments } = await readText(addRow({ currency: 'CZK' }));

  expect(refuels[0]).toMatchObject({ litres: 10, totalPrice: 0, notes: 'Paid 12.50 CZK' });
  expect(adjustments).toEqual([{ code: 'foreignCurrency', currency: 'CZK', line: 5 }]);
});

it('reads the separate costs file', async () => {
  const { costs } = await readText(
    'Date;Odometer;Cost type;Total price;Currency;Note;Repetition\n20.03.2025;;Repair;1000,50;"EUR";"Clutch";0',
  );

  expect(costs).toMatchObject([{ category: 'repair', amount: 1000.5, notes: 'Repair · Clutch' }]);
});
