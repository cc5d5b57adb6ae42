import { type ReactNode, useState } from 'react';
import { useCalendarPreferences, useCalendars } from '../../hooks/calendars';
import { useEventDetails } from '../../hooks/events/eventDetails';
import { useSelectedDate } from '../../hooks/selectedDate';
import type { EventDetails } from '../../lib/calendar/types';
import { getDefaultEventTiming } from '../../lib/events/defaultTiming';
import { type EventFormValues, toFormValues } from '../../lib/events/eventForm';
import { toEventDraft } from '../../lib/events/prefill';
import { findDefaultCalendar } from '../../lib/events/writableCalendars';
import type { RootScreenProps } from '../../navigation/types';
import { useServices } from '../../services/services';
import { EventForm } from './editor/EventForm';
import { NoWritableCalendarState } from './editor/NoWritableCalendarState';
import { EventGate } from './EventGate';
import { MissingEventState } from './MissingEventState';

type FormSource = { event: EventDetails | null; defaultValues: EventFormValues };

export function EventEditorScreen({ route }: RootScreenProps<'EventEditor'>): ReactNode {
  const { occurrence, initialValues } = route.params;
  const { clock } = useServices();
  const { data: calendars } = useCalendars();
  const { defaultEventCalendarId } = useCalendarPreferences();
  const selectedDate = useSelectedDate();
  const eventQuery = useEventDetails(occurrence);

  function findFormSource(): FormSource | null {
    if (!calendars) return null;
    if (occurrence) {
      const event = eventQuery.data;
      return event ? { event, defaultValues: toFormValues(toEventDraft(event)) } : null;
    }
    const calendar = findDefaultCalendar(calendars, [
      initialValues?.calendarId,
      defaultEventCalendarId,
    ]);
    if (!calendar) return null;
    const timing = initialValues?.timing ?? getDefaultEventTiming(selectedDate, clock.getNow());
    const defaultValues = toFormValues({ ...initialValues, calendarId: calendar.id, timing });
    return { event: null, defaultValues };
  }

  // The source is read once, so that no reload can replace the form and lose what was typed.
  const [source, setSource] = useState(findFormSource);
  if (source) return <EventForm {...source} />;
  const loadedSource = findFormSource();
  if (loadedSource) setSource(loadedSource);

  return (
    <EventGate eventQuery={eventQuery}>
      {() => (occurrence ? <MissingEventState /> : <NoWritableCalendarState />)}
    </EventGate>
  );
}
