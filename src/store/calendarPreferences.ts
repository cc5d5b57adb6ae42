import * as z from 'zod/v3';

export const calendarPreferencesSchema = z.object({
  /** Hidden ids are stored, not visible ones, so that a new device calendar is visible. */
  hiddenCalendarIds: z.array(z.string()).catch([]),
  defaultEventCalendarId: z.string().nullable().catch(null),
  defaultTodoCalendarId: z.string().nullable().catch(null),
});

export type CalendarPreferences = z.infer<typeof calendarPreferencesSchema>;
