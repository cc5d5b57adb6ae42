import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { EventTiming } from '../../../lib/calendar/types';
import { convertAlertOffset } from '../../../lib/events/alerts';
import { getDefaultEventTiming } from '../../../lib/events/defaultTiming';
import type { EventFormValues } from '../../../lib/events/eventForm';
import { toAllDayTiming, toTimedTiming } from '../../../lib/events/timing';
import { useServices } from '../../../services/services';

/** Returns a function that switches between timed and all-day. A second call restores the values. */
export function useToggleAllDay(
  form: UseFormReturn<EventFormValues>,
  setTiming: (timing: EventTiming) => void,
): () => void {
  const { clock } = useServices();
  const [previous, setPrevious] = useState<Pick<EventFormValues, 'timing' | 'alertOffset'>>();

  function convertTiming({ timing }: EventFormValues): EventTiming {
    if (!timing.allDay) return toAllDayTiming(timing);
    if (previous?.timing.allDay === false) return toTimedTiming(timing, previous.timing);
    return toTimedTiming(timing, getDefaultEventTiming(timing.start, clock.getNow()));
  }

  function convertAlert({ timing, alertOffset }: EventFormValues): number | null {
    const isUnchanged =
      previous && alertOffset === convertAlertOffset(previous.alertOffset, timing.allDay);
    return isUnchanged ? previous.alertOffset : convertAlertOffset(alertOffset, !timing.allDay);
  }

  return () => {
    const values = form.getValues();
    setPrevious({ timing: values.timing, alertOffset: values.alertOffset });
    form.setValue('alertOffset', convertAlert(values), { shouldDirty: true });
    setTiming(convertTiming(values));
  };
}
