import { parseNumber, parseUngroupedNumber } from '../parseNumber';

const US = { groupingSeparator: ',' };
const GERMANY = { groupingSeparator: '.' };
const INVALID_TEXTS = [
  '',
  ' ',
  'abc',
  '12abc',
  '-5',
  '1e3',
  '0x10',
  'Infinity',
  '.',
  '1..2',
  '1,2,3',
];

describe('parseNumber', () => {
  it.each([
    ['35,5', US, 35.5],
    ['35.5', US, 35.5],
    ['62,09', US, 62.09],
    ['35,5', GERMANY, 35.5],
    ['35.5', GERMANY, 35.5],
    ['0,500', US, 0.5],
    [' .5 ', US, 0.5],
  ])('reads the decimal separator of "%s" in %j', (text, region, expected) => {
    expect(parseNumber(text, region)).toBe(expected);
  });

  it.each([
    ['10,500', ',', 10_500],
    ['10.500', '.', 10_500],
    ['12,345.6', ',', 12_345.6],
    ['12.345,6', '.', 12_345.6],
    ['12\u202f345,6', '\u202f', 12_345.6],
    ['12 345', '\u202f', 12_345],
    ['12’345.6', '’', 12_345.6],
    ['1,23,456', ',', 123_456],
    ['١٢٬٣٤٥٫٦', '٬', 12_345.6],
  ])('reads "%s" where "%s" groups digits', (text, groupingSeparator, expected) => {
    expect(parseNumber(text, { groupingSeparator })).toBe(expected);
  });

  it.each([
    ['10.500', US],
    ['10,500', GERMANY],
  ])('reads "%s" as a fraction in %j', (text, region) => {
    expect(parseNumber(text, region)).toBe(10.5);
  });

  it.each([...INVALID_TEXTS, '1,234,5'])('rejects "%s"', (text) => {
    expect(parseNumber(text, US)).toBeNull();
  });
});

describe('parseUngroupedNumber', () => {
  it.each(['37.854', '37,854', '۳۷٫۸۵۴'])('reads "%s" as a fraction', (text) => {
    expect(parseUngroupedNumber(text)).toBe(37.854);
  });

  it.each([...INVALID_TEXTS, '1,234.5'])('rejects "%s"', (text) => {
    expect(parseUngroupedNumber(text)).toBeNull();
  });
});
