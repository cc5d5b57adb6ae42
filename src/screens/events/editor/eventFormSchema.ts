import * as z from 'zod/v3';
import {
  type EventFormError,
  type EventFormValues,
  validateEventForm,
} from '../../../lib/events/eventForm';
import { MAX_INTERVAL, MAX_OCCURRENCE_COUNT } from '../../../lib/recurrence/recurrenceValues';

const ISSUES: Record<EventFormError, { path: string[]; message: string }> = {
  missingTitle: { path: ['title'], message: 'Give the event a title.' },
  endsBeforeStart: { path: ['timing'], message: 'The event can’t end before it starts.' },
  invalidInterval: {
    path: ['recurrence', 'interval'],
    message: `Enter a whole number from 1 to ${MAX_INTERVAL}.`,
  },
  invalidCount: {
    path: ['recurrence', 'count'],
    message: `Enter a whole number from 1 to ${MAX_OCCURRENCE_COUNT}.`,
  },
  repeatEndsBeforeStart: {
    path: ['recurrence', 'endDate'],
    message: 'The repeat can’t end before the event starts.',
  },
};

/** `savedValues` is null for a new event. */
export function createEventFormSchema(
  savedValues: EventFormValues | null,
): z.ZodType<EventFormValues, z.ZodTypeDef, EventFormValues> {
  return z.custom<EventFormValues>().superRefine((values, context) => {
    for (const error of validateEventForm(savedValues, values)) {
      context.addIssue({ code: 'custom', ...ISSUES[error] });
    }
  });
}
