import { groupBy, sumBy } from '../collections';
import { type CalendarDate, type DateRange, toCalendarDate } from '../dates/calendarDate';
import { getMonthRange } from '../dates/ranges';
import { filterByRange } from '../vehicles/periods';
import { findTripGaps, getTripDistance, type TripGap } from '../vehicles/trips';
import type { Trip, TripPurpose } from '../vehicles/types';

const AMOUNT_FRACTION_DIGITS = 6;

export type ReportEntry = { trip: Trip; precedingGap: TripGap | null };

export type DistanceTotal = { count: number; distanceKm: number };

export type MileageTotals = Record<TripPurpose | 'gaps', DistanceTotal>;

/**
 * Returns an entry for each trip in `range`, in the order of `trips`. `trips` must be all trips of
 * one vehicle, because a gap can begin before `range`. A gap belongs to the trip that follows it.
 */
export function listReportEntries(trips: Trip[], range: DateRange | undefined): ReportEntry[] {
  const gapsByNextTripId = new Map(findTripGaps(trips).map((gap) => [gap.nextTrip.id, gap]));
  return filterByRange(trips, range).map((trip) => ({
    trip,
    precedingGap: gapsByNextTripId.get(trip.id) ?? null,
  }));
}

export function calculateTotals(entries: readonly ReportEntry[]): MileageTotals {
  function sumTrips(purpose: TripPurpose): DistanceTotal {
    const trips = entries.map(({ trip }) => trip).filter((trip) => trip.purpose === purpose);
    return { count: trips.length, distanceKm: sumBy(trips, getTripDistance) };
  }

  const gaps = entries.flatMap(({ precedingGap }) => precedingGap ?? []);
  return {
    business: sumTrips('business'),
    private: sumTrips('private'),
    gaps: { count: gaps.length, distanceKm: sumBy(gaps, (gap) => gap.distanceKm) },
  };
}

/** Returns the value of the business distance at `ratePerKm`. */
export function calculateAmount(totals: MileageTotals, ratePerKm: number): number {
  // Converting miles leaves a floating-point error that could round half a cent down.
  return Number((totals.business.distanceKm * ratePerKm).toFixed(AMOUNT_FRACTION_DIGITS));
}

/** The key is the first day of the month. */
export function groupEntriesByMonth(
  entries: readonly ReportEntry[],
): Map<CalendarDate, ReportEntry[]> {
  return groupBy(entries, ({ trip }) => getMonthRange(toCalendarDate(trip.date)).start);
}
