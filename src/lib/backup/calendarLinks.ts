// Android numbers its calendars from 1, so another phone uses the same ids for other calendars.
import { BUILT_IN_CALENDAR_ID } from '../todos/calendars';
import type { Todo } from '../todos/types';
import type { Backup } from './format';

type CalendarIdentity = Backup['calendars'][number];
type CalendarPreferences = Backup['calendarPreferences'];

/** Maps calendar ids in a backup to calendar ids on this phone. */
type CalendarIdMap = ReadonlyMap<string, string>;

/** On iOS, an event calendar and a reminder list can have the same title and account. */
export type CalendarIdMaps = { events: CalendarIdMap; todos: CalendarIdMap };

/** Returns the identity of each of `calendars` that `preferences` or `todos` refer to. */
export function listReferencedCalendars(
  calendars: readonly CalendarIdentity[],
  preferences: CalendarPreferences,
  todos: readonly Todo[],
): CalendarIdentity[] {
  const referencedIds = new Set([
    ...preferences.hiddenCalendarIds,
    preferences.defaultEventCalendarId,
    preferences.defaultTodoCalendarId,
    ...todos.map(({ calendarId }) => calendarId),
  ]);
  return calendars
    .filter(({ id }) => referencedIds.has(id))
    .map(({ id, title, accountName }) => ({ id, title, accountName }));
}

/** Matches by title and account. An id only chooses among calendars that share both. */
export function mapCalendarIds(
  backupCalendars: readonly CalendarIdentity[],
  deviceCalendars: readonly CalendarIdentity[],
): CalendarIdMap {
  const idMap = new Map<string, string>();
  for (const { id, title, accountName } of backupCalendars) {
    const nameMatches = deviceCalendars.filter(
      (calendar) => calendar.title === title && calendar.accountName === accountName,
    );
    const [match] =
      nameMatches.length === 1 ? nameMatches : nameMatches.filter((calendar) => calendar.id === id);
    if (match) idMap.set(id, match.id);
  }
  return idMap;
}

/**
 * `currentIds` are the ids that this phone already stores in the same field. They keep the link to a
 * calendar that was renamed or cannot be read.
 */
function resolveCalendarId(
  id: string | null,
  idMap: CalendarIdMap,
  currentIds: readonly (string | null | undefined)[],
): string | null {
  if (id === null) return null;
  return idMap.get(id) ?? (currentIds.includes(id) ? id : null);
}

/** Returns `restored` with this phone's calendar ids, without the calendars that it lacks. */
export function relinkCalendarPreferences(
  restored: CalendarPreferences,
  current: CalendarPreferences,
  idMaps: CalendarIdMaps,
): CalendarPreferences {
  return {
    hiddenCalendarIds: restored.hiddenCalendarIds.flatMap(
      (id) => resolveCalendarId(id, idMaps.events, current.hiddenCalendarIds) ?? [],
    ),
    defaultEventCalendarId: resolveCalendarId(restored.defaultEventCalendarId, idMaps.events, [
      current.defaultEventCalendarId,
    ]),
    defaultTodoCalendarId: resolveCalendarId(restored.defaultTodoCalendarId, idMaps.todos, [
      current.defaultTodoCalendarId,
    ]),
  };
}

/** Returns `restoredTodos` in this phone's calendars, or in the built-in list if it lacks theirs. */
export function relinkTodos(
  restoredTodos: readonly Todo[],
  currentTodos: readonly Todo[],
  idMap: CalendarIdMap,
): Todo[] {
  const currentIdsByTodoId = new Map(currentTodos.map(({ id, calendarId }) => [id, calendarId]));
  return restoredTodos.map((todo) => {
    const calendarId = resolveCalendarId(todo.calendarId, idMap, [currentIdsByTodoId.get(todo.id)]);
    return { ...todo, calendarId: calendarId ?? BUILT_IN_CALENDAR_ID };
  });
}
