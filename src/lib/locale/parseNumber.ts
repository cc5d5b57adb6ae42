import type { Region } from './region';

const UNGROUPED_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_NUMBER = /^[1-9]\d{0,2}([.,\s'’])(?:\d{2,3}\1)*\d{3}(?:([.,])\d*)?$/;

/** Parses a non-negative number with a decimal point or comma and no grouping; null otherwise. */
export function parseUngroupedNumber(text: string): number | null {
  const trimmedText = text.trim();
  return UNGROUPED_NUMBER.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

/**
 * Parses a non-negative number that may have digit grouping; null if `text` is not one.
 * In an ambiguous text such as `10,500`, the separator groups only if it does so in `region`.
 */
export function parseNumber(
  text: string,
  region: Pick<Region, 'groupingSeparator'>,
): number | null {
  const ungroupedValue = parseUngroupedNumber(text);
  const [, groupingSeparator, decimalSeparator] = GROUPED_NUMBER.exec(text.trim()) ?? [];
  if (!groupingSeparator || groupingSeparator === decimalSeparator) return ungroupedValue;
  if (ungroupedValue !== null && groupingSeparator !== region.groupingSeparator) {
    return ungroupedValue;
  }
  return parseUngroupedNumber(text.replaceAll(groupingSeparator, ''));
}
