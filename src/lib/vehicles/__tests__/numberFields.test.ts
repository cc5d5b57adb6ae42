import fc from 'fast-check';
import { FAKE_REGION } from '../../../../dev/fakeSystem';
import { assertProperty } from '../../../../test/property';
import { createAmountField, createOdometerField, createQuantityField } from '../numberFields';
import { DISTANCE_UNITS, getQuantityUnit } from '../units';

const REGIONS = [
  FAKE_REGION,
  { ...FAKE_REGION, languageTag: 'de-DE', decimalSeparator: ',', groupingSeparator: '.' },
  { ...FAKE_REGION, languageTag: 'fr-FR', decimalSeparator: ',', groupingSeparator: '\u202f' },
];
const regionArbitrary = fc.constantFrom(...REGIONS);
const milesField = createOdometerField(FAKE_REGION, DISTANCE_UNITS.mi);

it('returns a typed odometer reading as typed', () => {
  const unitArbitrary = fc.constantFrom(...Object.values(DISTANCE_UNITS));

  assertProperty(
    fc.property(regionArbitrary, unitArbitrary, fc.nat(2e9), (region, unit, thousandths) => {
      const field = createOdometerField(region, unit);
      const typedText = (thousandths / 1000).toLocaleString(region.languageTag);

      expect(field.formatValue(field.parseText(typedText))).toBe(typedText);
    }),
  );
});

it('returns a typed volume as typed', () => {
  const unitArbitrary = fc.constantFrom('litres', 'usGallons');

  assertProperty(
    fc.property(regionArbitrary, unitArbitrary, fc.nat(2e6), (region, unit, thousandths) => {
      const field = createQuantityField(region, getQuantityUnit('petrol', unit));
      const typedText = String(thousandths / 1000).replace('.', region.decimalSeparator);

      expect(field.formatValue(field.parseText(typedText))).toBe(typedText);
    }),
  );
});

it('rounds a reading that was entered in another unit', () => {
  expect(milesField.formatValue(20_000)).toBe('12,427.4');
});

it('keeps the original value of unchanged text', () => {
  expect(milesField.parseText('12,427.4', 20_000)).toBe(20_000);
});

it.each(REGIONS)('reads a volume without grouping in $languageTag', (region) => {
  const field = createQuantityField(region, getQuantityUnit('petrol', 'litres'));

  expect(field.parseText('37.854')).toBe(37.854);
});

it.each([
  [' ', 'missing'],
  ['ten', 'notANumber'],
  ['-1', 'notANumber'],
  ['1000000000', 'tooLarge'],
])('reports "%s" as %s', (text, expected) => {
  expect(createAmountField(FAKE_REGION).parseText(text)).toBe(expected);
});

it.each([
  [60, '60'],
  [60.5, '60.50'],
])('formats the amount %d as %s', (amount, expected) => {
  expect(createAmountField(FAKE_REGION).formatValue(amount)).toBe(expected);
});
