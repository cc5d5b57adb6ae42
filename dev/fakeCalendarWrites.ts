import type { EventDraft } from '../src/lib/calendar/types';
import type { Instant } from '../src/lib/dates/calendarDate';
import { excludeStarts } from '../src/lib/series/schedule';
import type { Series, SeriesWrite } from '../src/lib/series/types';
import type { FakeEvent } from './fakeCalendarEvents';

/** The events that differ from the scenario, by id. Null marks a deleted event. */
export type EventOverrides = Record<string, FakeEvent | null>;

export function getEventById(events: FakeEvent[], id: string): FakeEvent {
  const event = events.find((candidate) => candidate.id === id);
  if (!event) throw new Error(`No event has id "${id}"`);
  return event;
}

/** Returns the series of which event `id` is the master or an exception. */
export function getSeries(events: FakeEvent[], id: string): Series {
  const masterId = getEventById(events, id).original?.masterId ?? id;
  return {
    master: getEventById(events, masterId),
    exceptions: events.flatMap((event) =>
      event.original?.masterId === masterId
        ? { ...event, originalStart: event.original.start, isCancelled: false }
        : [],
    ),
    canAddExceptions: true,
  };
}

/** Keys are never removed from `overrides`, so their count is unique. */
export function generateEventId(overrides: EventOverrides): string {
  return `created-event-${Object.keys(overrides).length + 1}`;
}

function changeContent(event: FakeEvent, changes: Partial<EventDraft>): FakeEvent {
  const {
    calendarId = event.calendarId,
    title = event.title,
    location = event.location,
    notes = event.notes,
    alertOffset = event.alertOffsets[0] ?? null,
  } = changes;
  const otherOffsets = event.alertOffsets.slice(1);
  const alertOffsets = alertOffset === null ? otherOffsets : [alertOffset, ...otherOffsets];
  return { ...event, calendarId, title, location, notes, alertOffsets };
}

function excludeOccurrence(master: FakeEvent, start: Instant): FakeEvent {
  return { ...master, schedule: excludeStarts(master.schedule, [start]) };
}

/** Returns the overrides that result from `write` on `source`. A copy gets `unusedId`. */
export function applyWrite(
  source: FakeEvent,
  write: SeriesWrite,
  changes: Partial<EventDraft>,
  unusedId: string,
): EventOverrides {
  const { id } = source;
  switch (write.type) {
    case 'edit':
      return {
        [id]: { ...changeContent(source, changes), schedule: write.schedule ?? source.schedule },
      };
    case 'copy': {
      const { schedule, originalStart } = write;
      const copy = {
        ...changeContent(source, changes),
        id: unusedId,
        schedule,
        original: undefined,
      };
      if (originalStart === undefined) return { [unusedId]: copy };
      return {
        [unusedId]: { ...copy, original: { masterId: id, start: originalStart } },
        [id]: excludeOccurrence(source, originalStart),
      };
    }
    case 'reschedule':
      return { [id]: { ...source, schedule: write.schedule } };
    case 'cancel':
      return { [id]: source.original ? null : excludeOccurrence(source, write.originalStart) };
    case 'delete':
      return { [id]: null };
  }
}
