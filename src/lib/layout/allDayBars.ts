import { createRange, groupBy } from '../collections';
import { countDaysBetween, type DateRange } from '../dates/calendarDate';

/** An item that covers the day columns from `startIndex` up to, but not including, `endIndex`. */
type AllDayBar<Item> = {
  item: Item;
  startIndex: number;
  endIndex: number;
  rowIndex: number;
};

type AllDayLayout<Item> = {
  bars: AllDayBar<Item>[];
  rowCount: number;
  /** The days whose last row shows a count instead of a bar. */
  overflows: { dayIndex: number; hiddenCount: number }[];
};

function assignRows<Item extends { range: DateRange }>(
  items: readonly Item[],
  range: DateRange,
): AllDayBar<Item>[] {
  const dayCount = countDaysBetween(range.start, range.end);
  const rowEndIndexes: number[] = [];
  return items
    .map((item) => ({
      item,
      startIndex: Math.max(countDaysBetween(range.start, item.range.start), 0),
      endIndex: Math.min(countDaysBetween(range.start, item.range.end), dayCount),
    }))
    .filter(({ startIndex, endIndex }) => startIndex < endIndex)
    .sort(
      (first, second) => first.startIndex - second.startIndex || second.endIndex - first.endIndex,
    )
    .map((span) => {
      const freeRowIndex = rowEndIndexes.findIndex((endIndex) => endIndex <= span.startIndex);
      const rowIndex = freeRowIndex === -1 ? rowEndIndexes.length : freeRowIndex;
      rowEndIndexes[rowIndex] = span.endIndex;
      return { ...span, rowIndex };
    });
}

function listDayIndexes({ startIndex, endIndex }: AllDayBar<unknown>): number[] {
  return createRange(startIndex, endIndex);
}

/** Lays out each of `items` as one bar over the days of `range`, in at most `maxRowCount` rows. */
export function layOutAllDayBars<Item extends { range: DateRange }>(
  items: readonly Item[],
  range: DateRange,
  maxRowCount: number,
): AllDayLayout<Item> {
  const bars = assignRows(items, range);
  const fullDayIndexes = new Set(
    bars.filter((bar) => bar.rowIndex >= maxRowCount).flatMap(listDayIndexes),
  );
  const isHidden = (bar: AllDayBar<Item>): boolean =>
    bar.rowIndex >= maxRowCount - 1 &&
    listDayIndexes(bar).some((dayIndex) => fullDayIndexes.has(dayIndex));
  const hiddenDays = groupBy(bars.filter(isHidden).flatMap(listDayIndexes), (dayIndex) => dayIndex);
  return {
    bars: bars.filter((bar) => !isHidden(bar)),
    rowCount: Math.min(new Set(bars.map((bar) => bar.rowIndex)).size, maxRowCount),
    overflows: [...hiddenDays].map(([dayIndex, { length }]) => ({ dayIndex, hiddenCount: length })),
  };
}
