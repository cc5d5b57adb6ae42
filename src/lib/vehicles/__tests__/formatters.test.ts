import { FAKE_REGION } from '../../../../dev/fakeSystem';
import { createNumberFormatters } from '../../locale/numberFormatters';
import { createVehicleFormatters } from '../formatters';
import { KM_PER_MILE, LITRES_PER_US_GALLON } from '../units';

function createFormatters(unit = 'km', volumeUnit = 'litres') {
  const settings = { unit, volumeUnit, currency: 'EUR' };
  return createVehicleFormatters(settings, createNumberFormatters(FAKE_REGION));
}

it.each([
  ['mi', 'usGallons', '30.0 mpg (US)'],
  ['mi', 'litres', '36.0 mpg (UK)'],
  ['km', 'litres', '7.8 L/100 km'],
  ['km', 'usGallons', '7.8 L/100 km'],
])('formats 300 mi on 37.854 L with %s and %s as %s', (unit, volumeUnit, expected) => {
  const litresPer100Km = (37.854 / (300 * KM_PER_MILE)) * 100;
  const { formatConsumption } = createFormatters(unit, volumeUnit);

  expect(formatConsumption(litresPer100Km, 'petrol')).toBe(expected);
});

it.each([
  ['km', '15.0 kWh/100 km'],
  ['mi', '24.1 kWh/100 mi'],
])('formats electric consumption per 100 %s', (unit, expected) => {
  expect(createFormatters(unit, 'usGallons').formatConsumption(15, 'electric')).toBe(expected);
});

it('never converts kilowatt-hours', () => {
  expect(createFormatters('mi', 'usGallons').formatQuantity(40, 'electric')).toBe('40.0 kWh');
});

it('formats a distance in miles', () => {
  expect(createFormatters('mi').formatDistance(10_000)).toBe('6,213.7 mi');
});

it('formats the price per gallon', () => {
  const refuel = { litres: 10 * LITRES_PER_US_GALLON, totalPrice: 35 };
  const { formatUnitPrice } = createFormatters('mi', 'usGallons');

  expect(formatUnitPrice(refuel, 'petrol')).toBe('€3.500 per gal');
});

it('formats the cost per mile', () => {
  expect(createFormatters('mi').formatCostPerDistance(0.2)).toBe('€0.32 per mi');
});

it.each([
  [999.5, '€999.50'],
  [2914.4, '€2,914'],
])('formats a total of %d as %s', (amount, expected) => {
  expect(createFormatters().formatTotal(amount)).toBe(expected);
});
