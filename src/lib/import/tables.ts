import type { CsvRow } from './csvRows';
import type { GetRelatedRows, ImportFormat, TableLayout, TableRow } from './format';
import { type HeaderMatch, matchHeader } from './headers';
import type { Skip } from './problems';

export type Table = HeaderMatch & { header: CsvRow; rows: CsvRow[] };

/** A file whose structure is known and whose cells are still text. */
export type ParsedFile = {
  format: ImportFormat;
  delimiter: string;
  tables: Table[];
  skippedSections: Skip[];
};

/** The rows before the first marker form a section with an empty name. */
type Section = { name: string; line: number; rows: CsvRow[] };

function splitSections(rows: CsvRow[], { sectionMarker }: ImportFormat): Section[] {
  const sections: Section[] = [{ name: '', line: 1, rows: [] }];
  for (const row of rows) {
    const usedCells = row.cells.filter(Boolean);
    if (usedCells.length === 0) continue;
    const onlyCell = usedCells.length === 1 ? usedCells[0] : undefined;
    const name = onlyCell && sectionMarker?.exec(onlyCell)?.[1];
    if (name) sections.push({ name, line: row.line, rows: [] });
    else sections.at(-1)?.rows.push(row);
  }
  return sections;
}

/** Rows above the first header, such as a title, belong to no table. */
function splitTables({ name, rows }: Section, format: ImportFormat): Table[] {
  const tables: Table[] = [];
  for (const [index, row] of rows.entries()) {
    const currentTable = tables.at(-1);
    // Columns that are located by index accept any text as a header, so only the first one counts.
    const match = currentTable?.layout.matchesStart
      ? null
      : matchHeader(row, { format, section: name, nextRow: rows[index + 1] });
    if (match) tables.push({ ...match, header: row, rows: [] });
    else currentTable?.rows.push(row);
  }
  return tables;
}

/** Returns the tables of `format` in `rows`, and the sections that hold other data. */
export function findTables(
  rows: CsvRow[],
  format: ImportFormat,
): Pick<ParsedFile, 'tables' | 'skippedSections'> {
  const skippedSections: Skip[] = [];
  const tables = splitSections(rows, format).flatMap((section) => {
    const sectionTables = splitTables(section, format);
    const hasDataRows = section.rows.length > 1;
    if (section.name && hasDataRows && sectionTables.length === 0) {
      const { name, line } = section;
      skippedSections.push({ code: 'unsupportedSection', section: name, line });
    }
    return sectionTables;
  });
  return { tables, skippedSections };
}

/** Whether the cells of `row` can be trusted to lie under their headers. */
export function isRowAligned({ header }: Table, row: CsvRow): boolean {
  return row.isMalformed
    ? row.cells.length === header.cells.length
    : !row.cells.slice(header.cells.length).some(Boolean);
}

export function createTableRow({ format }: ParsedFile, table: Table, row: CsvRow): TableRow {
  const getCell = ({ cells }: CsvRow, columnKey: string): string =>
    cells[table.columnIndexes.get(columnKey) ?? -1] ?? '';
  return {
    line: row.line,
    getHeader: (columnKey) => getCell(table.header, columnKey),
    getText: (columnKey) => {
      const text = getCell(row, columnKey);
      return format.unescapeText?.(text) ?? text;
    },
  };
}

export function createRelatedRowsGetter(file: ParsedFile, table: Table): GetRelatedRows {
  const rowsByLayout = new Map<TableLayout, TableRow[]>();

  function findRows(layout: TableLayout): TableRow[] {
    const candidates = file.tables.filter((candidate) => candidate.layout === layout);
    const relatedTable =
      candidates.findLast(({ header }) => header.line < table.header.line) ?? candidates[0];
    return relatedTable?.rows.map((row) => createTableRow(file, relatedTable, row)) ?? [];
  }

  return (layout) => {
    const rows = rowsByLayout.get(layout) ?? findRows(layout);
    rowsByLayout.set(layout, rows);
    return rows;
  };
}
