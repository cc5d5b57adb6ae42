import { buildRefuelsCsv, FUELLY_FILE } from '../../../../test/builders/importFiles';
import { parseText, readText } from '../../../../test/importText';
import { parseFile } from '../parseFile';

it('refuses a file over 20 MB without reading it', async () => {
  const file = { size: 20 * 1024 * 1024 + 1, readText: jest.fn() };

  await expect(parseFile(file)).rejects.toMatchObject({ reason: { code: 'tooLarge' } });
  expect(file.readText).not.toHaveBeenCalled();
});

it.each([
  ['emptyFile', ' \n'],
  ['notText', 'PK\u0003\u0004\0\0'],
  ['unknownFormat', 'Name,Phone\nMaya,020 7946 0321'],
  ['tooManyLines', FUELLY_FILE + '\n'.repeat(500_000)],
  ['tooManyMalformedRows', FUELLY_FILE + '"a"b,"c"\n'.repeat(101)],
  ['tooManyVehicles', buildRefuelsCsv(Array.from({ length: 51 }, (_, vehicle) => ({ vehicle })))],
  ['noRecords', buildRefuelsCsv([])],
])('refuses with %s', async (code, text) => {
  await expect(readText(text)).rejects.toMatchObject({ reason: { code } });
});

it('names a missing column', async () => {
  await expect(parseText(FUELLY_FILE.replace('odometer', 'mileage'))).rejects.toMatchObject({
    reason: { code: 'missingColumn', source: 'Fuelly', line: 1, column: 'odometer' },
  });
});

it('finds named columns in any order', async () => {
  const text = FUELLY_FILE.replace(/.+/g, (line) => line.split(',').reverse().join(','));

  expect(await readText(text)).toEqual(await readText(FUELLY_FILE));
});

it('counts the lines inside a quoted cell', async () => {
  const { skips } = await readText(buildRefuelsCsv([{ notes: '"a\nb\nc"' }, { volume: 'abc' }]));

  expect(skips).toMatchObject([{ line: 5 }]);
});

it('reads the rows after a quote that is never closed', async () => {
  const { refuels } = await readText(
    buildRefuelsCsv([{ notes: '"Open' }, {}, { notes: '"Closed"' }]),
  );

  expect(refuels.map((refuel) => refuel.notes)).toEqual(['Open', null, 'Closed']);
});

it('skips a row that an unquoted decimal comma has shifted', async () => {
  const { skips } = await readText(buildRefuelsCsv([{}, { volume: '41,1', notes: 'Motorway' }]));

  expect(skips).toEqual([{ code: 'malformedRow', line: 3 }]);
});

it('lets a timer run before a long file is parsed', async () => {
  const text = buildRefuelsCsv(Array(2000).fill({}));
  let parsedFraction = 0;
  const fractionAtTimer = new Promise((resolve) => setTimeout(() => resolve(parsedFraction), 0));

  await parseFile({ size: text.length, readText: async () => text }, (fraction) => {
    parsedFraction = fraction;
  });

  expect(await fractionAtTimer).toBeLessThan(0.5);
});
