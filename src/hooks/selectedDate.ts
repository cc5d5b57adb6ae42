import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import type { CalendarDate, DateRange } from '../lib/dates/calendarDate';
import { getWeekRange } from '../lib/dates/ranges';
import { useStores } from '../store/stores';
import { useSettings } from './settings';

export function useSelectedDate(): CalendarDate {
  return useStore(useStores().transientState, (state) => state.selectedDate);
}

/** Returns the week that the Week and Map screens show. */
export function useSelectedWeek(): DateRange {
  const selectedDate = useSelectedDate();
  const { weekStart } = useSettings();
  return useMemo(() => getWeekRange(selectedDate, weekStart), [selectedDate, weekStart]);
}

export function useSelectDate(): (date: CalendarDate) => void {
  const { transientState } = useStores();
  return useCallback((selectedDate) => transientState.setState({ selectedDate }), [transientState]);
}
