import { useCallback } from 'react';
import type { OccurrenceReference } from '../../lib/calendar/types';
import { NotOrganizerError, UnsupportedSeriesChangeError } from '../../lib/series/errors';
import type { CalendarService } from '../../services/calendar';
import { useServices } from '../../services/services';
import { useShowError } from '../dialogs';

/** An existing occurrence, or the calendar of a new event. */
type WriteTarget = OccurrenceReference | Pick<OccurrenceReference, 'calendarId'>;

type ReportWriteFailure = (title: string, target: WriteTarget, error: unknown) => Promise<null>;

const UNKNOWN_CAUSE = 'Your phone’s calendar didn’t accept the change. Please try again.';

// The platforms' error texts are not meant for users, so the cause is read from the calendar.
async function findFailureCause(
  calendar: CalendarService,
  target: WriteTarget,
  error: unknown,
): Promise<string> {
  if (error instanceof UnsupportedSeriesChangeError) {
    return 'The way this event repeats doesn’t allow that change. Change just this event, or choose a new repeat.';
  }
  if (error instanceof NotOrganizerError) {
    return 'You’re a guest at this event, so only its organiser can change the series.';
  }
  if ((await calendar.getPermission()) !== 'granted') {
    return 'Calendar access is off. Turn it on in your phone’s settings.';
  }
  const calendars = await calendar.listCalendars();
  const targetCalendar = calendars.find(({ id }) => id === target.calendarId);
  if (!targetCalendar) return 'That calendar is no longer on this phone.';
  if (!targetCalendar.isWritable) return `The calendar “${targetCalendar.title}” is read-only.`;
  if ('id' in target && !(await calendar.getEventDetails(target))) {
    return 'This event was moved or deleted, perhaps in another app.';
  }
  return UNKNOWN_CAUSE;
}

/** Returns a function that tells the user why a write to `target` failed, then resolves to null. */
export function useReportWriteFailure(): ReportWriteFailure {
  const { calendar } = useServices();
  const showError = useShowError();
  return useCallback(
    async (title, target, error) => {
      showError(title, await findFailureCause(calendar, target, error).catch(() => UNKNOWN_CAUSE));
      return null;
    },
    [calendar, showError],
  );
}
