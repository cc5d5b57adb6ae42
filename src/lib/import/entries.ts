import type { Instant } from '../dates/calendarDate';
import type { DistanceUnit } from '../settings/settings';
import { joinDetails, trimToNull } from '../text';
import type { CostItem, Refuel, Trip } from '../vehicles/types';
import { DISTANCE_UNITS, LITRES_PER_UK_GALLON, LITRES_PER_US_GALLON } from '../vehicles/units';
import { readDate } from './dates';
import type { RecordDescription, RefuelDescription, TableRow, TripDescription } from './format';
import type { Fuel, QuantityUnit } from './keywords';
import { readNumber, readQuantity } from './numbers';
import { RowError } from './problems';
import type { ResolveQuestion } from './questions';

export type ResolvedUnit = Exclude<QuantityUnit, 'gallons'>;

const QUANTITY_FACTORS: Record<ResolvedUnit, number> = {
  litres: 1,
  usGallons: LITRES_PER_US_GALLON,
  ukGallons: LITRES_PER_UK_GALLON,
  kilowattHours: 1,
  unsupported: 1,
};

/** These fuels are not sold by liquid volume, whatever the column's header says. */
const UNITS_BY_FUEL: Partial<Record<Fuel, QuantityUnit>> = {
  electric: 'kilowattHours',
  cng: 'unsupported',
  hydrogen: 'unsupported',
};

type CommonFields = {
  line: number;
  date: Instant;
  /** The price of a refuel or cost; 0 if the file gives none. */
  amount: number;
  notes: string | null;
  fuel: Fuel | undefined;
};

type RefuelFields = Pick<Refuel, 'litres' | 'fullTank' | 'isPreviousRefuelMissing' | 'station'> & {
  kind: 'refuel';
  /** In kilometres; 0 if the file gives none. */
  odometer: number;
  /** Since the previous refuel; 0 if the file gives none. */
  distanceKm: number;
  unit: ResolvedUnit;
  tankId: string;
};

type TripFields = Omit<Trip, 'id' | 'vehicleId' | 'date' | 'notes'> & { kind: 'trip' };

export type RefuelEntry = CommonFields & RefuelFields;
export type CostEntry = CommonFields & Pick<CostItem, 'category'> & { kind: 'cost' };

/** The values of one record, as far as its own row determines them. */
export type Entry = RefuelEntry | CostEntry | (CommonFields & TripFields);

type RowContext = { row: TableRow; resolveQuestion: ResolveQuestion };

function readKilometres(
  { row, resolveQuestion }: RowContext,
  columnKey: string,
  statedUnit: DistanceUnit | undefined,
): number {
  const distance = readNumber(row, columnKey, resolveQuestion);
  const cell = { line: row.line, value: row.getText(columnKey) };
  const unit = statedUnit ?? resolveQuestion({ topic: 'distanceUnit', ...cell });
  return distance * DISTANCE_UNITS[unit].factor;
}

function readOptionalNumber({ row, resolveQuestion }: RowContext, columnKey: string): number {
  return row.getText(columnKey) ? readNumber(row, columnKey, resolveQuestion) : 0;
}

function resolveUnit(
  { row, resolveQuestion }: RowContext,
  { fuel, quantityUnit, quantityKey = 'quantity' }: RefuelDescription,
): ResolvedUnit {
  const unit = (fuel && UNITS_BY_FUEL[fuel]) ?? quantityUnit;
  if (unit && unit !== 'gallons') return unit;
  const topic = unit ? 'gallonUnit' : 'volumeUnit';
  return resolveQuestion({ topic, line: row.line, value: row.getText(quantityKey) });
}

function readRefuelFields(
  context: RowContext,
  description: RefuelDescription,
): RefuelFields & { amount: number } {
  const { row } = context;
  const { distanceUnit, quantityKey = 'quantity', amountKey = 'amount' } = description;
  const quantity = readQuantity(row, quantityKey);
  const unit = resolveUnit(context, description);
  // An app derives a negative distance from readings that are out of order.
  const hasDistance = /^\d/.test(row.getText('distance'));
  // An app that has a distance column can log a refuel without a reading.
  const isReadingOmitted = row.getHeader('distance') !== '' && row.getText('odometer') === '';
  return {
    kind: 'refuel',
    odometer: isReadingOmitted ? 0 : readKilometres(context, 'odometer', distanceUnit),
    distanceKm: hasDistance ? readKilometres(context, 'distance', distanceUnit) : 0,
    litres: quantity * QUANTITY_FACTORS[unit],
    unit,
    amount: row.getText(amountKey)
      ? readOptionalNumber(context, amountKey)
      : readOptionalNumber(context, 'unitPrice') * quantity,
    fullTank: description.fullTank,
    isPreviousRefuelMissing: description.isPreviousRefuelMissing ?? false,
    station: trimToNull(row.getText('station')),
    tankId: description.tankId ?? (description.fuel === 'lpg' ? '2' : '1'),
  };
}

function readTripFields(context: RowContext, description: TripDescription): TripFields {
  const odoStart = readKilometres(context, 'odoStart', description.distanceUnit);
  const odoEnd = readKilometres(context, 'odoEnd', description.distanceUnit);
  if (odoEnd < odoStart) throw new RowError({ code: 'endBelowStart' });
  return {
    kind: 'trip',
    fromPlace: context.row.getText('fromPlace'),
    toPlace: context.row.getText('toPlace'),
    odoStart,
    odoEnd,
    purpose: description.purpose,
  };
}

/** Converts a row to stored units. Throws a `RowError` for the first cell that is not valid. */
export function readEntry(context: RowContext, description: RecordDescription): Entry {
  const { row, resolveQuestion } = context;
  const fields = {
    line: row.line,
    date: readDate(row, resolveQuestion),
    notes: trimToNull(row.getText('notes')),
    fuel: description.fuel,
  };
  switch (description.kind) {
    case 'refuel':
      return { ...fields, ...readRefuelFields(context, description) };
    case 'trip':
      return { ...fields, ...readTripFields(context, description), amount: 0 };
    case 'cost':
      return {
        ...fields,
        kind: 'cost',
        category: description.category,
        amount: readOptionalNumber(context, 'amount'),
        notes: trimToNull(joinDetails([description.title, fields.notes])),
      };
  }
}
