import {
  planCreationBatch,
  planDeletionBatch,
  planUpdateBatch,
  type RowBatch,
} from '../../../lib/android/planOperations';
import { listAlertRows } from '../../../lib/android/reminderRows';
import { toUtcCalendarDate } from '../../../lib/series/schedule';
import {
  type CalendarRowsModule,
  readMasterRow,
  readReminderRows,
  readSeriesRows,
} from './androidRows';
import type { CalendarPlatform } from './calendarPlatform';

/**
 * On Android, expo-calendar drops most RRULE parts and applies every write to the whole series.
 * Rules, alarms and all writes therefore go through `rowsModule`.
 */
export function createAndroidPlatform(
  rowsModule: CalendarRowsModule,
  getTimeZone: () => string,
): CalendarPlatform {
  /** Resolves to the id of the row at `insertIndex`, if there is one. */
  async function applyBatch({ operations, insertIndex }: RowBatch): Promise<string | null> {
    const rowIds = await rowsModule.applyBatch(operations);
    return insertIndex === null ? null : (rowIds[insertIndex] ?? null);
  }

  return {
    canChangeEventCalendar: false,
    getDefaultCalendarId: () => null,
    toAllDayDate: toUtcCalendarDate,

    readDetails: async ({ occurrence }) => {
      const { rrule, rdate } = await readMasterRow(rowsModule, occurrence);
      const reminders = await readReminderRows(rowsModule, occurrence.id);
      return {
        isRecurring: Boolean(rrule || rdate),
        recurrenceRule: rrule?.split('\n')[0] || null,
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
