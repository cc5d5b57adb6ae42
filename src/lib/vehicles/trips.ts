import { addHours } from 'date-fns/addHours';
import { startOfMinute } from 'date-fns/startOfMinute';
import { type Instant, toCalendarDate } from '../dates/calendarDate';
import type { Trip } from './types';

/** A smaller difference comes from rounded readings, not from driving. */
const MIN_GAP_KM = 0.5;

export type TripDraft = Omit<Trip, 'id'>;

/** A distance between two trips that no trip covers. */
export type TripGap = { previousTrip: Trip; nextTrip: Trip; distanceKm: number };

export function getTripDistance(trip: Pick<Trip, 'odoStart' | 'odoEnd'>): number {
  return trip.odoEnd - trip.odoStart;
}

/** Returns the gaps between one vehicle's `trips`, in odometer order. */
export function findTripGaps(trips: readonly Trip[]): TripGap[] {
  const gaps: TripGap[] = [];
  let previousTrip: Trip | undefined;
  for (const trip of [...trips].sort((first, second) => first.odoStart - second.odoStart)) {
    previousTrip ??= trip;
    const distanceKm = trip.odoStart - previousTrip.odoEnd;
    if (distanceKm >= MIN_GAP_KM) gaps.push({ previousTrip, nextTrip: trip, distanceKm });
    if (trip.odoEnd >= previousTrip.odoEnd) previousTrip = trip;
  }
  return gaps;
}

/** Returns the trip that closes a gap, dated midway between its neighbours. */
export function createGapTrip({ previousTrip, nextTrip }: TripGap): Partial<TripDraft> {
  return {
    vehicleId: previousTrip.vehicleId,
    date: startOfMinute((previousTrip.date + nextTrip.date) / 2).getTime(),
    fromPlace: previousTrip.toPlace,
    toPlace: nextTrip.fromPlace,
    odoStart: previousTrip.odoEnd,
    odoEnd: nextTrip.odoStart,
  };
}

/**
 * Returns `trip` reversed, dated `now` if that is later on the same day and otherwise an hour after
 * `trip`. It has no `odoEnd`, which the editor proposes from the route.
 */
export function createReturnTrip(trip: TripDraft, now: Instant): Partial<TripDraft> {
  const isLaterOnSameDay = now >= trip.date && toCalendarDate(now) === toCalendarDate(trip.date);
  return {
    vehicleId: trip.vehicleId,
    date: isLaterOnSameDay ? now : addHours(trip.date, 1).getTime(),
    fromPlace: trip.toPlace,
    toPlace: trip.fromPlace,
    odoStart: trip.odoEnd,
    purpose: trip.purpose,
    notes: trip.notes,
  };
}
