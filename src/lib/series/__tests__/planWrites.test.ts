import fc from 'fast-check';
import {
  listAllStarts,
  MILLISECONDS_PER_HOUR,
  scheduleArbitrary,
} from '../../../../test/builders/series';
import { assertProperty } from '../../../../test/property';
import type { EventDraft, EventTiming, RecurrenceScope } from '../../calendar/types';
import { MILLISECONDS_PER_DAY } from '../../dates/calendarDate';
import { UnsupportedSeriesChangeError } from '../errors';
import { planSeriesDeletion, planSeriesUpdate } from '../planWrites';
import { extractOccurrence, getOccurrenceTiming, toUtcCalendarDate } from '../schedule';
import type { Series, SeriesException, SeriesWrite, StoredEvent } from '../types';

/** Each run expands several rules with ical.js, which is slow under Jest. */
const RUN_COUNT = 100;

type ModelEvent = StoredEvent & Partial<SeriesException> & { isEdited?: boolean };

const seriesArbitrary = fc
  .record({
    schedule: scheduleArbitrary,
    canAddExceptions: fc.boolean(),
    exceptionTypes: fc.array(fc.constantFrom(null, null, 'cancelled', 'moved', 'renamed')),
  })
  .map(({ schedule, canAddExceptions, exceptionTypes }): Series => {
    const exceptions = listAllStarts(schedule).flatMap((originalStart, index) => {
      const type = exceptionTypes[index];
      if (!type) return [];
      const start = originalStart + (type === 'moved' ? 2 * MILLISECONDS_PER_DAY : 0);
      return {
        id: `exception-${index}`,
        schedule: extractOccurrence(schedule, start),
        originalStart,
        isCancelled: type === 'cancelled',
      };
    });
    return { master: { id: 'master', schedule }, exceptions, canAddExceptions };
  });

/** A series, one of its occurrences, a scope, and the timings inside and outside that scope. */
const selectionArbitrary = fc
  .tuple(
    seriesArbitrary.filter((series) => listOccurrences(series).length > 0),
    fc.nat(),
    fc.constantFrom<RecurrenceScope>('this', 'future'),
  )
  .map(([series, randomIndex, scope]) => {
    const occurrences = listOccurrences(series);
    const { id, timing, originalStart } = occurrences[randomIndex % occurrences.length];
    const isInScope = (other: { originalStart: number }) =>
      scope === 'this'
        ? other.originalStart === originalStart
        : other.originalStart >= originalStart;
    return {
      series,
      scope,
      originalStart,
      occurrence: { id, calendarId: 'work', start: timing.start },
      insideScope: formatTimings(occurrences.filter(isInScope)),
      outsideScope: formatTimings(occurrences.filter((other) => !isInScope(other))),
    };
  });

type Selection = typeof selectionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const moveArbitrary = fc.record({
  allDay: fc.boolean(),
  hourCount: fc.integer({ min: -200, max: 200 }),
});

function buildMovedTiming(
  originalStart: number,
  move: { allDay: boolean; hourCount: number },
): EventTiming {
  const start = originalStart + move.hourCount * MILLISECONDS_PER_HOUR;
  return move.allDay
    ? {
        allDay: true,
        start: toUtcCalendarDate(start),
        end: toUtcCalendarDate(start + MILLISECONDS_PER_DAY),
      }
    : { allDay: false, start, end: start + 2 * MILLISECONDS_PER_HOUR };
}

function applyWrite(events: ModelEvent[], { type, ...write }: SeriesWrite): ModelEvent[] {
  const updateEvent = (fields: Partial<ModelEvent>) =>
    events.map((event) => (event.id === write.id ? { ...event, ...fields } : event));
  switch (type) {
    case 'edit':
      return updateEvent({ ...write, isEdited: true });
    case 'copy':
      return [...events, { ...(write as StoredEvent), id: `copy-of-${write.id}`, isEdited: true }];
    case 'reschedule':
      return updateEvent(write);
    case 'cancel':
      if (write.id !== 'master') return updateEvent({ isCancelled: true });
      return [...events, { ...events[0], ...write, id: 'cancellation', isCancelled: true }];
    case 'delete':
      return events.filter(({ id }) => id !== write.id);
  }
}

function listOccurrences({ master, exceptions }: Series, writes: SeriesWrite[] = []) {
  const events = writes.reduce(applyWrite, [master, ...exceptions] as ModelEvent[]);
  const replacedStarts = events.map(({ originalStart }) => originalStart);
  return events
    .filter(({ isCancelled }) => !isCancelled)
    .flatMap(({ id, schedule, originalStart, isEdited }) =>
      listAllStarts(schedule)
        .filter((start) => id !== master.id || !replacedStarts.includes(start))
        .map((start) => ({
          id,
          isEdited,
          originalStart: originalStart ?? start,
          timing: getOccurrenceTiming(schedule, start),
        })),
    );
}

function formatTimings(occurrences: { timing: EventTiming }[]): string[] {
  return occurrences.map(({ timing }) => `${timing.start}/${timing.end}`).sort();
}

/** Skips the current property run if the change is refused. */
function applyUpdate({ series, occurrence, scope }: Selection, changes: Partial<EventDraft>) {
  try {
    const writes = planSeriesUpdate(series, {
      occurrence,
      changes,
      scope,
      deviceTimeZone: 'Europe/Berlin',
    });
    const occurrences = listOccurrences(series, writes);
    return {
      edited: formatTimings(occurrences.filter(({ isEdited }) => isEdited)),
      unedited: formatTimings(occurrences.filter(({ isEdited }) => !isEdited)),
    };
  } catch (error) {
    fc.pre(!(error instanceof UnsupportedSeriesChangeError));
    throw error;
  }
}

it('deletes exactly the occurrences in the scope', () => {
  assertProperty(
    fc.property(selectionArbitrary, ({ series, occurrence, scope, outsideScope }) => {
      const writes = planSeriesDeletion(series, occurrence, scope);

      expect(formatTimings(listOccurrences(series, writes))).toEqual(outsideScope);
    }),
    RUN_COUNT,
  );
});

it('renames exactly the occurrences in the scope and moves none', () => {
  assertProperty(
    fc.property(selectionArbitrary, (selection) => {
      expect(applyUpdate(selection, { title: 'Review' })).toEqual({
        edited: selection.insideScope,
        unedited: selection.outsideScope,
      });
    }),
    RUN_COUNT,
  );
});

it('leaves every occurrence outside the scope unchanged by a new timing or rule', () => {
  const ruleArbitrary = fc.constantFrom(undefined, null, 'FREQ=DAILY;COUNT=3');
  assertProperty(
    fc.property(
      selectionArbitrary,
      fc.option(moveArbitrary),
      ruleArbitrary,
      (selection, move, recurrenceRule) => {
        const timing = move ? buildMovedTiming(selection.originalStart, move) : undefined;

        expect(applyUpdate(selection, { timing, recurrenceRule }).unedited).toEqual(
          selection.outsideScope,
        );
      },
    ),
    RUN_COUNT,
  );
});

it('moves the chosen occurrence without losing or adding another', () => {
  assertProperty(
    fc.property(selectionArbitrary, moveArbitrary, (selection, move) => {
      // A moved rule can coincide with an added start, which merges the two.
      fc.pre(selection.series.master.schedule.addedStarts.length === 0);
      const timing = buildMovedTiming(selection.originalStart, move);

      const { edited } = applyUpdate(selection, { timing });

      expect(edited).toContain(formatTimings([{ timing }])[0]);
      expect(edited).toHaveLength(selection.insideScope.length);
    }),
    RUN_COUNT,
  );
});
