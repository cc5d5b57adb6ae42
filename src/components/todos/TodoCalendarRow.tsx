import type { ReactNode } from 'react';
import { useTodoCalendars } from '../../hooks/todos';
import { filterWritableCalendars } from '../../lib/events/writableCalendars';
import type { FieldMessageProps } from '../form/FieldMessage';
import { SelectRow } from '../form/SelectRow';

type Props = FieldMessageProps & {
  label: string;
  value: string;
  onChange: (calendarId: string) => void;
};

/** Chooses among the calendars that accept to-dos. `value` is a calendar id. */
export function TodoCalendarRow(props: Props): ReactNode {
  const { data: calendars = [] } = useTodoCalendars();
  const writableCalendars = filterWritableCalendars(calendars);
  const options = calendars
    .filter((calendar) => calendar.id === props.value || writableCalendars.includes(calendar))
    .map(({ id, title, accountName, color }) => ({
      value: id,
      label: title,
      description: accountName,
      dotColor: color,
    }));
  return <SelectRow {...props} options={options} placeholder="Unavailable" color="todos" />;
}
