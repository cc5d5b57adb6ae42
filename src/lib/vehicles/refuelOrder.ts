import type { Refuel } from './types';

/** Readings closer than this differ only by the rounding error of a unit conversion. */
const TOLERANCE_KM = 1e-6;

const MAX_TANK_RANGE_KM = 5000;

export type RefuelNeighbours = { previous: Refuel | null; next: Refuel | null };

export type OdometerConflict = { code: 'notAbovePrevious' | 'notBelowNext'; neighbour: Refuel };

/** Returns null if `odometer` lies strictly between the readings of the neighbouring refuels. */
export function findOdometerConflict(
  odometer: number,
  { previous, next }: RefuelNeighbours,
): OdometerConflict | null {
  if (previous && odometer - previous.odometer < TOLERANCE_KM) {
    return { code: 'notAbovePrevious', neighbour: previous };
  }
  if (next && next.odometer - odometer < TOLERANCE_KM) {
    return { code: 'notBelowNext', neighbour: next };
  }
  return null;
}

/** Returns the refuels whose 0 is a fuel app's blank, and cannot be the reading of a new vehicle. */
export function findBlankReadings<Item extends Pick<Refuel, 'odometer'>>(
  sortedRefuels: Item[],
): Set<Item> {
  const firstReading = sortedRefuels.find(({ odometer }) => odometer > 0)?.odometer ?? 0;
  if (firstReading <= MAX_TANK_RANGE_KM) return new Set();
  return new Set(sortedRefuels.filter(({ odometer }) => odometer === 0));
}
