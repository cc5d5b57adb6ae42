import fc from 'fast-check';
import { assertProperty } from '../../../../test/property';
import { addCalendarDays, containsDate, listDates } from '../../dates/calendarDate';
import { layOutAllDayBars } from '../allDayBars';

const WEEK = { start: '2026-06-08', end: '2026-06-15' } as const;

function buildItem(dayIndex: number, dayCount = 1) {
  const start = addCalendarDays(WEEK.start, dayIndex);
  return { range: { start, end: addCalendarDays(start, dayCount) } };
}

it('draws an item that outlasts the week as one bar over all seven days', () => {
  expect(layOutAllDayBars([buildItem(-3, 16)], WEEK, 2).bars).toMatchObject([
    { startIndex: 0, endIndex: 7 },
  ]);
});

it('puts items that do not overlap in one row', () => {
  expect(layOutAllDayBars([buildItem(0, 2), buildItem(2)], WEEK, 2).rowCount).toBe(1);
});

it('puts the longer of two items above the shorter', () => {
  expect(layOutAllDayBars([buildItem(0), buildItem(0, 3)], WEEK, 2).bars).toMatchObject([
    { endIndex: 3, rowIndex: 0 },
    { endIndex: 1, rowIndex: 1 },
  ]);
});

it('shows a count only on the days that have too many items', () => {
  const items = [buildItem(0), buildItem(0), buildItem(4), buildItem(4), buildItem(4)];

  expect(layOutAllDayBars(items, WEEK, 2).overflows).toEqual([{ dayIndex: 4, hiddenCount: 2 }]);
});

describe('any items', () => {
  const daysArbitrary = fc
    .array(fc.tuple(fc.integer({ min: -3, max: 8 }), fc.integer({ min: 1, max: 6 })))
    .map((spans) => {
      const items = spans.map(([dayIndex, dayCount]) => buildItem(dayIndex, dayCount));
      const { bars, overflows } = layOutAllDayBars(items, WEEK, 2);
      return listDates(WEEK).map((date, index) => ({
        itemCount: items.filter(({ range }) => containsDate(range, date)).length,
        rowIndexes: bars
          .filter((bar) => bar.startIndex <= index && index < bar.endIndex)
          .map((bar) => bar.rowIndex),
        hiddenCount: overflows.find(({ dayIndex }) => dayIndex === index)?.hiddenCount ?? 0,
      }));
    });

  it('are each drawn or counted on each of their days', () => {
    assertProperty(
      fc.property(daysArbitrary, (days) =>
        days.every((day) => day.rowIndexes.length + day.hiddenCount === day.itemCount),
      ),
    );
  });

  it('never share a cell with each other or with a count', () => {
    assertProperty(
      fc.property(daysArbitrary, (days) =>
        days.every(({ rowIndexes, hiddenCount }) => {
          const usedRowIndexes = hiddenCount > 0 ? [...rowIndexes, 1] : rowIndexes;
          return new Set(usedRowIndexes).size === usedRowIndexes.length;
        }),
      ),
    );
  });
});
