import { getEventDateRange } from '../calendar/occurrences';
import type { CalendarEvent, DeviceCalendar } from '../calendar/types';
import { groupBy } from '../collections';
import { normalizeName } from '../contacts/names';
import type { BirthDate, Person } from '../contacts/types';
import { getDateParts } from '../dates/calendarDate';
import { hasBirthday } from './occurrences';

/** In a common year, a system calendar shows a leap day birthday on either adjacent day. */
const LEAP_DAY_KEYS = ['2-28', '2-29', '3-1'];

function getDayKey({ month, day }: Omit<BirthDate, 'year'>): string {
  const key = `${month}-${day}`;
  return LEAP_DAY_KEYS.includes(key) ? '2-29' : key;
}

/** Whether `title` has `name` as whole words. A genitive "s" may follow: "Annas Geburtstag". */
function containsName(title: string, name: string): boolean {
  const index = title.indexOf(name);
  if (index === -1) return false;
  const prefix = title.slice(0, index);
  const suffix = title.slice(index + name.length);
  return !/[a-z]$/.test(prefix) && /^s?(?![a-z])/.test(suffix);
}

/**
 * Returns `events` without those that repeat the birthday of one of `people` in a system birthday
 * calendar. That calendar's other events, such as those of unshared contacts, are kept.
 */
export function removeDuplicateBirthdayEvents<Event extends CalendarEvent>(
  events: Event[],
  calendars: readonly DeviceCalendar[],
  people: readonly Person[],
): Event[] {
  const calendarIds = calendars
    .filter((calendar) => calendar.isBirthdayCalendar)
    .map(({ id }) => id);
  const isBirthdayEvent = (event: Event): boolean => calendarIds.includes(event.calendarId);
  if (people.length === 0 || !events.some(isBirthdayEvent)) return events;

  const peopleByDay = groupBy(people.filter(hasBirthday), ({ birthday }) => getDayKey(birthday));

  function matchesPerson(event: Event): boolean {
    const title = normalizeName(event.title);
    const candidates = peopleByDay.get(getDayKey(getDateParts(getEventDateRange(event).start)));
    return candidates?.some((person) => containsName(title, person.normalizedName)) ?? false;
  }

  return events.filter((event) => !(isBirthdayEvent(event) && matchesPerson(event)));
}
