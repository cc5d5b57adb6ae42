import type { ExpoCalendar } from 'expo-calendar';
import { EVENT_STATUS_CANCELLED, INSTANCE_COLUMNS } from '../../../lib/android/rows';
import type { CalendarRowsModule } from './androidRows';
import type { ListedEvent } from './calendarPlatform';

/** Reads the instances of `calendar` that overlap `start` to `end`, without parsing their rules. */
export async function readInstances(
  rowsModule: CalendarRowsModule,
  calendar: ExpoCalendar,
  start: Date,
  end: Date,
): Promise<ListedEvent[]> {
  const rows = await rowsModule.queryRows(
    `instances/when/${start.getTime()}/${end.getTime()}`,
    INSTANCE_COLUMNS,
    'calendar_id = ? AND visible = 1',
    [calendar.id],
  );
  return rows.map((row) => ({
    id: String(row.event_id),
    calendarId: calendar.id,
    title: row.title,
    location: row.eventLocation,
    notes: row.description,
    allDay: row.allDay === '1',
    startDate: new Date(Number(row.begin)),
    endDate: new Date(Number(row.end)),
    recurrenceRule: row.rrule,
    originalId: row.original_id,
    status: row.eventStatus === EVENT_STATUS_CANCELLED ? 'canceled' : null,
  }));
}
