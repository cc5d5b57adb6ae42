import type { DeviceCalendar } from '../calendar/types';

/** Omits calendars that the system hides, because an event saved there cannot be read back. */
export function filterWritableCalendars(calendars: readonly DeviceCalendar[]): DeviceCalendar[] {
  return calendars.filter((calendar) => calendar.isWritable && !calendar.isHiddenBySystem);
}

/**
 * Returns the calendar for a new event: the first writable one of `preferredIds`, then the system's
 * primary calendar, then any writable one. Returns null if none is writable.
 */
export function findDefaultCalendar(
  calendars: readonly DeviceCalendar[],
  preferredIds: (string | null | undefined)[],
): DeviceCalendar | null {
  const writableCalendars = filterWritableCalendars(calendars);
  const candidates = [
    ...preferredIds.flatMap((preferredId) =>
      writableCalendars.filter(({ id }) => id === preferredId),
    ),
    ...writableCalendars.filter(({ isPrimary }) => isPrimary),
    ...writableCalendars,
  ];
  return candidates[0] ?? null;
}
