import type { CallEntry } from '../calls/types';
import { sumBy } from '../collections';
import { type CalendarDate, type Instant, toCalendarDate } from '../dates/calendarDate';
import { getTripDistance } from '../vehicles/trips';
import type { CostItem, Refuel, Trip, WithVehicle } from '../vehicles/types';

type LogRecords = {
  calls: readonly CallEntry[];
  trips: readonly Trip[];
  refuels: readonly WithVehicle<Refuel>[];
  costs: readonly CostItem[];
};

export type LogEntry =
  | ({ kind: 'call'; date: Instant } & CallEntry)
  | ({ kind: 'trip' } & Trip)
  | ({ kind: 'refuel' } & WithVehicle<Refuel>)
  | ({ kind: 'cost' } & CostItem);

export type LogTotals = { callCount: number; distanceKm: number };

/** Returns the records of the local day `date` as one list, oldest first. */
export function listLogEntries(
  { calls, trips, refuels, costs }: LogRecords,
  date: CalendarDate,
): LogEntry[] {
  return [
    ...calls.map((call): LogEntry => ({ ...call, kind: 'call', date: call.at })),
    ...trips.map((trip): LogEntry => ({ ...trip, kind: 'trip' })),
    ...refuels.map((refuel): LogEntry => ({ ...refuel, kind: 'refuel' })),
    ...costs.map((cost): LogEntry => ({ ...cost, kind: 'cost' })),
  ]
    .filter((entry) => toCalendarDate(entry.date) === date)
    .sort((first, second) => first.date - second.date);
}

/** Counts the calls of the local day `date`, missed ones too, and sums its trips of all vehicles. */
export function calculateLogTotals(
  { calls, trips }: Pick<LogRecords, 'calls' | 'trips'>,
  date: CalendarDate,
): LogTotals {
  const dayCalls = calls.filter((call) => toCalendarDate(call.at) === date);
  const dayTrips = trips.filter((trip) => toCalendarDate(trip.date) === date);
  return { callCount: dayCalls.length, distanceKm: sumBy(dayTrips, getTripDistance) };
}
