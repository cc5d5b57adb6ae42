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

/** Still matches after the user has corrected the reading of a refuel marked for review. */
function getPurchaseKey({ date, litres, totalPrice }: Refuel): string {
  return `${getTimeKey(date)} ${getNumberKey(litres)} ${getNumberKey(totalPrice)}`;
}

function getTripKey({ date, odoStart, odoEnd }: Trip): string {
  return `${getNumberKey(odoStart)} ${odoEnd > odoStart ? getNumberKey(odoEnd) : getTimeKey(date)}`;
}

function getCostKey({ date, amount }: CostItem): string {
  return `${getTimeKey(date)} ${getNumberKey(amount)}`;
}

/** Returns `items` without one item for each of `otherItems` that has the same key. */
async function omitMatches<Item>(
  items: Item[],
  otherItems: Item[],
  getKey: (item: Item) => string,
): Promise<Item[]> {
  if (items.length === 0 || otherItems.length === 0) return items;
  const unmatchedCounts = new Map<string, number>();
  await forEachInBatches(otherItems, (item) => {
    const key = getKey(item);
    unmatchedCounts.set(key, (unmatchedCounts.get(key) ?? 0) + 1);
  });
  const remainingItems: Item[] = [];
  await forEachInBatches(items, (item) => {
    const key = getKey(item);
    const unmatchedCount = unmatchedCounts.get(key) ?? 0;
    if (unmatchedCount > 0) unmatchedCounts.set(key, unmatchedCount - 1);
    else remainingItems.push(item);
  });
  return remainingItems;
}

async function omitStoredRefuels(refuels: Refuel[], storedRefuels: Refuel[]): Promise<Refuel[]> {
  const unmatchedRefuels = await omitMatches(refuels, storedRefuels, getRefuelKey);
  const unmatchedStoredRefuels = await omitMatches(storedRefuels, refuels, getRefuelKey);
  return omitMatches(unmatchedRefuels, unmatchedStoredRefuels, getPurchaseKey);
}

/** Each stored record cancels one equal record of `source`, so repeats within a file survive. */
export async function omitStoredRecords(
  source: RecordLists,
  stored: RecordLists,
): Promise<RecordLists> {
  return {
    refuels: await omitStoredRefuels(source.refuels, stored.refuels),
    costs: await omitMatches(source.costs, stored.costs, getCostKey),
    trips: await omitMatches(source.trips, stored.trips, getTripKey),
  };
}
