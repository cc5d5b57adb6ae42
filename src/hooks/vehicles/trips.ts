import type { UseQueryResult } from '@tanstack/react-query';
import { getTripStart, type TripStart } from '../../db/vehicles/readings';
import { findTrip, listDrivenRoutes, listTripsInRange, saveTrip } from '../../db/vehicles/trips';
import type { DateRange, Instant } from '../../lib/dates/calendarDate';
import type { DrivenRoute } from '../../lib/vehicles/suggestions';
import type { Trip, Vehicle, WithVehicle } from '../../lib/vehicles/types';
import { useCarLogQuery, useCarLogWrite, useRangeQuery } from './carLog';

/** The data is null if no trip has `id`. */
export function useTrip(id: string | undefined): UseQueryResult<Trip | null> {
  return useCarLogQuery(['trip', id], (orm) => (id ? findTrip(orm, id) : null));
}

/** Returns the trips of all vehicles, oldest first; none unless the car manager is owned. */
export function useTripsInRange(range: DateRange): UseQueryResult<WithVehicle<Trip>[]> {
  return useRangeQuery('tripsInRange', range, listTripsInRange);
}

export function useTripStart(vehicle: Vehicle, date: Instant): UseQueryResult<TripStart> {
  return useCarLogQuery(['tripStart', vehicle, date], (orm) => getTripStart(orm, vehicle, date));
}

export function useDrivenRoutes(): UseQueryResult<DrivenRoute[]> {
  return useCarLogQuery(['drivenRoutes'], listDrivenRoutes);
}

export function useSaveTrip(): (trip: Trip) => Promise<void> {
  return useCarLogWrite(saveTrip);
}
