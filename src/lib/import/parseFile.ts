import { forEachInBatches } from './batches';
import { type CsvRow, iterateCsvRows, normalizeCsvText } from './csvRows';
import type { ImportFormat } from './format';
import { DRIVVO } from './formats/drivvo';
import { FUELIO } from './formats/fuelio';
import { FUELLY } from './formats/fuelly';
import { ROAD_TRIP } from './formats/roadTrip';
import { SENNIGHT } from './formats/sennight';
import { SPRITMONITOR } from './formats/spritmonitor';
import { ImportRefusal } from './problems';
import { findTables, type ParsedFile } from './tables';

export const MAX_FILE_MEGABYTES = 20;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_LINE_COUNT = 500_000;
const MAX_MALFORMED_ROW_COUNT = 100;

/** The header of the first records must lie within this many characters. */
const DETECTION_LENGTH = 8000;
const DELIMITERS = [',', ';', '\t', '|'];

/** The formats with the most general column names come last. */
const FORMATS = [DRIVVO, FUELIO, FUELLY, ROAD_TRIP, SPRITMONITOR, SENNIGHT];

type SourceFile = { size: number; readText: () => Promise<string> };

function detectFormat(text: string): { format: ImportFormat; delimiter: string } {
  const leadingText = normalizeCsvText(text.slice(0, DETECTION_LENGTH));
  for (const delimiter of DELIMITERS) {
    const rows = [...iterateCsvRows(leadingText, delimiter)];
    const format = FORMATS.find((candidate) =>
      findTables(rows, candidate).tables.some(({ layout }) => layout.describeRow),
    );
    if (format) return { format, delimiter };
  }
  if (text.trim() === '') throw new ImportRefusal({ code: 'emptyFile' });
  throw new ImportRefusal({ code: text.includes('\0') ? 'notText' : 'unknownFormat' });
}

/**
 * Reads `file`, recognises its format and splits it into tables, or rejects with an
 * `ImportRefusal`. `onProgress` receives the parsed fraction of the text after each row.
 */
export async function parseFile(
  file: SourceFile,
  onProgress?: (fraction: number) => void,
): Promise<ParsedFile> {
  if (file.size > MAX_FILE_BYTES) throw new ImportRefusal({ code: 'tooLarge' });
  const rawText = await file.readText().catch((cause: unknown) => {
    throw new ImportRefusal({ code: 'unreadable' }, { cause });
  });
  const { format, delimiter } = detectFormat(rawText);

  const text = normalizeCsvText(rawText);
  if (text.split('\n', MAX_LINE_COUNT + 1).length > MAX_LINE_COUNT) {
    throw new ImportRefusal({ code: 'tooManyLines' });
  }

  const rows: CsvRow[] = [];
  let malformedRowCount = 0;
  await forEachInBatches(iterateCsvRows(text, delimiter), (row) => {
    if (row.isMalformed) malformedRowCount += 1;
    if (malformedRowCount > MAX_MALFORMED_ROW_COUNT) {
      throw new ImportRefusal({ code: 'tooManyMalformedRows' });
    }
    rows.push(row);
    onProgress?.(row.endOffset / text.length);
  });
  return { format, delimiter, ...findTables(rows, format) };
}
