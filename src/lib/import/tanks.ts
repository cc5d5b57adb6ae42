import { joinDetails } from '../text';
import { FUEL_TYPE_LABELS } from '../vehicles/labels';
import type { CostEntry, Entry, RefuelEntry, ResolvedUnit } from './entries';
import { findMostFrequent } from './frequency';
import type { Fuel } from './keywords';
import type { Adjustment } from './problems';
import { sortOldestFirst } from './refuelSequence';

const FUEL_LABELS: Record<Fuel, string> = {
  ...FUEL_TYPE_LABELS,
  electric: 'Charging',
  other: 'Fuel',
  lpg: 'LPG',
  cng: 'CNG',
  hydrogen: 'Hydrogen',
  adBlue: 'AdBlue',
};

/** Gallons have been converted to litres. */
const QUANTITY_SYMBOLS: Record<ResolvedUnit, string> = {
  litres: 'L',
  usGallons: 'L',
  ukGallons: 'L',
  kilowattHours: 'kWh',
  unsupported: 'kg or m³',
};

function getTankKey({ tankId, unit }: RefuelEntry): string {
  return unit === 'kilowattHours' ? 'battery' : tankId;
}

function findUnstorableCode({ fuel, unit }: RefuelEntry): 'notFuel' | 'unsupportedUnit' | null {
  if (fuel === 'adBlue') return 'notFuel';
  return unit === 'unsupported' ? 'unsupportedUnit' : null;
}

function convertToCost(refuel: RefuelEntry): CostEntry {
  const { line, date, amount, fuel = 'other', litres, unit, odometer, station } = refuel;
  const quantity = `${Number(litres.toFixed(3))} ${QUANTITY_SYMBOLS[unit]}`;
  const reading = odometer > 0 && `${Math.round(odometer)} km`;
  const notes = joinDetails([FUEL_LABELS[fuel], quantity, reading, station, refuel.notes]);
  return { kind: 'cost', category: 'other', line, date, amount, notes, fuel: undefined };
}

/**
 * Returns the `keptRefuels` whose distance was partly driven on another fuel: all of them if they
 * are not the majority of `refuels`, and otherwise those that follow a refuel of another fuel.
 */
function findMixedFuelRefuels(
  refuels: RefuelEntry[],
  keptRefuels: Set<RefuelEntry>,
): Set<RefuelEntry> {
  const sequence = sortOldestFirst(refuels.filter(({ fuel }) => fuel !== 'adBlue'));
  if (keptRefuels.size <= sequence.length / 2) return keptRefuels;
  return new Set(
    sequence.filter((refuel, index) => {
      const previous = sequence[index - 1];
      return keptRefuels.has(refuel) && previous !== undefined && !keptRefuels.has(previous);
    }),
  );
}

/**
 * A vehicle has one tank. This keeps the refuels of the most used tank, and turns the others into
 * costs, so that their price counts and their quantity is never added to that of another fuel.
 */
export function separateTanks(entries: Entry[]): { entries: Entry[]; adjustments: Adjustment[] } {
  const refuels = entries.filter((entry) => entry.kind === 'refuel');
  const storableRefuels = refuels.filter((refuel) => !findUnstorableCode(refuel));
  const mainTankKey = findMostFrequent(storableRefuels.map(getTankKey));
  const keptRefuels = new Set(
    storableRefuels.filter((refuel) => getTankKey(refuel) === mainTankKey),
  );
  const mixedFuelRefuels = findMixedFuelRefuels(refuels, keptRefuels);

  const adjustments: Adjustment[] = [];
  const separatedEntries = entries.map((entry) => {
    if (entry.kind !== 'refuel') return entry;
    if (mixedFuelRefuels.has(entry)) return { ...entry, isPreviousRefuelMissing: true };
    if (keptRefuels.has(entry)) return entry;
    adjustments.push({ code: findUnstorableCode(entry) ?? 'otherTank', line: entry.line });
    return convertToCost(entry);
  });
  return { entries: separatedEntries, adjustments };
}
