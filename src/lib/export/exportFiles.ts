import { lightFormat } from 'date-fns/lightFormat';
import { DIRECTION_LABELS } from '../calls/descriptions';
import type { CallEntry } from '../calls/types';
import { groupBy } from '../collections';
import type { Instant } from '../dates/calendarDate';
import type { RecordLists, VehicleLog } from '../import/vehicleLog';
import type { Settings, VolumeUnit } from '../settings/settings';
import { normalizeText } from '../text';
import { COST_CATEGORY_LABELS, FUEL_TYPE_LABELS, TRIP_PURPOSE_LABELS } from '../vehicles/labels';
import { getTripDistance } from '../vehicles/trips';
import type { CostItem, Refuel, Trip, Vehicle, WithVehicle } from '../vehicles/types';
import { DISTANCE_UNITS, getQuantityUnit, type UnitSettings } from '../vehicles/units';
import { COLUMN_NAMES } from './columnNames';
import { createCsv, type CsvColumn } from './csv';

export type ExportKind = 'calls' | keyof RecordLists;

export type ExportOptions = UnitSettings &
  Pick<Settings, 'currency'> & { decimalSeparator: string };

/** "gal" alone would leave the kind of gallon open. */
const VOLUME_SYMBOLS: Record<VolumeUnit, string> = { litres: 'L', usGallons: 'US gal' };

function formatDateTime(instant: Instant): string {
  return lightFormat(instant, 'yyyy-MM-dd HH:mm:ss');
}

function formatFlag(flag: boolean): string {
  return flag ? 'Yes' : 'No';
}

function createDistanceColumn<Item>(
  name: string,
  { unit }: ExportOptions,
  getKilometres: (item: Item) => number,
): CsvColumn<Item> {
  const { symbol, factor } = DISTANCE_UNITS[unit];
  return [`${name} (${symbol})`, (item) => getKilometres(item) / factor];
}

function listTripColumns(options: ExportOptions): CsvColumn<Trip>[] {
  return [
    [COLUMN_NAMES.fromPlace, (trip) => trip.fromPlace],
    [COLUMN_NAMES.toPlace, (trip) => trip.toPlace],
    createDistanceColumn(COLUMN_NAMES.odoStart, options, (trip) => trip.odoStart),
    createDistanceColumn(COLUMN_NAMES.odoEnd, options, (trip) => trip.odoEnd),
    createDistanceColumn(COLUMN_NAMES.distance, options, getTripDistance),
    [COLUMN_NAMES.purpose, (trip) => TRIP_PURPOSE_LABELS[trip.purpose]],
  ];
}

// Volume and energy have a column each, so that the sum of a column has one unit.
function listRefuelColumns(options: ExportOptions): CsvColumn<WithVehicle<Refuel>>[] {
  const { volumeUnit, currency } = options;
  const isCharge = ({ vehicle }: WithVehicle<Refuel>): boolean => vehicle.fuelType === 'electric';
  const getQuantity = ({ litres, vehicle }: WithVehicle<Refuel>): number =>
    litres / getQuantityUnit(vehicle.fuelType, volumeUnit).factor;
  return [
    createDistanceColumn(COLUMN_NAMES.odometer, options, (refuel) => refuel.odometer),
    [
      `${COLUMN_NAMES.quantity} (${VOLUME_SYMBOLS[volumeUnit]})`,
      (refuel) => (isCharge(refuel) ? null : getQuantity(refuel)),
    ],
    [`${COLUMN_NAMES.energy} (kWh)`, (refuel) => (isCharge(refuel) ? getQuantity(refuel) : null)],
    [`${COLUMN_NAMES.totalPrice} (${currency})`, (refuel) => refuel.totalPrice],
    [COLUMN_NAMES.fullTank, (refuel) => formatFlag(refuel.fullTank)],
    [COLUMN_NAMES.isPreviousRefuelMissing, (refuel) => formatFlag(refuel.isPreviousRefuelMissing)],
    [COLUMN_NAMES.station, (refuel) => refuel.station],
  ];
}

function listCostColumns({ currency }: ExportOptions): CsvColumn<CostItem>[] {
  return [
    [COLUMN_NAMES.category, (cost) => COST_CATEGORY_LABELS[cost.category]],
    [`${COLUMN_NAMES.amount} (${currency})`, (cost) => cost.amount],
  ];
}

/** Numbers the vehicles that repeat a name, because a file identifies a vehicle by its name. */
export function makeNamesUnique(vehicles: Vehicle[]): Vehicle[] {
  const groups = groupBy(vehicles, (vehicle) => normalizeText(vehicle.name));
  return [...groups.values()].flatMap((group) =>
    group.map((vehicle, index) =>
      index === 0 ? vehicle : { ...vehicle, name: `${vehicle.name} (${index + 1})` },
    ),
  );
}

/** Returns the records of one `kind`, vehicle by vehicle, in the user's units. */
export function createCarLogCsv(
  kind: keyof RecordLists,
  logs: VehicleLog[],
  options: ExportOptions,
): string {
  function createRecordCsv<Item extends Trip | Refuel | CostItem>(
    getRecords: (log: VehicleLog) => Item[],
    recordColumns: CsvColumn<WithVehicle<Item>>[],
  ): string {
    return createCsv<WithVehicle<Item>>(
      [
        [COLUMN_NAMES.date, ({ date }) => formatDateTime(date)],
        [COLUMN_NAMES.vehicle, ({ vehicle }) => vehicle.name],
        ...recordColumns,
        [COLUMN_NAMES.notes, ({ notes }) => notes],
        [COLUMN_NAMES.plate, ({ vehicle }) => vehicle.plate],
        [COLUMN_NAMES.fuelType, ({ vehicle }) => FUEL_TYPE_LABELS[vehicle.fuelType]],
      ],
      logs.flatMap((log) => getRecords(log).map((record) => ({ ...record, vehicle: log.vehicle }))),
      options.decimalSeparator,
    );
  }

  switch (kind) {
    case 'trips':
      return createRecordCsv<Trip>((log) => log.trips, listTripColumns(options));
    case 'refuels':
      return createRecordCsv<Refuel>((log) => log.refuels, listRefuelColumns(options));
    case 'costs':
      return createRecordCsv<CostItem>((log) => log.costs, listCostColumns(options));
  }
}

export function createCallsCsv(calls: CallEntry[], { decimalSeparator }: ExportOptions): string {
  const columns: CsvColumn<CallEntry>[] = [
    ['Date', (call) => formatDateTime(call.at)],
    ['Name', (call) => call.name],
    ['Number', (call) => call.number],
    ['Direction', (call) => DIRECTION_LABELS[call.direction]],
    ['Duration (min)', (call) => call.durationMin],
    ['Notes', (call) => call.notes],
  ];
  return createCsv(columns, calls, decimalSeparator);
}
