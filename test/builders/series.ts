import fc from 'fast-check';
import type { EventDraft, EventTiming } from '../../src/lib/calendar/types';
import { MILLISECONDS_PER_DAY } from '../../src/lib/dates/calendarDate';
import { listOccurrenceStarts } from '../../src/lib/series/expandSchedule';
import { formatDateValue } from '../../src/lib/series/ruleParts';
import type { Schedule } from '../../src/lib/series/schedule';
import { fromWallTime } from '../../src/lib/series/wallTime';
import { TIME_ZONES } from '../timeZone';

export const MILLISECONDS_PER_HOUR = 3_600_000;

/** Returns one hour from `start`, which is a local time unless it ends with `Z`. */
export function buildHourTiming(start: string): EventTiming {
  return {
    allDay: false,
    start: Date.parse(start),
    end: Date.parse(start) + MILLISECONDS_PER_HOUR,
  };
}

export function buildDraft(overrides: Partial<EventDraft> = {}): EventDraft {
  return {
    calendarId: '1',
    title: 'Stand-up',
    timing: buildHourTiming('2026-03-02T09:00'),
    location: null,
    notes: null,
    recurrenceRule: null,
    alertOffset: null,
    ...overrides,
  };
}

/** By default the first occurrence is on Monday 2 March 2026, 09:00–10:00 UTC. */
export function buildSchedule(rule: string | null, overrides: Partial<Schedule> = {}): Schedule {
  return {
    allDay: false,
    timeZone: 'UTC',
    start: Date.parse('2026-03-02T09:00Z'),
    duration: MILLISECONDS_PER_HOUR,
    rule,
    addedStarts: [],
    excludedStarts: [],
    ...overrides,
  };
}

const PATTERNS = [
  'FREQ=DAILY',
  'FREQ=DAILY;INTERVAL=3',
  'FREQ=WEEKLY',
  'FREQ=WEEKLY;BYDAY=MO,WE,FR',
  'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU',
  'FREQ=WEEKLY;INTERVAL=2;WKST=SU;BYDAY=SU,SA',
  'FREQ=MONTHLY',
  'FREQ=MONTHLY;BYDAY=2TU',
  'FREQ=MONTHLY;BYMONTHDAY=-1',
  'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1',
  'FREQ=YEARLY',
];

/** Generates finite recurring schedules, with added and excluded starts. */
export const scheduleArbitrary: fc.Arbitrary<Schedule> = fc
  .record({
    pattern: fc.constantFrom(...PATTERNS),
    timeZone: fc.constantFrom('UTC', ...TIME_ZONES),
    dayOfYear: fc.integer({ min: 1, max: 365 }),
    hour: fc.integer({ min: 3, max: 22 }),
    count: fc.option(fc.integer({ min: 1, max: 7 }), { freq: 2 }),
    untilDayOffset: fc.nat(45),
    addedDayOffsets: fc.oneof(
      fc.constant([]),
      fc.uniqueArray(fc.integer({ min: 1, max: 60 }), { maxLength: 2 }),
    ),
    excludedIndexes: fc.array(fc.integer({ min: 1, max: 6 }), { maxLength: 2 }),
  })
  .map(({ pattern, timeZone, dayOfYear, hour, count, ...offsets }) => {
    const allDay = timeZone === 'UTC';
    const getStart = (dayOffset: number) =>
      fromWallTime(Date.UTC(2026, 0, dayOfYear + dayOffset, allDay ? 0 : hour), timeZone);
    const until = formatDateValue(getStart(offsets.untilDayOffset), allDay);
    const schedule = buildSchedule(`${pattern};${count ? `COUNT=${count}` : `UNTIL=${until}`}`, {
      allDay,
      timeZone,
      start: getStart(0),
      duration: allDay ? MILLISECONDS_PER_DAY : MILLISECONDS_PER_HOUR,
      addedStarts: offsets.addedDayOffsets.map(getStart),
    });
    const excludedStarts = listAllStarts(schedule).filter((_, index) =>
      offsets.excludedIndexes.includes(index),
    );
    return { ...schedule, excludedStarts };
  });

const startsBySchedule = new Map<string, number[]>();

/** `schedule` must be finite. The result is cached, because a property expands it many times. */
export function listAllStarts(schedule: Schedule): readonly number[] {
  const key = JSON.stringify(schedule);
  const starts = startsBySchedule.get(key) ?? listOccurrenceStarts(schedule, Date.UTC(2100, 0, 1));
  startsBySchedule.set(key, starts);
  return starts;
}
