import { eq, max, min, type SQL, sql, sum } from 'drizzle-orm';
import { toInstant } from '../../lib/dates/calendarDate';
import { type PeriodSummary, summarizePeriod } from '../../lib/vehicles/summary';
import type { TripPurpose } from '../../lib/vehicles/types';
import type { Orm } from '../database';
import { costs, refuels, trips } from '../schema/vehicles';
import { buildFilterCondition, type RecordFilter } from './conditions';
import { findLastReading } from './readings';

/** A filter, unlike a grouping by purpose, needs no sort. */
function sumTripDistance(purpose: TripPurpose): SQL<number> {
  return sql`total(${trips.odoEnd} - ${trips.odoStart}) filter (where ${eq(trips.purpose, purpose)})`;
}

/**
 * Aggregates in SQL, so that the number of rows read into JavaScript is constant. The reading of a
 * refuel that needs review does not count towards the distance.
 */
export async function getPeriodSummary(orm: Orm, filter: RecordFilter): Promise<PeriodSummary> {
  const tripTotals = await orm
    .select({
      businessKm: sumTripDistance('business'),
      privateKm: sumTripDistance('private'),
      lowestReading: min(trips.odoStart),
      highestReading: max(trips.odoEnd),
    })
    .from(trips)
    .where(buildFilterCondition(trips, filter));
  const reliableReading = sql`case when not ${refuels.needsReview} then ${refuels.odometer} end`;
  const refuelTotals = await orm
    .select({
      amount: sum(refuels.totalPrice).mapWith(Number),
      lowestReading: sql<number | null>`min(${reliableReading})`,
      highestReading: sql<number | null>`max(${reliableReading})`,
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

  return summarizePeriod({
    readings: [...tripTotals, ...refuelTotals]
      .flatMap((totals) => [totals.lowestReading, totals.highestReading])
      .filter((reading) => reading !== null),
    readingBeforePeriod,
    tripDistancesKm: {
      business: tripTotals[0]?.businessKm ?? 0,
      private: tripTotals[0]?.privateKm ?? 0,
    },
    costShares: [{ category: 'fuel', amount: refuelTotals[0]?.amount ?? 0 }, ...costTotals],
  });
}
