import { ROAD_TRIP_FILE } from '../../../../test/builders/importFiles';
import { readText } from '../../../../test/importText';

it('takes the name and currency from the vehicle section after the records', async () => {
  const { vehicle, currency } = await readText(ROAD_TRIP_FILE);

  expect([vehicle.name, currency]).toEqual(['Van', 'EUR']);
});

it('treats a reset as a missing refuel', async () => {
  const { refuels } = await readText(ROAD_TRIP_FILE);

  expect(refuels.map((refuel) => refuel.isPreviousRefuelMissing)).toEqual([true, false, false]);
});

it('converts each row by its own unit', async () => {
  const { refuels } = await readText(ROAD_TRIP_FILE.replace('20,L', '10,Gal'));

  expect(refuels.map((refuel) => refuel.litres)).toEqual([40, expect.closeTo(37.854), 30]);
});

it('skips a row with an unknown unit', async () => {
  const { skips } = await readText(ROAD_TRIP_FILE.replace('20,L', '20,Barrels'));

  expect(skips[0]).toEqual({
    code: 'unknownValue',
    line: 8,
    column: 'Fill Units',
    value: 'Barrels',
  });
});

it('keeps fuel for another tank out of the refuels', async () => {
  const { refuels } = await readText(ROAD_TRIP_FILE.replace('Partial,5,,,,,0', 'Partial,5,,,,,1'));

  expect(refuels.map((refuel) => refuel.litres)).toEqual([40, 30]);
});

it('reads a maintenance record', async () => {
  const { costs } = await readText(ROAD_TRIP_FILE);

  expect(costs).toMatchObject([
    { category: 'repair', amount: 310, notes: 'Windscreen · Stone chip' },
  ]);
});

it('reports a section that it does not import', async () => {
  const { skips } = await readText(ROAD_TRIP_FILE);

  expect(skips).toEqual([{ code: 'unsupportedSection', section: 'VALUATIONS', line: 19 }]);
});
