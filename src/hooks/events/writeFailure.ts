import { useCallback } from 'react';
import type { OccurrenceReference } from '../../lib/calendar/types';
import type { CalendarService } from '../../services/calendar';
import { useServices } from '../../services/services';

/** An existing occurrence, or the calendar of a new event. */
type WriteTarget = OccurrenceReference | Pick<OccurrenceReference, 'calendarId'>;

const UNKNOWN_CAUSE = 'Your phone’s calendar didn’t accept the change. Please try again.';

// The platforms' error texts are not meant for users, so the cause is read from the calendar.
async function findFailureCause(calendar: CalendarService, target: WriteTarget): Promise<string> {
  if ((await calendar.getPermission()) !== 'granted') {
    return 'Calendar access is off. Turn it on in your phone’s settings.';
  }
  const targetCalendar = (await calendar.listCalendars()).find(
    ({ id }) => id === target.calendarId,
  );
  if (!targetCalendar) return 'That calendar is no longer on this phone.';
  if (!targetCalendar.isWritable) return `The calendar “${targetCalendar.title}” is read-only.`;
  if ('id' in target && !(await calendar.getEventDetails(target))) {
    return 'This event was moved or deleted in another app.';
  }
  return UNKNOWN_CAUSE;
}

/** Returns a function that explains to the user why a write to `target` failed. */
export function useDescribeWriteFailure(): (target: WriteTarget) => Promise<string> {
  const { calendar } = useServices();
  return useCallback(
    (target) => findFailureCause(calendar, target).catch(() => UNKNOWN_CAUSE),
    [calendar],
  );
}
