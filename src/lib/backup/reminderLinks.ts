import type { DeviceCalendar } from '../calendar/types';
import { groupBy } from '../collections';
import { MILLISECONDS_PER_MINUTE } from '../dates/calendarDate';
import { findDefaultCalendar } from '../events/writableCalendars';
import { normalizeText, trimToNull } from '../text';
import { hasDueTime } from '../todos/due';
import type { ReminderContent, ReminderExtras } from './records';

/** Returns a key that is equal for a to-do and the reminder that the device stores for it. */
export function getContentKey({ title, due, notes, completed }: ReminderContent): string {
  const dueKey = hasDueTime(due) ? Math.floor(due / MILLISECONDS_PER_MINUTE) : due;
  return JSON.stringify([title.trim(), dueKey, trimToNull(notes), completed]);
}

/**
 * Returns `restoredExtras` with this phone's reminder ids. A reminder id is a UUID, so a stale one
 * matches nothing. It is replaced only if its content identifies exactly one reminder, and that
 * reminder has no extras yet. `currentExtrasIds` are the reminders that have extras on this phone.
 */
export function relinkReminderExtras(
  restoredExtras: readonly ReminderExtras[],
  reminders: readonly (ReminderContent & { id: string })[],
  currentExtrasIds: Iterable<string>,
): ReminderExtras[] {
  const deviceIds = new Set(reminders.map(({ id }) => id));
  const linkedIds = new Set([
    ...currentExtrasIds,
    ...restoredExtras.map(({ reminderId }) => reminderId),
  ]);
  const remindersByKey = groupBy(reminders, getContentKey);
  const extrasByKey = groupBy(restoredExtras, ({ content }) => content && getContentKey(content));

  return restoredExtras.map((extras) => {
    if (deviceIds.has(extras.reminderId) || !extras.content) return extras;
    const key = getContentKey(extras.content);
    const [match, secondMatch] = remindersByKey.get(key) ?? [];
    const isUnique = match && !secondMatch && extrasByKey.get(key)?.length === 1;
    return isUnique && !linkedIds.has(match.id) ? { ...extras, reminderId: match.id } : extras;
  });
}

/** Returns the writable list that is named `calendarTitle`, or else the default list. */
export function findReminderList(
  lists: readonly DeviceCalendar[],
  calendarTitle: string | undefined,
  defaultListId: string | null,
): DeviceCalendar | null {
  const titleMatchIds = lists
    .filter(({ title }) => calendarTitle && normalizeText(title) === normalizeText(calendarTitle))
    .map(({ id }) => id);
  return findDefaultCalendar(lists, [...titleMatchIds, defaultListId]);
}
