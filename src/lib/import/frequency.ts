import { groupBy } from '../collections';

/** Returns the most frequent of `values`. Of equally frequent ones, the first in sort order wins. */
export function findMostFrequent<Value extends string>(values: Iterable<Value>): Value | undefined {
  const groups = groupBy(values, (value) => value);
  const countOccurrences = (value: Value): number => groups.get(value)?.length ?? 0;
  return [...groups.keys()].sort(
    (first, second) =>
      countOccurrences(second) - countOccurrences(first) || (first < second ? -1 : 1),
  )[0];
}
