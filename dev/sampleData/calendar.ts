import { createRange } from '../../src/lib/collections';
import {
  addCalendarDays,
  type CalendarDate,
  MINUTES_PER_HOUR,
  toLocalDate,
} from '../../src/lib/dates/calendarDate';
import { getWeekRange } from '../../src/lib/dates/ranges';
import type { CalendarScenario, ScenarioCalendar, ScenarioEvent } from '../fakeCalendar';
import { createRandom, type Random } from './random';
import type { SampleOptions } from './sampleOptions';

type EventContent = Pick<
  ScenarioEvent,
  'calendarId' | 'title' | 'location' | 'notes' | 'recurrenceRule'
>;
type EventWithoutId = Omit<ScenarioEvent, 'id'>;

export const SAMPLE_CALENDARS: ScenarioCalendar[] = [
  { id: 'work', title: 'Work', color: '#4F9DF5', isWritable: true, accountName: 'Studio' },
  {
    id: 'fairs',
    title: 'Fairs and travel',
    color: '#A98BF0',
    isWritable: true,
    accountName: 'Studio',
  },
  { id: 'home', title: 'Home', color: '#4CAF6A', isWritable: true, accountName: 'Personal' },
  { id: 'family', title: 'Family', color: '#F5A03C', isWritable: true, accountName: 'Personal' },
  {
    id: 'school',
    title: 'School terms',
    color: '#E5534B',
    isWritable: false,
    accountName: 'Subscribed',
  },
];

const TYPICAL_CONTENTS: EventContent[] = [
  { calendarId: 'work', title: 'Kitchen fitting', location: '8 Orchard Close' },
  { calendarId: 'work', title: 'Supplier visit', location: 'Northgate Timber' },
  { calendarId: 'work', title: 'Roof inspection', location: '12 Harbour Road' },
  { calendarId: 'work', title: 'Handover', notes: 'Bring both sets of keys and the warranty.' },
  { calendarId: 'work', title: 'Client call', location: 'https://meet.example.com/studio' },
  { calendarId: 'work', title: 'Tax adviser', notes: 'Checklist: https://example.com/checklist' },
  { calendarId: 'home', title: 'Haircut', location: 'Market Street' },
  { calendarId: 'home', title: 'Coffee with Élodie', location: 'Café Lumière' },
  { calendarId: 'home', title: 'Physio', location: 'Mill Lane' },
  { calendarId: 'family', title: 'Piano lesson' },
  { calendarId: 'family', title: 'Library with the kids', location: 'Town square' },
];

const LONG_TEXT_CONTENTS: EventContent[] = [
  {
    calendarId: 'work',
    title: 'Quarterly planning workshop with the structural engineers and the conservation officer',
    location: 'Conference room 14B, Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
    notes: 'Bring the revised drawings, the survey photographs and all three quotes. '.repeat(8),
  },
  {
    calendarId: 'home',
    title: '東京の取引先との打ち合わせ',
    location: '東京都千代田区丸の内一丁目',
  },
  { calendarId: 'family', title: 'Родительское собрание в школе 🎒' },
  { calendarId: 'fairs', title: 'اجتماع مع فريق التصميم' },
];

function createTimedEvent(
  date: CalendarDate,
  startHour: number,
  endHour: number,
  content: EventContent,
): EventWithoutId {
  const start = toLocalDate(date, startHour * MINUTES_PER_HOUR).toISOString();
  const end = toLocalDate(date, endHour * MINUTES_PER_HOUR).toISOString();
  return { ...content, start, end, allDay: false };
}

function createAllDayEvent(
  start: CalendarDate,
  dayCount: number,
  content: EventContent,
): EventWithoutId {
  return { ...content, start, end: addCalendarDays(start, dayCount), allDay: true };
}

function createRandomEvent(
  random: Random,
  date: CalendarDate,
  contents: EventContent[],
): EventWithoutId {
  const startHour = random.nextInteger(16, 36) / 2;
  return createTimedEvent(
    date,
    startHour,
    startHour + random.nextInteger(1, 4) / 2,
    random.pickItem(contents),
  );
}

/** `getDate` maps a day offset from the current week's Monday to a date. */
function createFixedEvents(getDate: (dayOffset: number) => CalendarDate): EventWithoutId[] {
  return [
    createTimedEvent(getDate(-364), 9, 10, {
      calendarId: 'work',
      title: 'Team planning',
      location: 'Studio',
      recurrenceRule: 'FREQ=WEEKLY;BYDAY=MO',
    }),
    createTimedEvent(getDate(-56), 14, 16, {
      calendarId: 'work',
      title: 'Site survey',
      location: '12 Harbour Road',
      notes: 'Measure the north wall and photograph the fuse box. The key is with the neighbour.',
      recurrenceRule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO',
    }),
    createAllDayEvent(getDate(1), 2, {
      calendarId: 'fairs',
      title: 'Trade fair',
      location: 'Exhibition Centre',
    }),
    createTimedEvent(getDate(1), 12.5, 14, { calendarId: 'family', title: 'Lunch with Mum' }),
    createTimedEvent(getDate(-362), 15, 16.5, {
      calendarId: 'home',
      title: 'Swimming',
      recurrenceRule: 'FREQ=WEEKLY',
    }),
    createTimedEvent(getDate(4), 9, 10, {
      calendarId: 'home',
      title: 'Dentist',
      location: 'Mill Lane',
    }),
    createTimedEvent(getDate(4), 11, 13, {
      calendarId: 'work',
      title: 'Design review',
      location: 'Studio',
    }),
    createTimedEvent(getDate(4), 12, 13.5, { calendarId: 'family', title: 'School run' }),
    createTimedEvent(getDate(5), 10, 12, {
      calendarId: 'family',
      title: 'Farmers’ market',
      location: 'Town square',
    }),
    createTimedEvent(getDate(6), 14, 16, { calendarId: 'home', title: 'Ridge walk' }),
    createTimedEvent(getDate(-178), 9, 10, {
      calendarId: 'home',
      title: 'Dentist',
      location: 'Mill Lane',
    }),
    createAllDayEvent(getDate(42), 5, { calendarId: 'school', title: 'Half term' }),
    createAllDayEvent(getDate(-156), 15, { calendarId: 'fairs', title: 'Holiday in Brittany' }),
  ];
}

export function createCalendarSample({ today, variant }: SampleOptions): CalendarScenario {
  const random = createRandom(1);
  const monday = getWeekRange(today, 'mon').start;
  const getDate = (dayOffset: number): CalendarDate => addCalendarDays(monday, dayOffset);
  const createDayEvents = (
    dayOffset: number,
    eventCount: number,
    contents: EventContent[],
  ): EventWithoutId[] =>
    createRange(0, eventCount).map(() => createRandomEvent(random, getDate(dayOffset), contents));

  const generatedEvents = {
    typical: () =>
      [...createRange(-365, 0), ...createRange(7, 120)].flatMap((dayOffset) =>
        createDayEvents(dayOffset, random.pickItem([0, 0, 1, 1, 2]), TYPICAL_CONTENTS),
      ),
    large: () =>
      createRange(-365, 365).flatMap((dayOffset) =>
        createDayEvents(dayOffset, 14, TYPICAL_CONTENTS),
      ),
    longText: () =>
      createRange(-30, 30).flatMap((dayOffset) =>
        createDayEvents(dayOffset, 2, LONG_TEXT_CONTENTS),
      ),
  }[variant]();

  const events = [...createFixedEvents(getDate), ...generatedEvents];
  return {
    calendars: SAMPLE_CALENDARS,
    events: events.map((event, index) => ({ ...event, id: `sample-event-${index}` })),
  };
}
