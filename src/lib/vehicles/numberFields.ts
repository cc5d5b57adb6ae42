import { createNumberFormatters } from '../locale/numberFormatters';
import { parseNumber, parseUngroupedNumber } from '../locale/parseNumber';
import type { Region } from '../locale/region';
import type { DisplayUnit } from './units';

const MAX_FIELD_VALUE = 999_999_999;
const MAX_TYPED_FRACTION_DIGITS = 4;
const CONVERSION_TOLERANCE = 1e-8;

export type NumberFieldError = 'missing' | 'notANumber' | 'tooLarge';

/** Converts between a stored value and the text of its form field. */
export type NumberField = {
  formatValue: (storedValue: number | undefined) => string;
  /** Returns `originalValue` if `text` is its formatted form, so that saving never rounds it. */
  parseText: (text: string, originalValue?: number) => number | NumberFieldError;
};

type FieldOptions = {
  /** The stored value of one displayed unit. */
  factor: number;
  isGrouped: boolean;
  /** For a value that is not an integer. */
  minFractionDigits?: number;
  /** For a value with more digits than anyone types, such as one entered in another unit. */
  roundedFractionDigits: number;
};

function createNumberField(region: Region, options: FieldOptions): NumberField {
  const { factor, isGrouped, minFractionDigits = 0, roundedFractionDigits } = options;
  const { formatNumber } = createNumberFormatters(
    isGrouped ? region : { ...region, groupingSeparator: '' },
  );

  function formatValue(storedValue: number | undefined): string {
    if (storedValue === undefined) return '';
    const value = storedValue / factor;
    const roundingError = Math.abs(value - Number(value.toFixed(MAX_TYPED_FRACTION_DIGITS)));
    const maxFractionDigits =
      roundingError < CONVERSION_TOLERANCE ? MAX_TYPED_FRACTION_DIGITS : roundedFractionDigits;
    return formatNumber(value, Number.isInteger(value) ? 0 : minFractionDigits, maxFractionDigits);
  }

  function parseText(text: string, originalValue?: number): number | NumberFieldError {
    if (text.trim() === '') return 'missing';
    if (originalValue !== undefined && text === formatValue(originalValue)) return originalValue;
    const value = isGrouped ? parseNumber(text, region) : parseUngroupedNumber(text);
    if (value === null) return 'notANumber';
    return value > MAX_FIELD_VALUE ? 'tooLarge' : value * factor;
  }

  return { formatValue, parseText };
}

export function createOdometerField(region: Region, { factor }: DisplayUnit): NumberField {
  return createNumberField(region, { factor, isGrouped: true, roundedFractionDigits: 1 });
}

export function createQuantityField(region: Region, { factor }: DisplayUnit): NumberField {
  return createNumberField(region, { factor, isGrouped: false, roundedFractionDigits: 3 });
}

export function createAmountField(region: Region): NumberField {
  return createNumberField(region, {
    factor: 1,
    isGrouped: true,
    minFractionDigits: 2,
    roundedFractionDigits: 2,
  });
}
