import type { EventDraft, OccurrenceReference, RecurrenceScope } from '../calendar/types';
import type { Instant } from '../dates/calendarDate';
import { NotOrganizerError } from '../series/errors';
import { planSeriesDeletion, planSeriesUpdate, type SeriesUpdate } from '../series/planWrites';
import { createSchedule, extractOccurrence, type Schedule } from '../series/schedule';
import type { SeriesWrite } from '../series/types';
import { copyReminderRows, planAlertChange } from './reminderRows';
import {
  ATTENDEE_COLUMNS,
  EVENT_CONTENT_COLUMNS,
  EVENT_STATUS_CANCELLED,
  EXCEPTION_COLUMNS,
  pickColumns,
  type Row,
  type RowOperation,
  type SeriesRows,
  type StoredRow,
} from './rows';
import { formatScheduleColumns, parseScheduleColumns } from './scheduleColumns';
import { getEventRows, parseSeriesRows } from './seriesRows';

export type RowBatch = {
  operations: RowOperation[];
  /** The index of the insert whose row contains the written occurrence, or null if it keeps its row. */
  insertIndex: number | null;
};

function formatContentColumns({ title, location, notes }: Partial<EventDraft>): Row {
  return {
    ...(title !== undefined && { title }),
    ...(location !== undefined && { eventLocation: location }),
    ...(notes !== undefined && { description: notes }),
  };
}

/** Returns the columns of a copy of `event`; with `originalStart`, of an exception of `event`. */
function copyEventColumns(event: StoredRow, schedule: Schedule, originalStart?: Instant): Row {
  return {
    ...pickColumns(event, EVENT_CONTENT_COLUMNS),
    ...formatScheduleColumns(schedule),
    ...(originalStart !== undefined && {
      original_id: event._id,
      original_sync_id: event._sync_id ?? null,
      originalInstanceTime: String(originalStart),
      originalAllDay: event.allDay ?? '0',
    }),
  };
}

/** `insertIndex` is the index that the first returned operation has in its batch. */
function planEventInsert(
  event: Row,
  reminders: Row[],
  attendees: Row[],
  insertIndex: number,
): RowOperation[] {
  const backReferences = { event_id: insertIndex };
  return [
    { type: 'insert', path: 'events', values: event },
    ...reminders.map((values): RowOperation => ({
      type: 'insert',
      path: 'reminders',
      values,
      backReferences,
    })),
    ...attendees.map((values): RowOperation => ({
      type: 'insert',
      path: 'attendees',
      values,
      backReferences,
    })),
  ];
}

function planEventUpdate(event: StoredRow, content: Row, schedule?: Schedule): RowOperation[] {
  // The provider treats the row as an exception only if the update itself has those columns.
  const values = schedule
    ? { ...content, ...formatScheduleColumns(schedule), ...pickColumns(event, EXCEPTION_COLUMNS) }
    : content;
  if (Object.keys(values).length === 0) return [];
  return [{ type: 'update', path: `events/${event._id}`, values }];
}

function planWrite(
  rows: SeriesRows,
  write: SeriesWrite,
  changes: Partial<EventDraft>,
  firstIndex: number,
): RowOperation[] {
  const { event, reminders, attendees } = getEventRows(rows, write.id);
  const content = formatContentColumns(changes);
  switch (write.type) {
    case 'edit':
      return [
        ...planEventUpdate(event, content, write.schedule),
        ...planAlertChange(event._id, reminders, changes.alertOffset),
      ];
    case 'copy':
      return planEventInsert(
        { ...copyEventColumns(event, write.schedule, write.originalStart), ...content },
        copyReminderRows(reminders, changes.alertOffset),
        attendees.map((attendee) => pickColumns(attendee, ATTENDEE_COLUMNS)),
        firstIndex,
      );
    case 'reschedule':
      return planEventUpdate(event, {}, write.schedule);
    case 'cancel': {
      const status = { eventStatus: EVENT_STATUS_CANCELLED };
      const schedule = parseScheduleColumns(event);
      if (event !== rows.master.event) return planEventUpdate(event, status, schedule);
      const occurrence = extractOccurrence(schedule, write.originalStart);
      const exception = copyEventColumns(event, occurrence, write.originalStart);
      return planEventInsert({ ...exception, ...status }, [], [], firstIndex);
    }
    case 'delete':
      return [{ type: 'delete', path: `events/${event._id}` }];
  }
}

function planBatch(
  rows: SeriesRows,
  writes: SeriesWrite[],
  occurrenceId: string,
  changes: Partial<EventDraft>,
): RowBatch {
  const operations: RowOperation[] = [];
  let insertIndex: number | null = null;
  for (const write of writes) {
    if (write.type === 'copy' && write.id === occurrenceId) insertIndex = operations.length;
    operations.push(...planWrite(rows, write, changes, operations.length));
  }
  return { operations, insertIndex };
}

export function planCreationBatch(draft: EventDraft, deviceTimeZone: string): RowBatch {
  const event = {
    calendar_id: draft.calendarId,
    ...formatContentColumns(draft),
    ...formatScheduleColumns(createSchedule(draft.timing, deviceTimeZone, draft.recurrenceRule)),
  };
  const reminders = copyReminderRows([], draft.alertOffset);
  return { operations: planEventInsert(event, reminders, [], 0), insertIndex: 0 };
}

/** An account treats an independent copy of an invitation as a second meeting with the same guests. */
function assertNoInvitationIsCopied({ master }: SeriesRows, writes: SeriesWrite[]): void {
  const isInvitation = master.event.isOrganizer === '0' && master.attendees.length > 0;
  const hasCopy = writes.some(
    (write) => write.type === 'copy' && write.originalStart === undefined,
  );
  if (isInvitation && hasCopy) {
    throw new NotOrganizerError(`Cannot split event ${master.event._id}, whose isOrganizer is 0`);
  }
}

export function planUpdateBatch(rows: SeriesRows, update: SeriesUpdate): RowBatch {
  const writes = planSeriesUpdate(parseSeriesRows(rows, update.scope), update);
  assertNoInvitationIsCopied(rows, writes);
  return planBatch(rows, writes, update.occurrence.id, update.changes);
}

export function planDeletionBatch(
  rows: SeriesRows,
  occurrence: OccurrenceReference,
  scope: RecurrenceScope,
): RowBatch {
  const writes = planSeriesDeletion(parseSeriesRows(rows, scope), occurrence, scope);
  return planBatch(rows, writes, occurrence.id, {});
}
