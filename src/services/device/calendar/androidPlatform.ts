import {
  planCreationBatch,
  planDeletionBatch,
  planUpdateBatch,
  type RowBatch,
} from '../../../lib/android/planOperations';
import { listAlertRows } from '../../../lib/android/reminderRows';
import { readOccurrenceRule } from '../../../lib/android/seriesRows';
import { toUtcCalendarDate } from '../../../lib/series/schedule';
import { readInstances } from './androidInstances';
import {
  type CalendarRowsModule,
  readMasterRow,
  readReminderRows,
  readSeriesRows,
} from './androidRows';
import type { CalendarPlatform, ListedEvent } from './calendarPlatform';

/**
 * On Android, expo-calendar drops most RRULE parts and applies every write to the whole series.
 * Rules, alarms and all writes therefore go through `rowsModule`.
 */
export function createAndroidPlatform(
  rowsModule: CalendarRowsModule,
  getTimeZone: () => string,
): CalendarPlatform<ListedEvent> {
  /** Resolves to the id of the row at `insertIndex`, if there is one. */
  async function applyBatch({ operations, insertIndex }: RowBatch): Promise<string | null> {
    const rowIds = await rowsModule.applyBatch(operations);
    return insertIndex === null ? null : (rowIds[insertIndex] ?? null);
  }

  return {
    canChangeEventCalendar: false,
    getDefaultCalendarId: () => null,
    toAllDayDate: toUtcCalendarDate,

    // expo-calendar rejects the whole query if it cannot parse one rule, such as `FREQ=DAILY;`.
    listEvents: (calendar, start, end) =>
      calendar.listEvents(start, end).catch(() => readInstances(rowsModule, calendar, start, end)),

    readDetails: async ({ occurrence }) => {
      const master = await readMasterRow(rowsModule, occurrence);
      const reminders = await readReminderRows(rowsModule, occurrence.id);
      return {
        isRecurring: Boolean(master.rrule || master.rdate),
        recurrenceRule: readOccurrenceRule(master, occurrence.id),
        alertOffsets: listAlertRows(reminders).map(({ minutes }) => Number(minutes)),
      };
    },

    createEvent: async (draft) => {
      const id = await applyBatch(planCreationBatch(draft, getTimeZone()));
      if (!id) throw new Error(`The insert into calendar ${draft.calendarId} returned no row id`);
      return id;
    },

    updateEvent: async ({ occurrence }, changes, scope) => {
      const { calendarId = occurrence.calendarId } = changes;
      if (calendarId !== occurrence.calendarId) {
        throw new Error(`calendarId of event ${occurrence.id} cannot change on Android`);
      }
      const rows = await readSeriesRows(rowsModule, occurrence);
      const update = { occurrence, changes, scope, deviceTimeZone: getTimeZone() };
      return (await applyBatch(planUpdateBatch(rows, update))) ?? occurrence.id;
    },

    deleteEvent: async ({ occurrence }, scope) => {
      const rows = await readSeriesRows(rowsModule, occurrence);
      await applyBatch(planDeletionBatch(rows, occurrence, scope));
    },
  };
}
