import { filterEventsInRange, getOccurrenceKey } from '../src/lib/calendar/occurrences';
import type {
  CalendarEvent,
  DeviceCalendar,
  EventDraft,
  OccurrenceReference,
} from '../src/lib/calendar/types';
import { MILLISECONDS_PER_DAY, toInstant } from '../src/lib/dates/calendarDate';
import { addImpliedParts } from '../src/lib/series/impliedParts';
import { planSeriesDeletion, planSeriesUpdate } from '../src/lib/series/planWrites';
import { createSchedule, toScheduleInstant } from '../src/lib/series/schedule';
import type { Series, SeriesWrite } from '../src/lib/series/types';
import { createTaskQueue } from '../src/lib/taskQueue';
import type { CalendarService } from '../src/services/calendar';
import {
  expandEvent,
  expandEvents,
  type FakeEvent,
  parseScenarioEvent,
} from './fakeCalendarEvents';
import {
  applyWrite,
  type EventOverrides,
  generateEventId,
  getEventById,
  getSeries,
} from './fakeCalendarWrites';
import { createFakePermission, type FakePermission } from './fakePermission';
import { SAMPLE_CALENDARS } from './sampleData/calendar';
import type { FakeContext } from './scenario';

export type ScenarioCalendar = Pick<DeviceCalendar, 'id' | 'title' | 'color' | 'isWritable'> &
  Partial<DeviceCalendar>;

export type ScenarioEvent = {
  id: string;
  calendarId: string;
  title: string;
  /** An ISO instant, or `YYYY-MM-DD` if `allDay` is set. */
  start: string;
  /** Exclusive. */
  end: string;
  allDay: boolean;
  location?: string;
  notes?: string;
  /** An RFC 5545 RRULE value. */
  recurrenceRule?: string;
  alertOffsets?: number[];
};

export type CalendarScenario = {
  calendars?: ScenarioCalendar[];
  events?: ScenarioEvent[];
  /** Makes `listEvents` reject or never settle. */
  eventReadMode?: 'failing' | 'pending';
  /** Makes `createEvent`, `updateEvent` and `deleteEvent` reject. */
  isEventWriteFailing?: boolean;
  /** True by default, as on iOS. It is false on Android. */
  canChangeEventCalendar?: boolean;
};

const OVERRIDES_KEY = 'fake.eventOverrides';

function findOccurrence(
  events: FakeEvent[],
  { id, start }: OccurrenceReference,
): CalendarEvent | undefined {
  return events
    .filter((event) => event.id === id)
    .flatMap((event) => expandEvent(event, toScheduleInstant(start) + MILLISECONDS_PER_DAY))
    .find((occurrence) => occurrence.start === start);
}

export function createFakeCalendar({
  scenario,
  storage,
  clock,
}: FakeContext): CalendarService & FakePermission {
  const permission = createFakePermission('calendar', scenario);
  const enqueueWrite = createTaskQueue();
  const scenarioTimeZone = clock.getTimeZone();
  let cache: { inputs: unknown[]; events: FakeEvent[] } | undefined;

  function listCalendars(): DeviceCalendar[] {
    permission.assertGranted();
    return (scenario.calendars ?? SAMPLE_CALENDARS).map((calendar, index) => ({
      accountName: 'On this phone',
      isPrimary: index === 0,
      isBirthdayCalendar: false,
      isHiddenBySystem: false,
      ...calendar,
    }));
  }

  async function readOverrides(): Promise<EventOverrides> {
    return JSON.parse((await storage.getItem(OVERRIDES_KEY)) ?? '{}');
  }

  /** Parses the events again only after a write or a change of `scenario.events`. */
  async function readEvents(): Promise<FakeEvent[]> {
    permission.assertGranted();
    const overrides = await readOverrides();
    const scenarioEvents = scenario.events ?? [];
    const inputs = [JSON.stringify(overrides), ...scenarioEvents];
    if (
      cache?.inputs.length === inputs.length &&
      cache.inputs.every((input, index) => input === inputs[index])
    ) {
      return cache.events;
    }
    const events = scenarioEvents
      .filter(({ id }) => !Object.hasOwn(overrides, id))
      .map((event) => parseScenarioEvent(event, scenarioTimeZone))
      .concat(Object.values(overrides).filter((event) => event !== null));
    cache = { inputs, events };
    return events;
  }

  function assertWritable(calendarId: string): void {
    if (scenario.isEventWriteFailing) throw new Error('isEventWriteFailing is true');
    if (!listCalendars().some(({ id, isWritable }) => id === calendarId && isWritable)) {
      throw new Error(`calendarId ("${calendarId}") must identify a writable calendar`);
    }
  }

  /** Applies the result of `planWrites` and resolves to the new id of `occurrence`. */
  function writeSeries(
    occurrence: OccurrenceReference,
    changes: Partial<EventDraft>,
    planWrites: (series: Series) => SeriesWrite[],
  ): Promise<string> {
    return enqueueWrite(async () => {
      assertWritable(occurrence.calendarId);
      const events = await readEvents();
      if (!findOccurrence(events, occurrence)) {
        throw new Error(`Occurrence "${getOccurrenceKey(occurrence)}" does not exist`);
      }
      const overrides = await readOverrides();
      let occurrenceId = occurrence.id;
      for (const write of planWrites(getSeries(events, occurrence.id))) {
        const unusedId = generateEventId(overrides);
        Object.assign(
          overrides,
          applyWrite(getEventById(events, write.id), write, changes, unusedId),
        );
        if (write.type === 'copy' && write.id === occurrence.id) occurrenceId = unusedId;
      }
      await storage.setItem(OVERRIDES_KEY, JSON.stringify(overrides));
      return occurrenceId;
    });
  }

  return {
    ...permission,
    canChangeEventCalendar: scenario.canChangeEventCalendar ?? true,
    listCalendars: async () => listCalendars(),
    listEvents: async (range) => {
      if (scenario.eventReadMode === 'failing') throw new Error('eventReadMode is "failing"');
      if (scenario.eventReadMode === 'pending') await new Promise(() => undefined);
      return filterEventsInRange(expandEvents(await readEvents(), toInstant(range.end)), range);
    },
    getEventDetails: async (reference) => {
      const events = await readEvents();
      const occurrence = findOccurrence(events, reference);
      if (!occurrence) return null;
      const { id: masterId, schedule } = getSeries(events, reference.id).master;
      const { rule } = schedule;
      return {
        ...occurrence,
        recurrenceRule: rule && reference.id !== masterId ? addImpliedParts(rule, schedule) : rule,
        alertOffsets: getEventById(events, reference.id).alertOffsets,
      };
    },
    createEvent: ({ timing, recurrenceRule, alertOffset, ...content }) =>
      enqueueWrite(async () => {
        assertWritable(content.calendarId);
        const overrides = await readOverrides();
        const id = generateEventId(overrides);
        overrides[id] = {
          ...content,
          id,
          alertOffsets: alertOffset === null ? [] : [alertOffset],
          schedule: createSchedule(timing, clock.getTimeZone(), recurrenceRule),
        };
        await storage.setItem(OVERRIDES_KEY, JSON.stringify(overrides));
        return { id, calendarId: content.calendarId, start: timing.start };
      }),
    updateEvent: async (occurrence, changes, scope) => {
      const { calendarId = occurrence.calendarId, timing } = changes;
      assertWritable(calendarId);
      if (calendarId !== occurrence.calendarId && scenario.canChangeEventCalendar === false) {
        throw new Error('calendarId cannot change while canChangeEventCalendar is false');
      }
      const update = { occurrence, changes, scope, deviceTimeZone: clock.getTimeZone() };
      const id = await writeSeries(occurrence, changes, (series) =>
        planSeriesUpdate(series, update),
      );
      return { id, calendarId, start: timing?.start ?? occurrence.start };
    },
    deleteEvent: async (occurrence, scope) => {
      await writeSeries(occurrence, {}, (series) => planSeriesDeletion(series, occurrence, scope));
    },
  };
}
