import type { Region } from './region';

const UNGROUPED_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_NUMBER = /^[1-9]\d{0,2}([.,\s'’])(?:\d{2,3}\1)*\d{3}(?:([.,])\d*)?$/;
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Replaces the digits and separators that an Arabic or Persian keypad types. */
function toLatinNotation(text: string): string {
  return text
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('\u066b', '.')
    .replaceAll('\u066c', ' ')
    .trim();
}

/** Parses a non-negative number with a decimal point or comma and no grouping; null otherwise. */
export function parseUngroupedNumber(text: string): number | null {
  const latinText = toLatinNotation(text);
  return UNGROUPED_NUMBER.test(latinText) ? Number(latinText.replace(',', '.')) : null;
}

/**
 * Parses a non-negative number that may have digit grouping; null if `text` is not one.
 * In an ambiguous text such as `10,500`, the separator groups only if it does so in `region`.
 */
export function parseNumber(
  text: string,
  region: Pick<Region, 'groupingSeparator'>,
): number | null {
  const latinText = toLatinNotation(text);
  const ungroupedValue = parseUngroupedNumber(latinText);
  const [, groupingSeparator, decimalSeparator] = GROUPED_NUMBER.exec(latinText) ?? [];
  if (!groupingSeparator || groupingSeparator === decimalSeparator) return ungroupedValue;
  if (ungroupedValue !== null && groupingSeparator !== region.groupingSeparator) {
    return ungroupedValue;
  }
  return parseUngroupedNumber(latinText.replaceAll(groupingSeparator, ''));
}
