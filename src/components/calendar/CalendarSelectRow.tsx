import type { ReactNode } from 'react';
import { useCalendarPreferences } from '../../hooks/calendars';
import type { DeviceCalendar } from '../../lib/calendar/types';
import { filterWritableCalendars } from '../../lib/events/writableCalendars';
import { joinDetails } from '../../lib/text';
import { SelectRow } from '../form/SelectRow';

type Props = {
  label: string;
  calendars: DeviceCalendar[];
  calendarId: string;
  onChange: (calendarId: string) => void;
};

/** Picks one of the writable `calendars`, and warns if the choice is hidden. */
export function CalendarSelectRow({ label, calendars, calendarId, onChange }: Props): ReactNode {
  const { hiddenCalendarIds } = useCalendarPreferences();
  const options = filterWritableCalendars(calendars).map(({ id, title, accountName, color }) => ({
    value: id,
    label: title,
    description: joinDetails([accountName, hiddenCalendarIds.includes(id) && 'Hidden']),
    dotColor: color,
  }));
  const isHidden = hiddenCalendarIds.includes(calendarId);
  return (
    <SelectRow
      label={label}
      options={options}
      value={calendarId}
      onChange={onChange}
      hint={isHidden ? 'This calendar is hidden, so its events don’t show.' : undefined}
    />
  );
}
