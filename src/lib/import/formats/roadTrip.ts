import { joinDetails } from '../../text';
import { createCellError, getCode, readKeyword } from '../cells';
import type { ImportFormat, TableLayout, TableRow } from '../format';
import {
  findCostCategory,
  findDistanceUnit,
  findQuantityUnit,
  type QuantityUnit,
} from '../keywords';

function readQuantityUnit(row: TableRow): QuantityUnit | undefined {
  const text = row.getText('quantityUnit');
  const unit = findQuantityUnit(text);
  if (text && !unit) throw createCellError(row, 'quantityUnit', 'unknownValue');
  return unit;
}

const VEHICLE: TableLayout = {
  columns: { vehicle: ['Name'], distanceUnit: ['Odometer'], consumptionUnit: ['Units'] },
  optionalColumns: { currency: ['Home Currency'] },
};

const FUEL_RECORDS: TableLayout = {
  columns: {
    odometer: ['Odometer'],
    date: ['Date'],
    quantity: ['Fill Amount'],
    amount: ['Total Price'],
    partial: ['Partial Fill'],
  },
  optionalColumns: {
    distance: ['Trip Distance'],
    quantityUnit: ['Fill Units'],
    unitPrice: ['Price per Unit'],
    reset: ['Reset'],
    station: ['Location'],
    notes: ['Note'],
    currency: ['Currency Code'],
    tankNumber: ['Tank Number'],
  },
  describeRow: (row) => [
    {
      kind: 'refuel',
      fullTank: readKeyword(row, 'partial', { '': true, partial: false }),
      isPreviousRefuelMissing: readKeyword(row, 'reset', { '': false, reset: true }),
      distanceUnit: findDistanceUnit(row.getHeader('odometer')),
      quantityUnit: readQuantityUnit(row),
      tankId: String(getCode(row, 'tankNumber') || 0),
    },
  ],
};

const MAINTENANCE_RECORDS: TableLayout = {
  columns: { title: ['Description'], date: ['Date'], amount: ['Cost'], type: ['Type'] },
  optionalColumns: {
    subtype: ['Subtype'],
    location: ['Location'],
    notes: ['Note'],
    currency: ['Currency Code'],
  },
  describeRow: (row) => [
    {
      kind: 'cost',
      category: findCostCategory(`${row.getText('subtype')} ${row.getText('type')}`) ?? 'other',
      title: joinDetails([row.getText('title'), row.getText('location')]),
    },
  ],
};

export const ROAD_TRIP: ImportFormat = {
  id: 'road-trip',
  name: 'Road Trip',
  sectionMarker: /^([a-z ]+)$/i,
  layouts: [FUEL_RECORDS, MAINTENANCE_RECORDS, VEHICLE],
  vehicleLayout: VEHICLE,
};
