import { COLUMN_NAMES } from '../../export/columnNames';
import { unescapeSpreadsheetText } from '../../export/csv';
import { COST_CATEGORIES, TRIP_PURPOSES } from '../../vehicles/types';
import { readFlag, readKeyword } from '../cells';
import type { ImportFormat, TableLayout, TableRow } from '../format';
import { findDistanceUnit, findFuel, findQuantityUnit, type Fuel } from '../keywords';

function selectColumns(...keys: (keyof typeof COLUMN_NAMES)[]): TableLayout['columns'] {
  return Object.fromEntries(keys.map((key) => [key, [COLUMN_NAMES[key]]]));
}

/** The exported label of each value is the capitalised value. */
function readEnum<Value extends string>(
  row: TableRow,
  columnKey: string,
  values: readonly Value[],
): Value {
  return readKeyword(row, columnKey, Object.fromEntries(values.map((value) => [value, value])));
}

function readFuel(row: TableRow): Fuel | undefined {
  const text = row.getText('fuelType');
  return text ? (findFuel(text) ?? 'other') : undefined;
}

const COMMON_OPTIONAL_COLUMNS = selectColumns('vehicle', 'plate', 'fuelType', 'notes');

const REFUELS: TableLayout = {
  columns: {
    ...selectColumns('date', 'odometer', 'quantity', 'fullTank'),
    amount: [COLUMN_NAMES.totalPrice],
  },
  optionalColumns: {
    ...COMMON_OPTIONAL_COLUMNS,
    ...selectColumns('energy', 'isPreviousRefuelMissing', 'station'),
  },
  describeRow: (row) => [
    {
      kind: 'refuel',
      fullTank: readFlag(row, 'fullTank'),
      isPreviousRefuelMissing: readFlag(row, 'isPreviousRefuelMissing'),
      distanceUnit: findDistanceUnit(row.getHeader('odometer')),
      ...(row.getText('energy')
        ? { fuel: 'electric', quantityKey: 'energy' }
        : { fuel: readFuel(row), quantityUnit: findQuantityUnit(row.getHeader('quantity')) }),
    },
  ],
};

const TRIPS: TableLayout = {
  columns: selectColumns('date', 'fromPlace', 'toPlace', 'odoStart', 'odoEnd', 'purpose'),
  optionalColumns: COMMON_OPTIONAL_COLUMNS,
  describeRow: (row) => [
    {
      kind: 'trip',
      purpose: readEnum(row, 'purpose', TRIP_PURPOSES),
      distanceUnit: findDistanceUnit(row.getHeader('odoStart')),
      fuel: readFuel(row),
    },
  ],
};

const COSTS: TableLayout = {
  // Without the vehicle, any bank statement would match.
  columns: selectColumns('date', 'vehicle', 'category', 'amount'),
  optionalColumns: COMMON_OPTIONAL_COLUMNS,
  describeRow: (row) => [
    { kind: 'cost', category: readEnum(row, 'category', COST_CATEGORIES), fuel: readFuel(row) },
  ],
};

export const SENNIGHT: ImportFormat = {
  id: 'sennight',
  name: 'Sennight',
  layouts: [REFUELS, TRIPS, COSTS],
  unescapeText: unescapeSpreadsheetText,
};
