// A parameter named `refuels` holds one vehicle's refuels in file order.
import { sumBy } from '../collections';
import type { RefuelEntry } from './entries';

/** A trip meter that was reset late explains a smaller difference. */
const MAX_UNLOGGED_KM = 200;

/**
 * Flags the later of the two refuels around each of the ascending `skippedLines`. Otherwise the
 * interval would lack the skipped quantity and show too low a consumption.
 */
export function flagSkippedRefuels(refuels: RefuelEntry[], skippedLines: number[]): RefuelEntry[] {
  const flaggedRefuels = new Set<RefuelEntry>();
  let indexBelow = 0;
  for (const skippedLine of skippedLines) {
    while ((refuels[indexBelow]?.line ?? Infinity) < skippedLine) indexBelow += 1;
    const [above, below] = [refuels[indexBelow - 1], refuels[indexBelow]];
    if (!above || !below) continue;
    const isAboveLater = (above.date - below.date || above.odometer - below.odometer) > 0;
    flaggedRefuels.add(isAboveLater ? above : below);
  }
  return refuels.map((refuel) =>
    flaggedRefuels.has(refuel) ? { ...refuel, isPreviousRefuelMissing: true } : refuel,
  );
}

/** Refuels with the same date keep the sequence that the file gives them. */
export function sortOldestFirst(refuels: RefuelEntry[]): RefuelEntry[] {
  const isOldestFirst = (refuels[0]?.date ?? 0) < (refuels.at(-1)?.date ?? 0);
  const lineDirection = isOldestFirst ? 1 : -1;
  return [...refuels].sort(
    (first, second) => first.date - second.date || (first.line - second.line) * lineDirection,
  );
}

/** Returns the reading before the first of `sortedRefuels`, counted back from the first known one. */
function findStartOdometer(sortedRefuels: RefuelEntry[]): number {
  const knownIndex = sortedRefuels.findIndex(({ odometer }) => odometer > 0);
  const drivenKm = sumBy(sortedRefuels.slice(0, knownIndex + 1), (refuel) => refuel.distanceKm);
  return Math.max(0, (sortedRefuels[knownIndex]?.odometer ?? 0) - drivenKm);
}

/**
 * Returns `refuels` oldest first, with a reading for those logged by trip distance alone. A reading
 * that no distance leads to or from stays 0.
 */
export function deriveOdometers(refuels: RefuelEntry[]): RefuelEntry[] {
  const sortedRefuels = sortOldestFirst(refuels);
  let odometer = findStartOdometer(sortedRefuels);
  return sortedRefuels.map((refuel, index) => {
    odometer = refuel.odometer || odometer + refuel.distanceKm;
    const nextDistanceKm = sortedRefuels[index + 1]?.distanceKm ?? 0;
    return refuel.distanceKm > 0 || nextDistanceKm > 0 ? { ...refuel, odometer } : refuel;
  });
}

/** Flags each of `sortedRefuels` whose odometer has advanced far more than its trip distance. */
export function flagUnloggedRefuels(sortedRefuels: RefuelEntry[]): RefuelEntry[] {
  return sortedRefuels.map((refuel, index) => {
    const previousOdometer = sortedRefuels[index - 1]?.odometer;
    if (!previousOdometer || refuel.distanceKm === 0) return refuel;
    const unloggedKm = refuel.odometer - previousOdometer - refuel.distanceKm;
    return unloggedKm > MAX_UNLOGGED_KM ? { ...refuel, isPreviousRefuelMissing: true } : refuel;
  });
}
