import { joinDetails } from '../text';
import { FUEL_TYPE_LABELS } from '../vehicles/labels';
import type { CostEntry, Entry, RefuelEntry, ResolvedUnit } from './entries';
import { findMostFrequent } from './frequency';
import type { Fuel } from './keywords';
import type { Adjustment } from './problems';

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
 * A vehicle has one tank. This keeps the refuels of the most used tank, and turns the others into
 * costs, so that their price counts and their quantity is never added to that of another fuel.
 */
export function separateTanks(entries: Entry[]): { entries: Entry[]; adjustments: Adjustment[] } {
  const mainTankKey = findMostFrequent(
    entries.flatMap((entry) =>
      entry.kind === 'refuel' && !findUnstorableCode(entry) ? getTankKey(entry) : [],
    ),
  );
  const adjustments: Adjustment[] = [];
  const separatedEntries = entries.map((entry) => {
    if (entry.kind !== 'refuel') return entry;
    const unstorableCode = findUnstorableCode(entry);
    if (!unstorableCode && getTankKey(entry) === mainTankKey) return entry;
    adjustments.push({ code: unstorableCode ?? 'otherTank', line: entry.line });
    return convertToCost(entry);
  });
  return { entries: separatedEntries, adjustments };
}
