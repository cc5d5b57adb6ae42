import Papa from 'papaparse';

/** Bounds the search for the closing quote of a cell that spans lines. */
const MAX_ROW_LENGTH = 100_000;

export type CsvRow = {
  /** The 1-based line on which the row starts. */
  line: number;
  /** The offset in the text after the row. */
  endOffset: number;
  /** Trimmed. */
  cells: string[];
  /** Whether the quoting is invalid, so that `cells` are the line split at every delimiter. */
  isMalformed: boolean;
};

type ParsedRow = { cells: string[]; length: number; isMalformed: boolean };

function parseFirstRow(text: string, delimiter: string, escapeChar: string): ParsedRow | null {
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter,
    escapeChar,
    newline: '\n',
    preview: 1,
    fastMode: false,
  });
  if (errors.length > 0) return null;
  return { cells: data[0] ?? [], length: meta.cursor, isMalformed: false };
}

function parseRowAt(text: string, offset: number, delimiter: string): ParsedRow {
  const lineText = text.slice(offset, text.indexOf('\n', offset) + 1);
  const singleLineRow = parseFirstRow(lineText, delimiter, '"');
  if (singleLineRow) return singleLineRow;

  const followingText = text.slice(offset, offset + MAX_ROW_LENGTH);
  return (
    parseFirstRow(followingText, delimiter, '"') ??
    // Spritmonitor escapes quotes with a backslash.
    parseFirstRow(followingText, delimiter, '\\') ?? {
      cells: lineText.replaceAll('"', '').split(delimiter),
      length: lineText.length,
      isMalformed: true,
    }
  );
}

/** Removes byte-order marks and NULs, at which SQLite truncates, and ends every line with LF. */
export function normalizeCsvText(text: string): string {
  return `${text.replace(/[\uFEFF\0]/g, '').replace(/\r\n?/g, '\n')}\n`;
}

/**
 * Yields the rows of a result of `normalizeCsvText`. Each row is parsed separately, so
 * that a stray quote does not affect the rows after it.
 */
export function* iterateCsvRows(text: string, delimiter: string): Generator<CsvRow> {
  let line = 1;
  let offset = 0;
  while (offset < text.length) {
    const { cells: rawCells, length, isMalformed } = parseRowAt(text, offset, delimiter);
    const cells = rawCells.map((cell) => cell.trim());
    const endOffset = offset + length;
    yield { line, endOffset, cells, isMalformed };
    line += text.slice(offset, endOffset).split('\n').length - 1;
    offset = endOffset;
  }
}
