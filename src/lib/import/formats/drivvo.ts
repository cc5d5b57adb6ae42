// Drivvo translates its headers and repeats some, so all columns are located by index.
import { joinDetails } from '../../text';
import type { CostCategory } from '../../vehicles/types';
import { readFlag } from '../cells';
import type { ImportFormat, RefuelDescription, TableLayout, TableRow } from '../format';
import { findCostCategory, findDistanceUnit, findFuel, findQuantityUnit } from '../keywords';

const REFUEL_SECTION = /^(refuel|reabastec|abastec)/i;
const SERVICE_SECTION = /^servi[cç]/i;
const EXPENSE_SECTION = /^(expense|gasto|despesa)/i;
const VEHICLE_SECTION = /^(vehicle|veh[ií]culo|ve[ií]culo)/i;

/** A row has room for three fuels. Their column keys end in these. */
const FUEL_SUFFIXES = ['', '2', '3'];
const NO_QUANTITY = /^[0.,]*(\s|$)/;

/** The columns whose indexes differ between the older and the newer, wider layout. */
type Version = { minColumnCount: number; optionalColumns: Record<string, number> };

function describeFuel(row: TableRow, keySuffix: string): RefuelDescription {
  return {
    kind: 'refuel',
    fullTank: readFlag(row, `fullTank${keySuffix}`),
    fuel: findFuel(row.getText(`fuel${keySuffix}`)),
    distanceUnit: findDistanceUnit(row.getHeader('odometer')),
    quantityUnit: findQuantityUnit(row.getHeader('unitPrice')),
    quantityKey: `quantity${keySuffix}`,
    amountKey: `amount${keySuffix}`,
  };
}

function describeRefuels(row: TableRow): RefuelDescription[] {
  const [firstSuffix = '', ...otherSuffixes] = FUEL_SUFFIXES.filter(
    (suffix) => !NO_QUANTITY.test(row.getText(`quantity${suffix}`)),
  );
  const firstRefuel = describeFuel(row, firstSuffix);
  const otherRefuels = otherSuffixes.map((suffix) => {
    const refuel = describeFuel(row, suffix);
    // Only a recognised fuel tells which tank it went into.
    return refuel.fuel ? refuel : { ...refuel, tankId: `fuel${suffix}` };
  });
  return [firstRefuel, ...otherRefuels];
}

function createRefuelLayout({ minColumnCount, optionalColumns }: Version): TableLayout {
  return {
    matchesStart: ({ section, columnCount }) =>
      REFUEL_SECTION.test(section) && columnCount >= minColumnCount,
    columns: { odometer: 0, date: 1, fuel: 2, unitPrice: 3, amount: 4, quantity: 5, fullTank: 6 },
    optionalColumns,
    describeRow: describeRefuels,
  };
}

function createCostLayout(
  sectionName: RegExp,
  defaultCategory: CostCategory,
  { minColumnCount, optionalColumns }: Version,
): TableLayout {
  return {
    matchesStart: ({ section, columnCount }) =>
      sectionName.test(section) && columnCount >= minColumnCount,
    columns: { date: 1, amount: 2, type: 3 },
    optionalColumns: { location: 4, ...optionalColumns },
    describeRow: (row) => [
      {
        kind: 'cost',
        category: findCostCategory(row.getText('type')) ?? defaultCategory,
        title: joinDetails(['type', 'title', 'location'].map(row.getText)),
      },
    ],
  };
}

const EXTRA_FUEL_COLUMNS = {
  fuel2: 7,
  amount2: 9,
  quantity2: 10,
  fullTank2: 11,
  fuel3: 12,
  amount3: 14,
  quantity3: 15,
  fullTank3: 16,
};

const VEHICLE: TableLayout = {
  matchesStart: ({ section }) => VEHICLE_SECTION.test(section),
  columns: { vehicle: 0, model: 1 },
  optionalColumns: { plate: ['Plate', 'License plate', 'Placa'] },
};

export const DRIVVO: ImportFormat = {
  id: 'drivvo',
  name: 'Drivvo',
  sectionMarker: /^#+\s*([^:]+)$/,
  vehicleLayout: VEHICLE,
  layouts: [
    VEHICLE,
    createRefuelLayout({
      minColumnCount: 29,
      optionalColumns: { ...EXTRA_FUEL_COLUMNS, station: 23, notes: 27, vehicle: 29 },
    }),
    createRefuelLayout({
      minColumnCount: 17,
      optionalColumns: { ...EXTRA_FUEL_COLUMNS, station: 18, notes: 20 },
    }),
    createRefuelLayout({ minColumnCount: 7, optionalColumns: {} }),
    createCostLayout(EXPENSE_SECTION, 'other', {
      minColumnCount: 11,
      optionalColumns: { notes: 8, title: 9, vehicle: 11 },
    }),
    createCostLayout(EXPENSE_SECTION, 'other', {
      minColumnCount: 4,
      optionalColumns: { notes: 6 },
    }),
    createCostLayout(SERVICE_SECTION, 'service', {
      minColumnCount: 10,
      optionalColumns: { notes: 7, title: 8, vehicle: 10 },
    }),
    createCostLayout(SERVICE_SECTION, 'service', {
      minColumnCount: 4,
      optionalColumns: { notes: 5 },
    }),
  ],
};
