import type { Refuel } from './types';

/** Readings closer than this differ only by the rounding error of a unit conversion. */
const TOLERANCE_KM = 1e-6;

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
