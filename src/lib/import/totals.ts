import { sumBy } from '../collections';
import type { Instant } from '../dates/calendarDate';
import { calculateAverageConsumption, listFullTankIntervals } from '../vehicles/consumption';
import { getTripDistance } from '../vehicles/trips';
import type { RecordLists } from './vehicleLog';

type Totals = {
  /** Kilowatt-hours for an electric vehicle. */
  litres: number;
  fuelPrice: number;
  costAmount: number;
  tripDistanceKm: number;
  litresPer100Km: number | null;
  firstDate: Instant;
  lastDate: Instant;
};

/** Returns the totals of one vehicle, which must have at least one record. */
export function calculateTotals({ refuels, costs, trips }: RecordLists): Totals {
  const dates = [...refuels, ...costs, ...trips].map((record) => record.date);
  return {
    litres: sumBy(refuels, (refuel) => refuel.litres),
    fuelPrice: sumBy(refuels, (refuel) => refuel.totalPrice),
    costAmount: sumBy(costs, (cost) => cost.amount),
    tripDistanceKm: sumBy(trips, getTripDistance),
    litresPer100Km: calculateAverageConsumption(listFullTankIntervals(refuels)),
    firstDate: dates.reduce((first, date) => Math.min(first, date)),
    lastDate: dates.reduce((last, date) => Math.max(last, date)),
  };
}
