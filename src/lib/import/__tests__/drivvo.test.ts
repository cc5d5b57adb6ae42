import { DRIVVO_FILE } from '../../../../test/builders/importFiles';
import { readText } from '../../../../test/importText';

/** Builds a Russian file in the newer layout. Each row overrides cells by index. */
function buildWideFile(columnCount: number, rows: Record<number, string>[]) {
  const header = Object.assign(Array(columnCount).fill('Поле'), {
    0: 'Одометр (км)',
    3: 'Цена / л',
  });
  const defaultCells = ['20000.0', '2025-03-04 08:05:00', 'Бензин', '50', '2000', '40', 'Да'];
  const lines = [
    header,
    ...rows.map((cells) => Object.assign(Array(columnCount).fill(''), defaultCells, cells)),
  ];
  return ['##Refuelling', ...lines.map((cells) => `"${cells.join('","')}"`)].join('\n');
}

it('reads translated flags', async () => {
  const { refuels } = await readText(buildWideFile(29, [{ 6: 'Нет' }, { 6: 'Да' }]));

  expect(refuels.map((refuel) => refuel.fullTank)).toEqual([true, false]);
});

it('takes the units from translated headers', async () => {
  const { questions } = await readText(buildWideFile(29, [{ 17: '6,414 л/100км' }]));

  expect(questions).toEqual([]);
});

it('skips a row whose flag is in an unknown language', async () => {
  const { skips } = await readText(DRIVVO_FILE.replace('"Yes"', '"Ndiyo"'));

  expect(skips).toMatchObject([{ code: 'unknownValue', line: 3, value: 'Ndiyo' }]);
});

it('reads the station and notes of the newer layout', async () => {
  const { refuels } = await readText(buildWideFile(29, [{ 18: '585', 23: 'Азс', 27: 'Заметка' }]));

  expect(refuels).toMatchObject([{ station: 'Азс', notes: 'Заметка' }]);
});

it('separates vehicles by the 30th column', async () => {
  const { sourceLogs } = await readText(buildWideFile(30, [{ 29: 'Van' }, { 29: 'Golf' }]));

  expect(sourceLogs.map((log) => log.vehicle.name)).toEqual(['Van', 'Golf']);
});

it('takes the name from a vehicle section', async () => {
  const { vehicle } = await readText(`##Vehicle\nName,Model\nVan,Transit\n\n${DRIVVO_FILE}`);

  expect(vehicle.name).toBe('Van');
});

it('keeps the second fuel of a row as a cost', async () => {
  const { refuels, costs } = await readText(buildWideFile(29, [{ 7: 'LPG', 9: '700', 10: '28' }]));

  expect(refuels).toMatchObject([{ litres: 40, totalPrice: 2000 }]);
  expect(costs).toMatchObject([{ amount: 700, notes: 'LPG · 28 L · 20000 km' }]);
});

it('takes the Czech fuel name Natural 95 for petrol', async () => {
  const { refuels } = await readText(DRIVVO_FILE.replaceAll('Diesel', 'Natural 95'));

  expect(refuels).toHaveLength(3);
});

it('reads a service', async () => {
  const { costs } = await readText(DRIVVO_FILE);

  expect(costs).toMatchObject([
    { category: 'service', amount: 95.5, notes: 'Air filter · Mill Garage · Under warranty' },
  ]);
});

it('categorises an expense by its type', async () => {
  const text = DRIVVO_FILE.replace('##Service', '##Expense').replace('Air filter', 'Pedágio');

  expect((await readText(text)).costs).toMatchObject([{ category: 'toll' }]);
});

it('reads Spanish section markers', async () => {
  const text = DRIVVO_FILE.replace('##Refuelling', '#Reabastecimiento').replace(
    '##Service',
    '#Servicio',
  );

  expect(await readText(text)).toEqual(await readText(DRIVVO_FILE));
});
