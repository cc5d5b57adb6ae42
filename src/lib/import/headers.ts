import { normalizeText } from '../text';
import type { CsvRow } from './csvRows';
import type { ColumnLocator, ImportFormat, TableLayout } from './format';
import { ImportRefusal } from './problems';

/** With fewer matching columns, a header that lacks one more could belong to any table. */
const MIN_COLUMNS_TO_IDENTIFY = 3;

type HeaderContext = { format: ImportFormat; section: string; nextRow: CsvRow | undefined };

export type HeaderMatch = { layout: TableLayout; columnIndexes: Map<string, number> };

function normalizeName(name: string): string {
  return normalizeText(name).replace(/[(（].*|[\s_.-]/g, '');
}

/** Returns -1 if no name matches. */
function findColumnIndex(normalizedNames: string[], locator: ColumnLocator): number {
  if (typeof locator === 'number') return normalizedNames[locator] ? locator : -1;
  const acceptedNames = locator.map(normalizeName);
  return normalizedNames.findIndex((name) => acceptedNames.includes(name));
}

/**
 * Returns the layout of which `row` is the header, or null.
 * Throws an `ImportRefusal` if `row` is a header that lacks one required column.
 */
export function matchHeader(row: CsvRow, context: HeaderContext): HeaderMatch | null {
  const { format, section, nextRow } = context;
  if (row.cells.some((cell) => /^\d/.test(cell))) return null;

  const names = row.cells.map(normalizeName);
  const columnCount = [...row.cells, ''].indexOf('');
  const start = { section, columnCount, nextRowCells: nextRow?.cells ?? [] };
  let missingColumn: string | undefined;
  for (const layout of format.layouts) {
    if (layout.matchesStart?.(start) === false) continue;
    const locators = Object.values(layout.columns);
    const [missingLocator, ...otherMissingLocators] = locators.filter(
      (locator) => findColumnIndex(names, locator) < 0,
    );
    if (missingLocator === undefined) {
      const indexEntries = Object.entries({ ...layout.columns, ...layout.optionalColumns }).map(
        ([key, locator]) => [key, findColumnIndex(names, locator)] as const,
      );
      return { layout, columnIndexes: new Map(indexEntries) };
    }
    const isIdentified =
      otherMissingLocators.length === 0 && locators.length > MIN_COLUMNS_TO_IDENTIFY;
    if (isIdentified && Array.isArray(missingLocator)) missingColumn ??= missingLocator[0];
  }

  if (!missingColumn) return null;
  throw new ImportRefusal({
    code: 'missingColumn',
    source: format.name,
    line: row.line,
    column: missingColumn,
  });
}
