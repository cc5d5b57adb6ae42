import type { DistanceUnit } from '../../settings/settings';
import type { CostCategory } from '../../vehicles/types';
import { getCode, readFlag } from '../cells';
import type { ImportFormat, TableLayout, TableRow } from '../format';
import {
  findCostCategory,
  findDistanceUnit,
  findQuantityUnit,
  type Fuel,
  type QuantityUnit,
} from '../keywords';
import { RowError } from '../problems';

const DISTANCE_UNITS_BY_CODE: Record<number, DistanceUnit> = { 0: 'km', 1: 'mi' };

const QUANTITY_UNITS_BY_CODE: Record<number, QuantityUnit> = {
  0: 'litres',
  1: 'usGallons',
  2: 'ukGallons',
  4: 'unsupported',
};

/** By the hundreds digit of a fuel type. */
const FUELS_BY_GROUP: Record<number, Fuel> = {
  1: 'petrol',
  2: 'diesel',
  3: 'other',
  4: 'lpg',
  5: 'cng',
  6: 'electric',
};

/** The built-in categories, whose names are translated. */
const CATEGORIES_BY_ID: Record<number, CostCategory> = {
  1: 'service',
  2: 'service',
  4: 'tax',
  5: 'parking',
  7: 'toll',
  31: 'insurance',
};

function findFuelByCode(row: TableRow | undefined, columnKey: string): Fuel | undefined {
  return FUELS_BY_GROUP[Math.floor(getCode(row, columnKey) / 100)];
}

function findTankUnit(
  row: TableRow,
  vehicle: TableRow | undefined,
  tankNumber: number,
): QuantityUnit | undefined {
  // The header names the unit of the first tank only, and not always the kind of gallon.
  const headerUnit = tankNumber === 1 ? findQuantityUnit(row.getHeader('quantity')) : undefined;
  if (headerUnit && headerUnit !== 'gallons') return headerUnit;
  return QUANTITY_UNITS_BY_CODE[getCode(vehicle, `tank${tankNumber}Unit`)] ?? headerUnit;
}

const VEHICLE: TableLayout = {
  columns: { vehicle: ['Name'], distanceUnit: ['DistUnit'], tank1Unit: ['FuelUnit'] },
  optionalColumns: {
    plate: ['Plate'],
    tank2Unit: ['FuelUnitTank2'],
    tank1Fuel: ['Tank1Type'],
    tank2Fuel: ['Tank2Type'],
  },
};

const LOG: TableLayout = {
  columns: {
    date: ['Data', 'Date'],
    odometer: ['Odo'],
    quantity: ['Fuel', 'kg', 'kWh', 'm3'],
    fullTank: ['Full'],
  },
  optionalColumns: {
    amount: ['Price'],
    unitPrice: ['VolumePrice'],
    station: ['City'],
    notes: ['Notes'],
    missed: ['Missed'],
    tankNumber: ['TankNumber'],
    fuel: ['FuelType'],
    excludedDistance: ['ExcludeDistance'],
  },
  describeRow: (row, getRelatedRows) => {
    const [vehicle] = getRelatedRows(VEHICLE);
    const tankNumber = getCode(row, 'tankNumber') || 1;
    // A distance driven on other fuel. The odometer includes it, so the figure would be too low.
    const hasExcludedDistance = getCode(row, 'excludedDistance') > 0;
    return [
      {
        kind: 'refuel',
        // The code 2 comes with an estimated tank level instead of a full tank.
        fullTank: getCode(row, 'fullTank') !== 2 && readFlag(row, 'fullTank'),
        isPreviousRefuelMissing: readFlag(row, 'missed') || hasExcludedDistance,
        distanceUnit:
          findDistanceUnit(row.getHeader('odometer')) ??
          DISTANCE_UNITS_BY_CODE[getCode(vehicle, 'distanceUnit')],
        quantityUnit: findTankUnit(row, vehicle, tankNumber),
        fuel: findFuelByCode(row, 'fuel') ?? findFuelByCode(vehicle, `tank${tankNumber}Fuel`),
        tankId: String(tankNumber),
      },
    ];
  },
};

const COST_CATEGORIES: TableLayout = { columns: { categoryId: ['CostTypeID'], name: ['Name'] } };

const COSTS: TableLayout = {
  columns: { title: ['CostTitle'], date: ['Date'], categoryId: ['CostTypeID'], amount: ['Cost'] },
  optionalColumns: { notes: ['Notes'], isTemplate: ['isTemplate'], isIncome: ['isIncome'] },
  describeRow: (row, getRelatedRows) => {
    if (readFlag(row, 'isTemplate')) throw new RowError({ code: 'template' });
    if (readFlag(row, 'isIncome')) throw new RowError({ code: 'income' });
    const categoryId = getCode(row, 'categoryId');
    const categoryRow = getRelatedRows(COST_CATEGORIES).find(
      (candidate) => getCode(candidate, 'categoryId') === categoryId,
    );
    const category =
      CATEGORIES_BY_ID[categoryId] ?? findCostCategory(categoryRow?.getText('name') ?? '');
    return [{ kind: 'cost', category: category ?? 'other', title: row.getText('title') }];
  },
};

export const FUELIO: ImportFormat = {
  id: 'fuelio',
  name: 'Fuelio',
  sectionMarker: /^##\s*(.+)/,
  layouts: [VEHICLE, LOG, COST_CATEGORIES, COSTS],
  vehicleLayout: VEHICLE,
};
