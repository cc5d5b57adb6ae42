import { parseNumber, parseUngroupedNumber } from '../locale/parseNumber';
import { createCellError } from './cells';
import type { TableRow } from './format';
import type { Notation, ResolveQuestion } from './questions';

type DecimalSeparator = Notation['decimalSeparator'];

const MAX_VALUE = 999_999_999;
const CURRENCY_SYMBOL = /[A-Z]{0,2}\$|[€£¥₹₽₩₺₪₱₴฿]|(Rs|kr)\.?|zł|Kč/;
const THREE_DIGIT_GROUP = /[.,]\d{3}(?!\d)/;
const EXPONENT_NUMBER = /^\d+([.,]\d+)?e[+-]?\d+$/i;

function parseWithSeparator(text: string, decimalSeparator: DecimalSeparator): number | null {
  if (EXPONENT_NUMBER.test(text)) return Number(text.replace(',', '.'));
  const groupingSeparator = decimalSeparator === '.' ? ',' : '.';
  return parseNumber(text.replace(CURRENCY_SYMBOL, ''), { groupingSeparator });
}

/** Whether `text` is like `1,234`, whose separator can group digits or start the fraction. */
function isAmbiguous(text: string): boolean {
  if (!THREE_DIGIT_GROUP.test(text)) return false;
  return parseWithSeparator(text, '.') !== parseWithSeparator(text, ',');
}

/** Returns the last separator of `text`, unless it repeats and therefore groups digits. */
function findLastSeparator(text: string): DecimalSeparator | undefined {
  const separator = text.lastIndexOf('.') > text.lastIndexOf(',') ? '.' : ',';
  return text.includes(separator) && text.indexOf(separator) === text.lastIndexOf(separator)
    ? separator
    : undefined;
}

/** Returns the decimal separator that `text` proves, if any. */
export function findDecimalSeparator(text: string): DecimalSeparator | undefined {
  const separator = findLastSeparator(text);
  if (!separator || parseWithSeparator(text, separator) === null) return undefined;
  return isAmbiguous(text) ? undefined : separator;
}

function validateNumber(row: TableRow, columnKey: string, value: number | null): number {
  const text = row.getText(columnKey);
  if (value === null) {
    throw createCellError(row, columnKey, /^-\D?\d/.test(text) ? 'negative' : 'notANumber');
  }
  if (value > MAX_VALUE) throw createCellError(row, columnKey, 'tooLarge');
  return value;
}

/** Reads a non-negative number, which can have digit grouping and a currency symbol. */
export function readNumber(
  row: TableRow,
  columnKey: string,
  resolveQuestion: ResolveQuestion,
): number {
  const text = row.getText(columnKey);
  const decimalSeparator = isAmbiguous(text)
    ? resolveQuestion({ topic: 'decimalSeparator', line: row.line, value: text })
    : '.';
  return validateNumber(row, columnKey, parseWithSeparator(text, decimalSeparator));
}

/** Reads a positive quantity of fuel. No tank holds thousands, so `17,743` has a fraction. */
export function readQuantity(row: TableRow, columnKey: string): number {
  const text = row.getText(columnKey);
  const value = parseUngroupedNumber(text) ?? parseWithSeparator(text, '.');
  if (value === 0) throw createCellError(row, columnKey, 'zero');
  return validateNumber(row, columnKey, value);
}
