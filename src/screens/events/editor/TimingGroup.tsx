import { type ReactNode, useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { DateTimeRow } from '../../../components/form/DateTimeRow';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { RowGroup } from '../../../components/RowGroup';
import { getStartInstant } from '../../../lib/calendar/occurrences';
import type { EventTiming } from '../../../lib/calendar/types';
import { toInstant } from '../../../lib/dates/calendarDate';
import { getDefaultEventTiming } from '../../../lib/events/defaultTiming';
import type { EventFormValues } from '../../../lib/events/eventForm';
import {
  changeEnd,
  changeStart,
  getLastDate,
  type TimedEventTiming,
  toAllDayTiming,
  toTimedTiming,
} from '../../../lib/events/timing';
import { useServices } from '../../../services/services';

export function TimingGroup({ form }: { form: UseFormReturn<EventFormValues> }): ReactNode {
  const { clock } = useServices();
  const {
    field: { value: timing, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'timing' });
  const [timesBeforeAllDay, setTimesBeforeAllDay] = useState<TimedEventTiming | null>(null);

  function setTiming(newTiming: EventTiming): void {
    onChange(newTiming);
    void form.trigger(['timing', 'recurrence.endDate']);
  }

  function toggleAllDay(): void {
    if (timing.allDay) {
      const times = timesBeforeAllDay ?? getDefaultEventTiming(timing.start, clock.getNow());
      setTiming(toTimedTiming(timing, times));
    } else {
      setTimesBeforeAllDay(timing);
      setTiming(toAllDayTiming(timing));
    }
  }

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
