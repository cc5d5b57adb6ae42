import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { Instant } from '../dates/calendarDate';
import type { CostItem, Refuel, Trip } from '../vehicles/types';
import { forEachInBatches } from './batches';
import type { RecordLists } from './vehicleLog';

/** The offsets of any two time zones differ by a multiple of this. */
const TIME_ZONE_STEP_MINUTES = 15;

type DatedRecord = { date: Instant };

/** Two records match if their keys are equal and their dates differ by less than `windowMs`. */
type MatchRule<Item> = { getKey: (item: Item) => string; windowMs: number };

/** The first rounding removes a unit conversion's error, which could otherwise tip the second. */
function getNumbersKey(...values: number[]): string {
  return values.map((value) => Number(value.toFixed(6)).toFixed(2)).join(' ');
}

function getEpochMinute({ date }: DatedRecord): number {
  return Math.floor(date / millisecondsInMinute);
}

/**
 * Matches at the same minute, and then at the same local time in another time zone: a file has
 * local times, so their instants depend on where the phone was at each import.
 */
function createTimeRules<Item extends DatedRecord>(
  getKey: (item: Item) => string,
  getDetails: (item: Item) => string | null,
): MatchRule<Item>[] {
  return [
    { getKey: (item) => `${getKey(item)} ${getEpochMinute(item)}`, windowMs: Infinity },
    {
      getKey: (item) =>
        `${getKey(item)} ${getEpochMinute(item) % TIME_ZONE_STEP_MINUTES} ${getDetails(item)}`,
      windowMs: millisecondsInDay,
    },
  ];
}

// A record without readings has its id as the first key, which leaves it to the time rules.
const REFUEL_RULES: MatchRule<Refuel>[] = [
  {
    getKey: ({ id, odometer, litres }) => (odometer > 0 ? getNumbersKey(odometer, litres) : id),
    windowMs: Infinity,
  },
  // These still match after the user has corrected the reading of a refuel marked for review.
  ...createTimeRules<Refuel>(
    ({ litres, totalPrice }) => getNumbersKey(litres, totalPrice),
    (refuel) => refuel.station,
  ),
];

const TRIP_RULES: MatchRule<Trip>[] = [
  {
    getKey: ({ id, odoStart, odoEnd }) =>
      odoEnd > odoStart ? getNumbersKey(odoStart, odoEnd) : id,
    windowMs: Infinity,
  },
  ...createTimeRules<Trip>(
    ({ odoStart, odoEnd }) => getNumbersKey(odoStart, odoEnd),
    (trip) => trip.toPlace,
  ),
];

const COST_RULES = createTimeRules<CostItem>(
  (cost) => getNumbersKey(cost.amount),
  (cost) => `${cost.category} ${cost.notes}`,
);

function sortByDate<Item extends DatedRecord>(items: Item[]): Item[] {
  return [...items].sort((first, second) => first.date - second.date);
}

/** Returns the members of all pairs that `rule` finds. A record belongs to one pair at most. */
async function findMatches<Item extends DatedRecord>(
  items: Item[],
  storedItems: Item[],
  { getKey, windowMs }: MatchRule<Item>,
): Promise<Set<Item>> {
  // The oldest record is on top of each stack.
  const stacksByKey = new Map<string, Item[]>();
  await forEachInBatches(sortByDate(storedItems).reverse(), (storedItem) => {
    const key = getKey(storedItem);
    const stack = stacksByKey.get(key) ?? [];
    stack.push(storedItem);
    stacksByKey.set(key, stack);
  });

  const matches = new Set<Item>();
  await forEachInBatches(sortByDate(items), (item) => {
    const stack = stacksByKey.get(getKey(item)) ?? [];
    let candidate = stack.pop();
    while (candidate && item.date - candidate.date >= windowMs) candidate = stack.pop();
    if (!candidate) return;
    if (candidate.date - item.date < windowMs) matches.add(item).add(candidate);
    else stack.push(candidate);
  });
  return matches;
}

async function omitMatches<Item extends DatedRecord>(
  items: Item[],
  storedItems: Item[],
  [rule, ...otherRules]: MatchRule<Item>[],
): Promise<Item[]> {
  if (!rule || items.length === 0 || storedItems.length === 0) return items;
  const matches = await findMatches(items, storedItems, rule);
  const isUnmatched = (item: Item): boolean => !matches.has(item);
  return omitMatches(items.filter(isUnmatched), storedItems.filter(isUnmatched), otherRules);
}

/** Each stored record cancels one equal record of `source`, so repeats within a file survive. */
export async function omitStoredRecords(
  source: RecordLists,
  stored: RecordLists,
): Promise<RecordLists> {
  return {
    refuels: await omitMatches(source.refuels, stored.refuels, REFUEL_RULES),
    costs: await omitMatches(source.costs, stored.costs, COST_RULES),
    trips: await omitMatches(source.trips, stored.trips, TRIP_RULES),
  };
}
