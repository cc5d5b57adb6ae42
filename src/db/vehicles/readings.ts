import { and, desc, eq, gt, lte, not } from 'drizzle-orm';
import type { Instant } from '../../lib/dates/calendarDate';
import type { Trip, Vehicle } from '../../lib/vehicles/types';
import type { Orm } from '../database';
import { refuels, trips } from '../schema/vehicles';

const MAX_INSTANT: Instant = Number.MAX_SAFE_INTEGER;

export type TripStart = Pick<Trip, 'fromPlace' | 'odoStart'>;

async function findLastTrip(
  orm: Orm,
  vehicleId: string,
  until: Instant,
): Promise<Trip | undefined> {
  return orm
    .select()
    .from(trips)
    .where(and(eq(trips.vehicleId, vehicleId), lte(trips.date, until)))
    .orderBy(desc(trips.date), desc(trips.odoEnd))
    .limit(1)
    .get();
}

/**
 * Returns the reading of the last trip or the last refuel up to and including `until`, whichever is
 * higher: a refuel during a trip has the later date but the lower reading. Null if there is neither.
 * A refuel that needs review is ignored.
 */
export async function findLastReading(
  orm: Orm,
  vehicleId: string,
  until: Instant,
): Promise<number | null> {
  const trip = await findLastTrip(orm, vehicleId, until);
  const [refuel] = await orm
    .select({ odometer: refuels.odometer })
    .from(refuels)
    .where(
      and(eq(refuels.vehicleId, vehicleId), lte(refuels.date, until), not(refuels.needsReview)),
    )
    .orderBy(desc(refuels.date), desc(refuels.odometer))
    .limit(1);
  return trip || refuel ? Math.max(trip?.odoEnd ?? 0, refuel?.odometer ?? 0) : null;
}

/** Returns the last reading up to and including `until`, and at least the initial odometer. */
export async function getOdometer(
  orm: Orm,
  vehicle: Vehicle,
  until = MAX_INSTANT,
): Promise<number> {
  return Math.max((await findLastReading(orm, vehicle.id, until)) ?? 0, vehicle.initialOdometer);
}

/**
 * Returns the last destination and reading at `date`. If a later trip already starts from that
 * reading, it returns the last ones overall, so that no distance is recorded twice.
 */
export async function getTripStart(orm: Orm, vehicle: Vehicle, date: Instant): Promise<TripStart> {
  const getStartAt = async (until: Instant): Promise<TripStart> => ({
    fromPlace: (await findLastTrip(orm, vehicle.id, until))?.toPlace ?? '',
    odoStart: await getOdometer(orm, vehicle, until),
  });
  const [nextTrip] = await orm
    .select({ odoStart: trips.odoStart })
    .from(trips)
    .where(and(eq(trips.vehicleId, vehicle.id), gt(trips.date, date)))
    .orderBy(trips.date, trips.odoStart)
    .limit(1);
  const startAtDate = await getStartAt(date);
  const isCovered = nextTrip !== undefined && nextTrip.odoStart <= startAtDate.odoStart;
  return isCovered ? getStartAt(MAX_INSTANT) : startAtDate;
}
