import { max, min, sum, sql } from 'drizzle-orm';
import { toInstant } from '../../lib/dates/calendarDate';
import { type PeriodSummary, summarizePeriod } from '../../lib/vehicles/summary';
import type { TripPurpose } from '../../lib/vehicles/types';
import type { Orm } from '../database';
import { costs, refuels, trips } from '../schema/vehicles';
import { buildFilterCondition, type RecordFilter } from './conditions';
import { findLastReading } from './readings';

/** Aggregates in SQL, so that the number of rows read into JavaScript is constant. */
export async function getPeriodSummary(orm: Orm, filter: RecordFilter): Promise<PeriodSummary> {
  const tripTotals = await orm
    .select({
      purpose: trips.purpose,
      distanceKm: sum(sql`${trips.odoEnd} - ${trips.odoStart}`).mapWith(Number),
      lowestReading: min(trips.odoStart),
      highestReading: max(trips.odoEnd),
    })
    .from(trips)
    .where(buildFilterCondition(trips, filter))
    .groupBy(trips.purpose);
  const refuelTotals = await orm
    .select({
      amount: sum(refuels.totalPrice).mapWith(Number),
      lowestReading: min(refuels.odometer),
      highestReading: max(refuels.odometer),
    })
    .from(refuels)
    .where(buildFilterCondition(refuels, filter));
  const costTotals = await orm
    .select({ category: costs.category, amount: sum(costs.amount).mapWith(Number) })
    .from(costs)
    .where(buildFilterCondition(costs, filter))
    .groupBy(costs.category);
  const readingBeforePeriod = filter.range
    ? await findLastReading(orm, filter.vehicleId, toInstant(filter.range.start) - 1)
    : null;

  const getDistance = (purpose: TripPurpose): number =>
    tripTotals.find((totals) => totals.purpose === purpose)?.distanceKm ?? 0;
  return summarizePeriod({
    readings: [...tripTotals, ...refuelTotals]
      .flatMap((totals) => [totals.lowestReading, totals.highestReading])
      .filter((reading) => reading !== null),
    readingBeforePeriod,
    tripDistancesKm: { business: getDistance('business'), private: getDistance('private') },
    costShares: [{ category: 'fuel', amount: refuelTotals[0]?.amount ?? 0 }, ...costTotals],
  });
}
