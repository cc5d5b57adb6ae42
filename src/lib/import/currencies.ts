import { joinDetails } from '../text';
import type { Entry } from './entries';
import { findMostFrequent } from './frequency';
import type { Adjustment } from './problems';
import type { VehicleRows } from './readRows';

/** Returns the currency of most rows, or undefined if no row states one. */
export function findMainCurrency(vehicles: VehicleRows[]): string | undefined {
  return findMostFrequent(
    vehicles.flatMap(({ currenciesByLine }) => [...currenciesByLine.values()]),
  );
}

/** Moves each amount that is not in `mainCurrency` to the notes: no exchange rate is known. */
export function separateCurrencies(
  { entries, currenciesByLine }: VehicleRows,
  mainCurrency: string | undefined,
): { entries: Entry[]; adjustments: Adjustment[] } {
  const adjustments: Adjustment[] = [];
  const separatedEntries = entries.map((entry) => {
    const currency = currenciesByLine.get(entry.line);
    if (!currency || currency === mainCurrency || entry.amount === 0) return entry;
    adjustments.push({ code: 'foreignCurrency', currency, line: entry.line });
    const notes = joinDetails([entry.notes, `Paid ${entry.amount.toFixed(2)} ${currency}`]);
    return { ...entry, amount: 0, notes };
  });
  return { entries: separatedEntries, adjustments };
}
