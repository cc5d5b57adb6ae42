import { trimToNull } from '../text';
import {
  FUEL_TYPES,
  type FuelType,
  MAX_VEHICLE_NAME_LENGTH,
  type VehicleRecord,
} from '../vehicles/types';
import type { Entry } from './entries';
import { findMostFrequent } from './frequency';
import type { VehicleRows } from './readRows';
import { deriveOdometers, flagSkippedRefuels, flagUnloggedRefuels } from './refuelSequence';
import type { RecordLists, VehicleLog } from './vehicleLog';

const DEFAULT_VEHICLE_NAME = 'Imported vehicle';

/** A vehicle of the file. Its ids are provisional: saving replaces them. */
export type SourceLog = VehicleLog & { isNamed: boolean };

type CommonFields = Pick<VehicleRecord, 'id' | 'vehicleId' | 'date' | 'notes'>;

function inferFuelType(entries: Entry[]): FuelType {
  const isElectric = entries.some(
    (entry) => entry.kind === 'refuel' && entry.unit === 'kilowattHours',
  );
  if (isElectric) return 'electric';
  const fuel = findMostFrequent(entries.flatMap((entry) => entry.fuel ?? [])) ?? 'petrol';
  return FUEL_TYPES.find((fuelType) => fuelType === fuel) ?? 'other';
}

function findLowestReading({ refuels, trips }: RecordLists): number {
  const readings = [
    ...refuels.map((refuel) => refuel.odometer),
    ...trips.map((trip) => trip.odoStart),
  ];
  return readings.reduce((lowest, reading) => Math.min(lowest, reading), readings[0] ?? 0);
}

function createRecords(
  { entries, skippedRefuelLines }: VehicleRows,
  vehicleId: string,
): RecordLists {
  const getCommonFields = ({ line, date, notes }: Entry): CommonFields => ({
    id: `line-${line}`,
    vehicleId,
    date,
    notes,
  });
  const refuelEntries = entries.filter((entry) => entry.kind === 'refuel');
  const costEntries = entries.filter((entry) => entry.kind === 'cost');
  const tripEntries = entries.filter((entry) => entry.kind === 'trip');
  const sortedRefuels = deriveOdometers(flagSkippedRefuels(refuelEntries, skippedRefuelLines));
  return {
    refuels: flagUnloggedRefuels(sortedRefuels).map((entry) => ({
      ...getCommonFields(entry),
      odometer: entry.odometer,
      litres: entry.litres,
      totalPrice: entry.amount,
      fullTank: entry.fullTank,
      station: entry.station,
      isPreviousRefuelMissing: entry.isPreviousRefuelMissing,
      needsReview: false,
    })),
    costs: costEntries.map((entry) => ({
      ...getCommonFields(entry),
      category: entry.category,
      amount: entry.amount,
    })),
    trips: tripEntries.map((entry) => ({
      ...getCommonFields(entry),
      fromPlace: entry.fromPlace,
      toPlace: entry.toPlace,
      odoStart: entry.odoStart,
      odoEnd: entry.odoEnd,
      purpose: entry.purpose,
    })),
  };
}

/** The refuels of `rows` must belong to one tank. */
export function createSourceLog(rows: VehicleRows, id: string): SourceLog {
  const records = createRecords(rows, id);
  return {
    ...records,
    isNamed: rows.name !== '',
    vehicle: {
      id,
      name: rows.name.slice(0, MAX_VEHICLE_NAME_LENGTH) || DEFAULT_VEHICLE_NAME,
      plate: trimToNull(rows.plate),
      fuelType: inferFuelType(rows.entries),
      initialOdometer: findLowestReading(records),
      archived: false,
    },
  };
}
