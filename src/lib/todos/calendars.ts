import type { TodoCalendar } from './types';

/** The list that needs no device calendar, for to-dos that are stored in SQLite. */
export const BUILT_IN_CALENDAR_ID = 'sennight';

export function createBuiltInCalendar(color: string): TodoCalendar {
  return {
    id: BUILT_IN_CALENDAR_ID,
    title: 'General',
    color,
    accountName: 'Sennight',
    isWritable: true,
    isPrimary: false,
  };
}

/** Returns the writable calendar with `preferredId`, else the primary one, else the first. */
export function findDefaultTodoCalendar(
  calendars: readonly TodoCalendar[],
  preferredId: string | null,
): TodoCalendar | null {
  const writableCalendars = calendars.filter(({ isWritable }) => isWritable);
  return (
    writableCalendars.find(({ id }) => id === preferredId) ??
    writableCalendars.find(({ isPrimary }) => isPrimary) ??
    writableCalendars[0] ??
    null
  );
}
