import Papa from 'papaparse';
import {
  DRIVVO_FILE,
  FUELIO_FILE,
  FUELLY_FILE,
  ROAD_TRIP_FILE,
  SPRITMONITOR_FILE,
} from '../../test/builders/importFiles';
import { parseText } from '../../test/importText';
import { createImportReport } from '../importReport';

/** Writes the cells of `text` again as a spreadsheet does: all rows equally wide, fewer quotes. */
function saveAgain(text: string, delimiter: string) {
  const validText = text.replace(/" (\d),/g, ' $1",');
  const { data } = Papa.parse<string[]>(validText, { delimiter: text.includes(';') ? ';' : ',' });
  const rows = data.map((cells) => Object.assign(Array(25).fill(''), cells));
  return Papa.unparse(rows, { delimiter });
}

const VARIANTS: Record<string, (text: string) => string> = {
  'no change': (text) => text,
  commas: (text) => saveAgain(text, ','),
  semicolons: (text) => saveAgain(text, ';'),
  tabs: (text) => saveAgain(text, '\t'),
  'CRLF line ends': (text) => text.replaceAll('\n', '\r\n'),
  'CR line ends': (text) => text.replaceAll('\n', '\r'),
  'upper case': (text) => text.toUpperCase(),
  'lower case': (text) => text.toLowerCase(),
  'a byte-order mark': (text) => `\uFEFF${text}`,
  'empty rows': (text) => text.replaceAll('\n', '\n \n'),
  'a title row': (text) => `My fuel log\n\n${text}`,
};

describe.each([
  ['fuelio', FUELIO_FILE, 1],
  ['fuelly', FUELLY_FILE, 0],
  ['drivvo', DRIVVO_FILE, 1],
  ['spritmonitor', SPRITMONITOR_FILE, 0],
  ['road-trip', ROAD_TRIP_FILE, 1],
])('%s', (format, text, costCount) => {
  it.each(Object.keys(VARIANTS))('reports the totals of a file with %s', async (variant) => {
    const file = await parseText(VARIANTS[variant](text));

    expect(await createImportReport(file, {})).toEqual({
      format,
      refuelCount: 3,
      totalLitres: 90,
      totalPrice: 180,
      litresPer100Km: 5,
      costCount,
      skippedRowCount: 0,
    });
  });
});

it('does not count kilowatt-hours as litres', async () => {
  const file = await parseText(DRIVVO_FILE.replaceAll('Diesel', 'Electricity'));

  expect(await createImportReport(file, {})).toMatchObject({
    refuelCount: 3,
    totalLitres: 0,
    litresPer100Km: null,
  });
});
