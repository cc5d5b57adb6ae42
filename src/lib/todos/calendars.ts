import type { DeviceCalendar } from '../calendar/types';
import { filterWritableCalendars } from '../events/writableCalendars';
import type { Todo } from './types';

export const BUILT_IN_CALENDAR_ID = 'sennight';

/** The list that needs no device calendar, for to-dos that are stored in SQLite. */
export function createBuiltInCalendar(color: string): DeviceCalendar {
  return {
    id: BUILT_IN_CALENDAR_ID,
    title: 'General',
    color,
    accountName: 'Sennight',
    isWritable: true,
    isPrimary: false,
    isBirthdayCalendar: false,
    isHiddenBySystem: false,
  };
}

/** Returns the calendars that hold to-dos, followed by the others that can. */
export function listFilterCalendars(
  calendars: readonly DeviceCalendar[],
  todos: readonly Todo[],
): DeviceCalendar[] {
  const usedIds = new Set(todos.map(({ calendarId }) => calendarId));
  return [
    ...calendars.filter(({ id }) => usedIds.has(id)),
    ...filterWritableCalendars(calendars).filter(({ id }) => !usedIds.has(id)),
  ];
}
