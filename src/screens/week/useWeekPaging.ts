import { useCallback } from 'react';
import { useToday } from '../../hooks/clock';
import { useSelectDate, useSelectedWeek } from '../../hooks/selectedDate';
import { useSettings } from '../../hooks/settings';
import type { DateRange } from '../../lib/dates/calendarDate';
import { getDefaultDate, getWeekAtIndex, getWeekIndex } from '../../lib/dates/pageIndexes';

type WeekPaging = {
  week: DateRange;
  index: number;
  selectIndex: (index: number) => void;
  getWeek: (index: number) => DateRange;
};

/** Connects a pager of weeks to the selected date. */
export function useWeekPaging(): WeekPaging {
  const { weekStart } = useSettings();
  const today = useToday();
  const week = useSelectedWeek();
  const selectDate = useSelectDate();
  const getWeek = useCallback((index: number) => getWeekAtIndex(index, weekStart), [weekStart]);
  return {
    week,
    index: getWeekIndex(week),
    selectIndex: (index) => selectDate(getDefaultDate(getWeek(index), today)),
    getWeek,
  };
}
