import { getMinuteOfDay, type Instant, toCalendarDate } from '../dates/calendarDate';
import type { CostItem, Refuel, Trip } from '../vehicles/types';
import { forEachInBatches } from './batches';
import type { RecordLists } from './vehicleLog';

/** The first rounding removes a unit conversion's error, which could otherwise tip the second. */
function getNumberKey(value: number): string {
  return Number(value.toFixed(6)).toFixed(2);
}

function getTimeKey(date: Instant): string {
  return `${toCalendarDate(date)} ${getMinuteOfDay(date)}`;
}

// A reading identifies a record better than its time, which depends on the phone's time zone.
function getRefuelKey({ date, odometer, litres }: Refuel): string {
  return `${odometer > 0 ? getNumberKey(odometer) : getTimeKey(date)} ${getNumberKey(litres)}`;
}

function getTripKey({ date, odoStart, odoEnd }: Trip): string {
  return `${getNumberKey(odoStart)} ${odoEnd > odoStart ? getNumberKey(odoEnd) : getTimeKey(date)}`;
}

function getCostKey({ date, amount }: CostItem): string {
  return `${getTimeKey(date)} ${getNumberKey(amount)}`;
}

async function omitMatches<Item>(
  items: Item[],
  storedItems: Item[],
  getKey: (item: Item) => string,
): Promise<Item[]> {
  if (items.length === 0 || storedItems.length === 0) return items;
  const unmatchedCounts = new Map<string, number>();
  await forEachInBatches(storedItems, (item) => {
    const key = getKey(item);
    unmatchedCounts.set(key, (unmatchedCounts.get(key) ?? 0) + 1);
  });
  const newItems: Item[] = [];
  await forEachInBatches(items, (item) => {
    const key = getKey(item);
    const unmatchedCount = unmatchedCounts.get(key) ?? 0;
    if (unmatchedCount > 0) unmatchedCounts.set(key, unmatchedCount - 1);
    else newItems.push(item);
  });
  return newItems;
}

/** Each stored record cancels one equal record of `source`, so repeats within a file survive. */
export async function omitStoredRecords(
  source: RecordLists,
  stored: RecordLists,
): Promise<RecordLists> {
  return {
    refuels: await omitMatches(source.refuels, stored.refuels, getRefuelKey),
    costs: await omitMatches(source.costs, stored.costs, getCostKey),
    trips: await omitMatches(source.trips, stored.trips, getTripKey),
  };
}
