import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { DateTimeRow } from '../../../components/form/DateTimeRow';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { RowGroup } from '../../../components/RowGroup';
import { getStartInstant } from '../../../lib/calendar/occurrences';
import type { EventTiming } from '../../../lib/calendar/types';
import { toInstant } from '../../../lib/dates/calendarDate';
import type { EventFormValues } from '../../../lib/events/eventForm';
import { changeEnd, changeStart, getLastDate } from '../../../lib/events/timing';
import { useToggleAllDay } from './allDayToggle';

export function TimingGroup({ form }: { form: UseFormReturn<EventFormValues> }): ReactNode {
  const {
    field: { value: timing, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'timing' });

  function setTiming(newTiming: EventTiming): void {
    onChange(newTiming);
    void form.trigger(['timing', 'recurrence.endDate']);
  }

  const toggleAllDay = useToggleAllDay(form, setTiming);

  return (
    <RowGroup>
      <SwitchRow label="All day" value={timing.allDay} onChange={toggleAllDay} />
      <DateTimeRow
        label="Starts"
        pickerLabels={{ date: 'Start date', time: 'Start time' }}
        hasTime={!timing.allDay}
        value={getStartInstant(timing)}
        onChange={(start) => setTiming(changeStart(timing, start))}
      />
      <DateTimeRow
        label="Ends"
        pickerLabels={{ date: 'End date', time: 'End time' }}
        hasTime={!timing.allDay}
        value={timing.allDay ? toInstant(getLastDate(timing)) : timing.end}
        onChange={(end) => setTiming(changeEnd(timing, end))}
        error={error?.message}
      />
    </RowGroup>
  );
}
