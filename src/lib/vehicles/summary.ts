import { sumBy } from '../collections';
import type { CostCategory, TripPurpose } from './types';

export type CostShare = { category: CostCategory | 'fuel'; amount: number };

/** The aggregates of one vehicle's records in a period. */
type PeriodTotals = {
  /** Includes the lowest and the highest reading of the period. Empty if it has no reading. */
  readings: number[];
  readingBeforePeriod: number | null;
  tripDistancesKm: Record<TripPurpose, number>;
  costShares: CostShare[];
};

export type PeriodSummary = {
  /** By the odometer, so it includes driving that no trip records. */
  distanceKm: number;
  tripDistancesKm: Record<TripPurpose, number>;
  totalCost: number;
  costPerKm: number | null;
  /** Largest first, without those of 0. */
  costShares: CostShare[];
};

function calculateDistance({ readings, readingBeforePeriod }: PeriodTotals): number {
  if (readings.length === 0) return 0;
  return Math.max(0, Math.max(...readings) - (readingBeforePeriod ?? Math.min(...readings)));
}

export function summarizePeriod(totals: PeriodTotals): PeriodSummary {
  const distanceKm = calculateDistance(totals);
  const totalCost = sumBy(totals.costShares, (share) => share.amount);
  return {
    distanceKm,
    tripDistancesKm: totals.tripDistancesKm,
    totalCost,
    costPerKm: distanceKm > 0 ? totalCost / distanceKm : null,
    costShares: totals.costShares
      .filter((share) => share.amount > 0)
      .sort((first, second) => second.amount - first.amount),
  };
}

/** Keeps the first `maxNamedCount` named `shares` and merges the rest into a final `other`. */
export function mergeSmallShares(shares: readonly CostShare[], maxNamedCount: number): CostShare[] {
  const namedShares = shares.filter(({ category }) => category !== 'other').slice(0, maxNamedCount);
  const otherShares = shares.filter((share) => !namedShares.includes(share));
  if (otherShares.length <= 1) return [...namedShares, ...otherShares];
  return [
    ...namedShares,
    { category: 'other', amount: sumBy(otherShares, ({ amount }) => amount) },
  ];
}
