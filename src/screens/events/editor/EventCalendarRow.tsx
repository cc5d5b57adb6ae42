import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { CalendarSelectRow } from '../../../components/calendar/CalendarSelectRow';
import { ColorDot } from '../../../components/ColorDot';
import { FormRow } from '../../../components/form/FormRow';
import { useCalendars } from '../../../hooks/calendars';
import type { EventFormValues } from '../../../lib/events/eventForm';
import { useServices } from '../../../services/services';

type Props = { control: Control<EventFormValues>; isNew: boolean };

export function EventCalendarRow({ control, isNew }: Props): ReactNode {
  const { canChangeEventCalendar } = useServices().calendar;
  const { data: calendars = [] } = useCalendars();
  const { value: calendarId, onChange } = useController({ control, name: 'calendarId' }).field;

  if (isNew || canChangeEventCalendar) {
    return (
      <CalendarSelectRow
        label="Calendar"
        calendars={calendars}
        calendarId={calendarId}
        onChange={onChange}
      />
    );
  }
  const calendar = calendars.find(({ id }) => id === calendarId);
  return (
    <FormRow
      label="Calendar"
      value={calendar?.title}
      hint="To use another calendar, duplicate the event."
    >
      {calendar && <ColorDot color={calendar.color} size={10} />}
    </FormRow>
  );
}
