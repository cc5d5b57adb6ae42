import { normalizeText } from '../text';
import type { TableRow } from './format';
import { type CellProblem, RowError } from './problems';

// Drivvo writes its flags in the language of the phone.
const TRUE_WORDS =
  '1 true yes y wahr ja si sim oui tak ano da igen evet kyllä jah taip ya có да так ναι はい 是 예 نعم כן ใช่';
const FALSE_WORDS =
  '0 false no n falsch nein nee nej nei não non nie ne nu nem hayır ei tidak không нет ні не όχι いいえ 否 아니요 لا לא ไม่';

const FLAGS: Record<string, boolean> = Object.fromEntries([
  ['', false],
  ...TRUE_WORDS.split(' ').map((word) => [normalizeText(word), true]),
  ...FALSE_WORDS.split(' ').map((word) => [normalizeText(word), false]),
]);

/** An empty cell is reported as such, whatever `code` is. */
export function createCellError(
  row: TableRow,
  columnKey: string,
  code: CellProblem['code'],
): RowError {
  const value = row.getText(columnKey);
  return new RowError({ code: value ? code : 'empty', column: row.getHeader(columnKey), value });
}

/** Returns a cell that holds a numeric code, or NaN if it is empty or not a number. */
export function getCode(row: TableRow | undefined, columnKey: string): number {
  return parseInt(row?.getText(columnKey) ?? '', 10);
}

/** Returns the value of a cell's keyword. The keys of `valuesByKeyword` are in lower case. */
export function readKeyword<Value>(
  row: TableRow,
  columnKey: string,
  valuesByKeyword: Record<string, Value>,
): Value {
  const text = normalizeText(row.getText(columnKey));
  // A spreadsheet can save the code 1 as "1.0" or "1,00".
  const keyword = /^\d/.test(text) ? String(Number(text.replace(',', '.'))) : text;
  const value = Object.hasOwn(valuesByKeyword, keyword) ? valuesByKeyword[keyword] : undefined;
  if (value === undefined) throw createCellError(row, columnKey, 'unknownValue');
  return value;
}

/** An empty cell is false. */
export function readFlag(row: TableRow, columnKey: string): boolean {
  return readKeyword(row, columnKey, FLAGS);
}
