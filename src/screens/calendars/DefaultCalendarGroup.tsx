import type { ReactNode } from 'react';
import { CalendarSelectRow } from '../../components/calendar/CalendarSelectRow';
import { FormRow } from '../../components/form/FormRow';
import { RowGroup } from '../../components/RowGroup';
import { DefaultTodoCalendarRow } from '../../components/todos/DefaultTodoCalendarRow';
import { useCalendarPreferences, useSaveCalendarPreferences } from '../../hooks/calendars';
import type { DeviceCalendar } from '../../lib/calendar/types';
import { findDefaultCalendar } from '../../lib/events/writableCalendars';

export function DefaultCalendarGroup({ calendars }: { calendars: DeviceCalendar[] }): ReactNode {
  const { defaultEventCalendarId } = useCalendarPreferences();
  const savePreferences = useSaveCalendarPreferences();
  const eventCalendar = findDefaultCalendar(calendars, [defaultEventCalendarId]);
  return (
    <RowGroup label="Default calendar">
      {eventCalendar ? (
        <CalendarSelectRow
          label="New events"
          calendars={calendars}
          calendarId={eventCalendar.id}
          onChange={(calendarId) => savePreferences({ defaultEventCalendarId: calendarId })}
        />
      ) : (
        <FormRow
          label="New events"
          value="None"
          hint="None of these calendars accepts new events."
        />
      )}
      <DefaultTodoCalendarRow />
    </RowGroup>
  );
}
