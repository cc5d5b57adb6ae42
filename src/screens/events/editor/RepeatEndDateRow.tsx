import type { ReactNode } from 'react';
import { useController, type UseFormReturn, useWatch } from 'react-hook-form';
import { DateTimeRow } from '../../../components/form/DateTimeRow';
import { type Instant, toCalendarDate, toInstant } from '../../../lib/dates/calendarDate';
import type { EventFormValues } from '../../../lib/events/eventForm';
import { getEndDate } from '../../../lib/recurrence/recurrenceValues';

export function RepeatEndDateRow({ form }: { form: UseFormReturn<EventFormValues> }): ReactNode {
  const { control } = form;
  const [recurrence, timing] = useWatch({ control, name: ['recurrence', 'timing'] });
  const { field, fieldState } = useController({ control, name: 'recurrence.endDate' });

  function setEndDate(instant: Instant): void {
    field.onChange(toCalendarDate(instant));
    void form.trigger(field.name);
  }

  return (
    <DateTimeRow
      label="Until"
      pickerLabels={{ date: 'Repeat end date', time: 'Repeat end time' }}
      hasTime={false}
      value={toInstant(getEndDate(recurrence, timing))}
      onChange={setEndDate}
      error={fieldState.error?.message}
    />
  );
}
