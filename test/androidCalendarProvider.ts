// An in-memory stand-in for Android's calendar provider, following the CalendarContract documentation.
import assert from 'node:assert';
import type { Row, RowOperation, StoredRow, Table } from '../src/lib/android/rows';
import { parseScheduleColumns } from '../src/lib/android/scheduleColumns';
import { listOccurrenceStarts } from '../src/lib/series/expandSchedule';

type Tables = Record<Table, StoredRow[]>;

function validateEvent(event: Row) {
  assert(event.calendar_id && event.dtstart && event.eventTimezone, 'A required column is null');
  const isRecurring = Boolean(event.rrule || event.rdate);
  assert.equal(Boolean(event.duration), isRecurring, 'Only a series has duration');
  assert.equal(Boolean(event.dtend), !isRecurring, 'Only a single event has dtend');
  if (event.allDay !== '1') return;
  assert.equal(event.eventTimezone, 'UTC');
  assert.match(new Date(Number(event.dtstart)).toISOString(), /T00:00:00.000Z$/);
  if (event.duration) assert.match(event.duration, /^P\d+D$/);
}

export function createAndroidCalendarProvider() {
  let tables: Tables = { events: [], reminders: [], attendees: [] };
  let lastId = 0;

  function insertRow(table: Table, values: Row): string {
    const _id = String(++lastId);
    if (table === 'events') validateEvent(values);
    tables[table] = [...tables[table], { ...values, _id }];
    return _id;
  }

  function applyOperation(operation: RowOperation, earlierIds: (string | null)[]): string | null {
    if (operation.type === 'insert') {
      const references = Object.entries(operation.backReferences ?? {});
      const ids = Object.fromEntries(references.map(([name, index]) => [name, earlierIds[index]]));
      assert(!('_sync_id' in operation.values), 'Only a sync adapter may write _sync_id');
      return insertRow(operation.path, { ...operation.values, ...ids });
    }
    const [table, id] = operation.path.split('/') as [Table, string];
    const row = tables[table].find(({ _id }) => _id === id);
    assert(row, `No row at path ${operation.path}`);
    const replacements = operation.type === 'update' ? [{ ...row, ...operation.values }] : [];
    if (table === 'events') replacements.forEach(validateEvent);
    tables[table] = tables[table].flatMap((other) => (other === row ? replacements : other));
    return null;
  }

  async function applyBatch(operations: RowOperation[]) {
    const previousTables = { ...tables };
    try {
      const ids: (string | null)[] = [];
      for (const operation of operations) ids.push(applyOperation(operation, ids));
      return ids;
    } catch (error) {
      tables = previousTables;
      throw error;
    }
  }

  function hasException({ _sync_id }: Row, start: number): boolean {
    return tables.events.some(
      (row) =>
        _sync_id && row.original_sync_id === _sync_id && row.originalInstanceTime === String(start),
    );
  }

  function listInstances(rangeStart: number, rangeEnd: number): Row[] {
    return tables.events.flatMap((event) => {
      const schedule = parseScheduleColumns(event);
      return listOccurrenceStarts(schedule, rangeEnd)
        .filter((start) => start + schedule.duration >= rangeStart && !hasException(event, start))
        .map((start) => ({
          ...event,
          event_id: event._id,
          begin: String(start),
          end: String(start + schedule.duration),
        }));
    });
  }

  /** Evaluates only the `column = ?` conditions of `selection`. */
  async function queryRows(path: string, columns: string[], selection: string, values: string[]) {
    const [table, , rangeStart, rangeEnd] = path.split('/');
    const rows =
      table === 'instances'
        ? listInstances(Number(rangeStart), Number(rangeEnd))
        : tables[table as Table];
    const conditionColumns = selection.match(/\w+(?= = \?)/g) ?? [];
    return rows
      .filter((row) => conditionColumns.every((column, index) => row[column] === values[index]))
      .map(
        (row) => Object.fromEntries(columns.map((name) => [name, row[name] ?? null])) as StoredRow,
      );
  }

  /** Returns instances in the shape of expo-calendar, which has no alarms or BY parts for them. */
  async function listEvents(rangeStart: Date, rangeEnd: Date) {
    const instances = listInstances(rangeStart.getTime(), rangeEnd.getTime());
    assert(!instances.some(({ rrule }) => rrule?.endsWith(';')), 'A rule part has no value');
    return instances.map((instance) => ({
      id: instance.event_id,
      calendarId: instance.calendar_id,
      title: instance.title ?? null,
      location: instance.eventLocation ?? null,
      notes: instance.description ?? null,
      allDay: instance.allDay === '1',
      startDate: new Date(Number(instance.begin)).toISOString(),
      endDate: new Date(Number(instance.end)).toISOString(),
      alarms: [],
      recurrenceRule: instance.rrule
        ? { frequency: /FREQ=(\w+)/.exec(instance.rrule)?.[1].toLowerCase() }
        : null,
      originalId: instance.original_id ?? null,
      status: instance.eventStatus === '2' ? 'canceled' : null,
    }));
  }

  /** Assigns a `_sync_id` to each event, as an account's sync adapter does. */
  function syncEvents() {
    tables.events = tables.events.map((event) => ({ _sync_id: `sync-${event._id}`, ...event }));
  }

  return {
    rowsModule: { queryRows, applyBatch: jest.fn(applyBatch) },
    calendar: { id: '1', allowsModifications: true, listEvents },
    listRows: (table: Table) => tables[table],
    insertRow,
    syncEvents,
  };
}
