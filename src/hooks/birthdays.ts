import { useCallback, useMemo } from 'react';
import { removeDuplicateBirthdayEvents } from '../lib/birthdays/duplicateEvents';
import { type BirthdayOccurrence, listBirthdaysInRange } from '../lib/birthdays/occurrences';
import type { CalendarEvent } from '../lib/calendar/types';
import type { DateRange } from '../lib/dates/calendarDate';
import { useVisibleCalendars } from './calendars';
import { usePeople } from './contacts';
import { useIsOwned } from './entitlements';

const NO_BIRTHDAYS: BirthdayOccurrence[] = [];

/** Returns the birthdays in the range; empty while loading, locked or denied. It never prompts. */
export function useBirthdaysInRange({ start, end }: DateRange): BirthdayOccurrence[] {
  const people = usePeople(useIsOwned('birthdays'));
  return useMemo(() => {
    const birthdays = listBirthdaysInRange(people, { start, end });
    return birthdays.length > 0 ? birthdays : NO_BIRTHDAYS;
  }, [people, start, end]);
}

/** Returns a function that drops the events that `useBirthdaysInRange` already accounts for. */
export function useRemoveDuplicateBirthdays(): <Event extends CalendarEvent>(
  events: Event[],
) => Event[] {
  const people = usePeople(useIsOwned('birthdays'));
  const calendars = useVisibleCalendars();
  return useCallback(
    (events) => removeDuplicateBirthdayEvents(events, calendars, people),
    [calendars, people],
  );
}
