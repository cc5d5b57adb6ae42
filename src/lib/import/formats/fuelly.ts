import { readFlag, readKeyword } from '../cells';
import type { ImportFormat, RecordDescription, TableLayout } from '../format';
import { findCostCategory, findDistanceUnit, findQuantityUnit } from '../keywords';
import { RowError } from '../problems';

const APP_RECORD_KINDS = { gas: 'refuel', fuel: 'refuel', service: 'cost' };

const APP_FILL_LEVELS = {
  full: { fullTank: true },
  reset: { fullTank: true, isPreviousRefuelMissing: true },
  partial: { fullTank: false },
  '': { fullTank: false },
};

function describeCost(type: string, services: string): RecordDescription {
  if (type.toLowerCase() === 'sold') throw new RowError({ code: 'income' });
  const category = findCostCategory(`${services} ${type}`) ?? 'other';
  return { kind: 'cost', category, title: services || (category === 'other' ? type : '') };
}

const WEBSITE_FUEL_UPS: TableLayout = {
  columns: {
    date: ['fuelup_date'],
    odometer: ['odometer'],
    quantity: ['gallons', 'litres', 'liters'],
    unitPrice: ['price'],
    partial: ['partial_fuelup'],
  },
  optionalColumns: {
    vehicle: ['car_name'],
    distance: ['miles', 'km'],
    missed: ['missed_fuelup'],
    station: ['brand'],
    notes: ['notes'],
  },
  describeRow: (row) => [
    {
      kind: 'refuel',
      fullTank: !readFlag(row, 'partial'),
      isPreviousRefuelMissing: readFlag(row, 'missed'),
      distanceUnit: findDistanceUnit(row.getHeader('distance')),
      quantityUnit: findQuantityUnit(row.getHeader('quantity')),
    },
  ],
};

const WEBSITE_SERVICES: TableLayout = {
  columns: { date: ['service_date'], amount: ['price'], type: ['service_type'] },
  optionalColumns: { vehicle: ['car_name'], services: ['sub_service_types'], notes: ['notes'] },
  describeRow: (row) => [describeCost(row.getText('type'), row.getText('services'))],
};

/** Refuels and services share this table. */
const APP_RECORDS: TableLayout = {
  matchesStart: ({ nextRowCells: [type = ''] }) =>
    Object.hasOwn(APP_RECORD_KINDS, type.toLowerCase()),
  columns: {
    type: 0,
    consumption: 1,
    date: 2,
    time: 3,
    vehicle: 4,
    odometer: 5,
    fillLevel: 6,
    unitPrice: 7,
    quantity: 8,
    amount: 9,
    station: 12,
    notes: 16,
  },
  optionalColumns: { services: ['Services'] },
  describeRow: (row) => {
    if (readKeyword(row, 'type', APP_RECORD_KINDS) === 'cost') {
      return [describeCost(row.getText('type'), row.getText('services'))];
    }
    return [
      {
        kind: 'refuel',
        ...readKeyword(row, 'fillLevel', APP_FILL_LEVELS),
        distanceUnit: findDistanceUnit(row.getHeader('consumption')),
        quantityUnit:
          findQuantityUnit(row.getHeader('quantity')) ??
          findQuantityUnit(row.getHeader('consumption')),
      },
    ];
  },
};

export const FUELLY: ImportFormat = {
  id: 'fuelly',
  name: 'Fuelly',
  layouts: [WEBSITE_FUEL_UPS, WEBSITE_SERVICES, APP_RECORDS],
};
