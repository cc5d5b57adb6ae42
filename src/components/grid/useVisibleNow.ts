import { useNow } from '../../hooks/clock';
import {
  containsDate,
  type DateRange,
  getMinuteOfDay,
  toCalendarDate,
} from '../../lib/dates/calendarDate';
import { containsMinute, type GridGeometry } from '../../lib/layout/gridGeometry';

/** Returns the current wall-clock minute, or null if the page of `range` does not show it. */
export function useVisibleNow(range: DateRange, geometry: GridGeometry): number | null {
  const now = useNow();
  const minuteOfDay = getMinuteOfDay(now);
  const isVisible =
    containsDate(range, toCalendarDate(now)) && containsMinute(geometry, minuteOfDay);
  return isVisible ? minuteOfDay : null;
}
