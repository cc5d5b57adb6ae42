import { FUELIO_FILE, FUELIO_LOG_HEADER } from '../../../../test/builders/importFiles';
import { readText } from '../../../../test/importText';
import { calculateTotals } from '../totals';

function addLogRow(file: string, row: string) {
  return file.replace('"## CostCategories"', `${row}\n$&`);
}

it('reads the vehicle', async () => {
  const { vehicle } = await readText(FUELIO_FILE);

  expect(vehicle).toMatchObject({
    name: 'Van',
    plate: 'LK21 VAN',
    fuelType: 'diesel',
    initialOdometer: 20_000,
  });
});

it('converts miles and US gallons without a question', async () => {
  const text = FUELIO_FILE.replace('Odo (km)', 'Odo (mi)').replace('(litres)', '(us gallons)');

  const { refuels, questions } = await readText(text);

  expect(refuels[0].odometer).toBeCloseTo(32_186.88);
  expect(refuels[0].litres).toBeCloseTo(151.416);
  expect(questions).toEqual([]);
});

it('takes the units from the vehicle if the headers have none', async () => {
  const text = FUELIO_FILE.replace('"Odo (km)","Fuel (litres)"', 'Odo,Fuel').replace(
    '"Van","","0","0"',
    'Van,,1,2',
  );

  const { refuels } = await readText(text);

  expect(refuels[0].odometer).toBeCloseTo(32_186.88);
  expect(refuels[0].litres).toBeCloseTo(181.844);
});

it('reads the missed flag', async () => {
  const { refuels } = await readText(`${FUELIO_LOG_HEADER}\n2025-03-04,100,40,1,80,,,,,,1`);

  expect(refuels[0].isPreviousRefuelMissing).toBe(true);
});

it('takes the fill code 2 as a partial refuel', async () => {
  const { refuels } = await readText(`${FUELIO_LOG_HEADER}\n2025-03-04,100,40,2,80`);

  expect(refuels[0].fullTank).toBe(false);
});

it('reads a converter’s padded markers and dotted dates', async () => {
  const text = FUELIO_FILE.replace(/"(## \w+)"/g, '$1,,,').replace(/2025-03-(\d\d)/g, '$1.03.2025');

  expect(await readText(text)).toEqual(await readText(FUELIO_FILE));
});

it('keeps fuel for the second tank as a cost', async () => {
  const text = addLogRow(FUELIO_FILE, '2025-03-10,20200,35,1,28,,,,,,0,2,401,0.8,0');

  const { refuels, costs, adjustments } = await readText(text);

  expect(refuels).toHaveLength(3);
  expect(costs[0]).toMatchObject({ amount: 28, notes: 'LPG · 35 L · 20200 km' });
  expect(adjustments).toEqual([{ code: 'otherTank', line: 9 }]);
});

it('takes the refuels of the tank in litres if the other is in kilograms', async () => {
  const gasFile = FUELIO_FILE.replace('Fuel (litres)', 'kg');

  const { refuels } = await readText(addLogRow(gasFile, '2025-03-10,20200,9,1,18,,,,,,0,2,110'));

  expect(refuels).toMatchObject([{ litres: 9 }]);
});

it('takes the kind of gallon from the vehicle', async () => {
  const text = FUELIO_FILE.replace('(litres)', '(gallons)').replace('"Van","","0","0"', 'Van,,0,2');

  expect((await readText(text)).refuels[0].litres).toBeCloseTo(181.844);
});

describe('the consumption of a vehicle with two fuels', () => {
  const TANK_CELLS = { petrol: '1,110', lpg: '2,401', cng: '2,501' };

  /** Each of `fuels` is a full tank of 40, a day and 500 km after the previous one. */
  async function getConsumption(fuels: (keyof typeof TANK_CELLS)[]) {
    const rows = fuels.map(
      (fuel, index) =>
        `2025-03-${10 + index},${1000 + index * 500},40,1,80,,,,,,0,${TANK_CELLS[fuel]}`,
    );
    return calculateTotals(await readText([FUELIO_LOG_HEADER, ...rows].join('\n'))).litresPer100Km;
  }

  it('is absent if the main fuel cannot be stored', async () => {
    expect(await getConsumption(['cng', 'petrol', 'petrol', 'cng', 'cng'])).toBeNull();
  });

  it('excludes an interval in which the other fuel was bought', async () => {
    expect(await getConsumption(['petrol', 'petrol', 'lpg', 'petrol'])).toBeCloseTo(8);
  });
});

it('calculates no consumption across an excluded distance', async () => {
  const log = await readText(
    'Data,Odo (km),Fuel (litres),Full,ExcludeDistance\n2025-03-04,1000,40,1,0.0\n2025-03-14,2000,40,1,500.0',
  );

  expect(calculateTotals(log).litresPer100Km).toBeNull();
});

it('maps a built-in cost category by its id', async () => {
  const { costs } = await readText(FUELIO_FILE.replace('Versicherung', 'Ubezpieczenie'));

  expect(costs).toMatchObject([
    { category: 'insurance', amount: 420.5, notes: 'Annual premium · Paid by card' },
  ]);
});

it('maps a custom cost category by its name', async () => {
  const { costs } = await readText(`${FUELIO_FILE}Clutch,2025-03-21,0,32,,900,0,0`);

  expect(costs[1].category).toBe('repair');
});

it.each([
  ['template', '1,0'],
  ['income', '0,1'],
])('skips a cost row that is flagged as %s', async (code, flags) => {
  const { skips } = await readText(`${FUELIO_FILE}Lift,2025-03-21,0,32,,15,${flags}`);

  expect(skips).toEqual([{ code, line: 16 }]);
});

it('keeps the vehicles of two joined files separate', async () => {
  const { sourceLogs } = await readText(FUELIO_FILE + FUELIO_FILE.replace('"Van"', '"Golf"'));

  expect(sourceLogs.map((log) => [log.vehicle.name, log.refuels.length])).toEqual([
    ['Van', 3],
    ['Golf', 3],
  ]);
});
