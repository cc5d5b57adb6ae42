import { findBlankReadings, findOdometerConflict } from '../vehicles/refuelOrder';
import type { Refuel } from '../vehicles/types';

function isInOrder(earlier: Refuel | undefined, later: Refuel | undefined): boolean {
  if (!earlier || !later) return true;
  return findOdometerConflict(later.odometer, { previous: earlier, next: null }) === null;
}

/**
 * Sets `needsReview` on one new refuel of each consecutive pair whose odometer does not rise, and
 * on each new refuel without a reading.
 */
export function markForReview(newRefuels: Refuel[], storedRefuels: Refuel[]): Refuel[] {
  const storedRefuelSet = new Set(storedRefuels);
  const sequence = [...storedRefuels, ...newRefuels].sort(
    (first, second) => first.date - second.date || first.odometer - second.odometer,
  );
  const markedRefuels = findBlankReadings(sequence);
  for (const [index, later] of sequence.entries()) {
    const earlier = sequence[index - 1];
    if (!earlier || isInOrder(earlier, later)) continue;
    const isEarlierTooHigh =
      earlier.odometer > later.odometer &&
      isInOrder(sequence[index - 2], later) &&
      !isInOrder(earlier, sequence[index + 1]);
    const shouldMarkEarlier =
      storedRefuelSet.has(later) || (isEarlierTooHigh && !storedRefuelSet.has(earlier));
    markedRefuels.add(shouldMarkEarlier ? earlier : later);
  }
  return newRefuels.map((refuel) =>
    markedRefuels.has(refuel) ? { ...refuel, needsReview: true } : refuel,
  );
}
