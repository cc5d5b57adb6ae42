import type { NumberFormatters } from '../locale/numberFormatters';
import type { Region } from '../locale/region';
import type { Settings } from '../settings/settings';
import { createQuantityField, type NumberField } from '../vehicles/numberFields';
import { type DisplayUnit, DISTANCE_UNITS } from '../vehicles/units';

const MAX_FRACTION_DIGITS = 4;

/** Converts between a rate per kilometre and the text of a rate per `distanceUnit`. */
export function createRateField(region: Region, distanceUnit: DisplayUnit): NumberField {
  return createQuantityField(region, { ...distanceUnit, factor: 1 / distanceUnit.factor });
}

/** "€0.30 per km" or "$0.725 per mi": official rates have fractions of a cent. */
export function formatRate(
  ratePerKm: number,
  { unit, currency }: Settings,
  { formatMoney }: NumberFormatters,
): string {
  const { factor, symbol } = DISTANCE_UNITS[unit];
  const rate = Number((ratePerKm * factor).toFixed(MAX_FRACTION_DIGITS));
  const fractionDigits =
    [2, 3].find((digitCount) => Number(rate.toFixed(digitCount)) === rate) ?? MAX_FRACTION_DIGITS;
  return `${formatMoney(rate, currency, fractionDigits)} per ${symbol}`;
}
