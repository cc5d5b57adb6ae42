import { normalizeText } from '../text';
import { forEachInBatches } from './batches';
import { type Entry, readEntry } from './entries';
import type { TableRow } from './format';
import { ImportRefusal, RowError, type Skip } from './problems';
import type { ResolveQuestion } from './questions';
import { createRelatedRowsGetter, createTableRow, isRowAligned, type ParsedFile } from './tables';

export const MAX_VEHICLE_COUNT = 50;
const CURRENCY_CODE = /\b[A-Z]{3}\b/;

/** The rows of one vehicle in file order. `name` and `plate` are empty if the file has none. */
export type VehicleRows = {
  name: string;
  plate: string;
  entries: Entry[];
  /** The ISO 4217 code of each line that states one. */
  currenciesByLine: Map<number, string>;
  /** The lines of refuels that took place but could not be read. */
  skippedRefuelLines: number[];
};

function findCurrency(row: TableRow, vehicleRow: TableRow | undefined): string | undefined {
  const [, headerSuffix = ''] = row.getHeader('amount').split('(');
  const text = row.getText('currency') || vehicleRow?.getText('currency') || headerSuffix;
  return CURRENCY_CODE.exec(text.toUpperCase())?.[0];
}

function findOrAddVehicle(
  vehiclesByName: Map<string, VehicleRows>,
  namingRow: TableRow,
): VehicleRows {
  const name = namingRow.getText('vehicle');
  const key = normalizeText(name);
  const vehicle = vehiclesByName.get(key) ?? {
    name,
    plate: namingRow.getText('plate'),
    entries: [],
    currenciesByLine: new Map(),
    skippedRefuelLines: [],
  };
  vehiclesByName.set(key, vehicle);
  return vehicle;
}

/** Whether the skipped `row` stands for fuel that was bought, unlike a caption or a zero entry. */
function isLostRefuel(row: TableRow, { reason }: RowError): boolean {
  if (!row.getHeader('quantity') || reason.code === 'zero') return false;
  return ['date', 'odometer', 'quantity'].filter(row.getText).length > 1;
}

/** Reads every data row of `file` into an entry of its vehicle, or into a skip. */
export async function readRows(
  file: ParsedFile,
  resolveQuestion: ResolveQuestion,
): Promise<{ vehicles: VehicleRows[]; skippedRows: Skip[] }> {
  const { vehicleLayout } = file.format;
  const vehiclesByName = new Map<string, VehicleRows>();
  const skippedRows: Skip[] = [];

  for (const table of file.tables) {
    const { describeRow } = table.layout;
    if (!describeRow) continue;
    const getRelatedRows = createRelatedRowsGetter(file, table);
    const vehicleRows = vehicleLayout ? getRelatedRows(vehicleLayout) : [];
    const vehicleRow = vehicleRows.length === 1 ? vehicleRows[0] : undefined;

    await forEachInBatches(table.rows, (csvRow) => {
      const row = createTableRow(file, table, csvRow);
      const namingRow = row.getText('vehicle') ? row : (vehicleRow ?? row);
      const vehicle = findOrAddVehicle(vehiclesByName, namingRow);
      try {
        if (!isRowAligned(table, csvRow)) throw new RowError({ code: 'malformedRow' });
        const entries = describeRow(row, getRelatedRows).map((description) =>
          readEntry({ row, resolveQuestion }, description),
        );
        vehicle.entries.push(...entries);
        const currency = findCurrency(row, vehicleRow);
        if (currency) vehicle.currenciesByLine.set(row.line, currency);
      } catch (error) {
        if (!(error instanceof RowError)) throw error;
        skippedRows.push({ ...error.reason, line: row.line });
        if (isLostRefuel(row, error)) vehicle.skippedRefuelLines.push(row.line);
      }
    });
  }

  const vehicles = [...vehiclesByName.values()].filter(({ entries }) => entries.length > 0);
  if (vehicles.length > MAX_VEHICLE_COUNT) throw new ImportRefusal({ code: 'tooManyVehicles' });
  return { vehicles, skippedRows };
}
