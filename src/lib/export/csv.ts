import Papa from 'papaparse';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Hides the error of a unit conversion, and loses nothing that anyone typed. */
const MAX_FRACTION_DIGITS = 9;
const MAX_SIGNIFICANT_DIGITS = 14;

/**
 * Text that a spreadsheet would evaluate, or strip of a leading zero. Leading apostrophes match
 * too, so that the escaping apostrophe can be removed again without ambiguity.
 */
const UNSAFE_TEXT = /^'*([=+\-@\t\r]|0\d+$)/;

export type CsvColumn<Item> = [header: string, getValue: (item: Item) => string | number | null];

function formatNumber(value: number, decimalSeparator: string): string {
  const roundedValue = Number(value.toFixed(MAX_FRACTION_DIGITS));
  const text = String(Number(roundedValue.toPrecision(MAX_SIGNIFICANT_DIGITS)));
  return text.replace('.', decimalSeparator);
}

/** Returns a CSV file as a spreadsheet expects it in a region that has `decimalSeparator`. */
export function createCsv<Item>(
  columns: CsvColumn<Item>[],
  items: Item[],
  decimalSeparator: string,
): string {
  const hasDecimalComma = decimalSeparator === ',';
  const fields = columns.map(([header]) => header);
  const data = items.map((item) =>
    columns.map(([, getValue]) => {
      const value = getValue(item);
      return typeof value === 'number' ? formatNumber(value, hasDecimalComma ? ',' : '.') : value;
    }),
  );
  const options = { delimiter: hasDecimalComma ? ';' : ',', escapeFormulae: UNSAFE_TEXT };
  return `${BYTE_ORDER_MARK}${Papa.unparse([fields, ...data], options)}\r\n`;
}

/** Removes the apostrophe that `createCsv` puts before unsafe text. */
export function unescapeSpreadsheetText(text: string): string {
  return text.startsWith("'") && UNSAFE_TEXT.test(text) ? text.slice(1) : text;
}
