import { getDefaultCalendarSync } from 'expo-calendar';
import { buildDraft, buildHourTiming } from '../../../../../test/builders/series';
import { setTimeZone } from '../../../../../test/timeZone';
import { getDayRange } from '../../../../lib/dates/ranges';
import { MARCH_16, MARCH_17_FIELDS, MOVE_TO_17, setUpIos } from './iosSupport';

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
}));

const JUNE_12 = { allDay: true, start: '2026-06-12', end: '2026-06-13' } as const;

describe.each([
  ['Australia/Brisbane', '2026-06-11T14:00:00.000Z', '2026-06-12T13:59:59.000Z'],
  ['America/Los_Angeles', '2026-06-12T07:00:00.000Z', '2026-06-13T06:59:59.000Z'],
  ['Pacific/Auckland', '2026-06-11T12:00:00.000Z', '2026-06-12T11:59:59.000Z'],
])('an all-day event in %s', (timeZone, startDate, endDate) => {
  const fields = { allDay: true, startDate, endDate };
  beforeEach(() => setTimeZone(timeZone));

  it('is on its own day only', async () => {
    const { service } = setUpIos(fields);

    expect(await service.listEvents({ start: '2026-06-08', end: '2026-06-15' })).toMatchObject([
      JUNE_12,
    ]);
  });

  it('is created from local midnight to 23:59:59', async () => {
    const { service, createEvent } = setUpIos();

    await service.createEvent(buildDraft({ timing: JUNE_12 }));

    expect(createEvent).toHaveBeenCalledWith({ title: 'Stand-up', alarms: [], ...fields });
  });

  it('is renamed without sending its dates, rule or alarms', async () => {
    const { service, event } = setUpIos(fields);

    await service.updateEvent({ ...MARCH_16, start: JUNE_12.start }, { title: 'Fair' }, 'this');

    expect(event.update.mock.calls).toEqual([[{ title: 'Fair' }]]);
  });
});

describe('reading', () => {
  it('marks the default calendar as primary', async () => {
    jest.mocked(getDefaultCalendarSync).mockReturnValue({ id: '2' } as never);

    expect(await setUpIos().service.listCalendars()).toMatchObject([
      { isPrimary: false },
      { isPrimary: true },
    ]);
  });

  it('lists the calendars of a device without a default calendar', async () => {
    jest.mocked(getDefaultCalendarSync).mockImplementation(() => {
      throw new Error('DefaultCalendarNotFoundException');
    });

    expect(await setUpIos().service.listCalendars()).toHaveLength(2);
  });

  it('omits a cancelled event', async () => {
    expect(
      await setUpIos({ status: 'canceled' }).service.listEvents(getDayRange('2026-03-16')),
    ).toEqual([]);
  });

  it('copies an untitled detached occurrence to plain data', async () => {
    const { service } = setUpIos({
      title: null,
      location: '',
      recurrenceRule: null,
      isDetached: true,
    });

    expect(await service.listEvents(getDayRange('2026-03-16'))).toEqual([
      {
        ...MARCH_16,
        ...buildHourTiming('2026-03-16T09:00Z'),
        title: '',
        location: null,
        notes: null,
        isRecurring: true,
      },
    ]);
  });

  it('reads the rule and both relative and absolute alarms', async () => {
    const alarms = [
      { absoluteDate: '2026-03-16T08:00:00.000Z', relativeOffset: 0 },
      { relativeOffset: -10 },
    ];

    expect(await setUpIos({ alarms }).service.getEventDetails(MARCH_16)).toMatchObject({
      recurrenceRule: 'FREQ=WEEKLY;BYDAY=MO',
      alertOffsets: [10, 60],
    });
  });
});

describe('writing one event', () => {
  it('creates a timed series in the device time zone', async () => {
    setTimeZone('Europe/Berlin');
    const { service, createEvent } = setUpIos();

    await service.createEvent(
      buildDraft({ timing: buildHourTiming('2026-03-23T09:00'), recurrenceRule: 'FREQ=WEEKLY' }),
    );

    expect(createEvent.mock.calls).toMatchObject([
      [
        {
          startDate: '2026-03-23T08:00:00.000Z',
          timeZone: 'Europe/Berlin',
          recurrenceRule: { frequency: 'weekly' },
        },
      ],
    ]);
  });

  it.each([
    ['moves an occurrence', MOVE_TO_17, MARCH_17_FIELDS],
    ['clears the notes', { notes: null }, { notes: null }],
  ])('%s', async (_, changes, expectedFields) => {
    const { service, event } = setUpIos();

    await service.updateEvent(MARCH_16, changes, 'this');

    expect(event.update.mock.calls).toEqual([[expectedFields]]);
  });

  it('changes the calendar of a single event', async () => {
    const { service, event } = setUpIos({ recurrenceRule: null });

    await service.updateEvent(MARCH_16, { calendarId: '2' }, 'this');

    expect(event.update).toHaveBeenCalledWith({ calendarId: '2' });
  });

  it('refuses to change the calendar of one occurrence', async () => {
    await expect(
      setUpIos().service.updateEvent(MARCH_16, { calendarId: '2' }, 'this'),
    ).rejects.toThrow('scope "future"');
  });

  it('deletes an occurrence', async () => {
    const { service, event, futureEvents } = setUpIos();

    await service.deleteEvent(MARCH_16, 'this');

    expect(event.delete).toHaveBeenCalled();
    expect(futureEvents.delete).not.toHaveBeenCalled();
  });

  it('keeps the other alarms, including one for a location', async () => {
    const location = { title: 'Studio', proximity: 'enter', radius: 100 };
    const coord = { latitude: 52.52, longitude: 13.405 };
    const { service, event } = setUpIos({
      alarms: [
        { relativeOffset: 0, structuredLocation: { ...location, coord } },
        { relativeOffset: -60 },
        { relativeOffset: -10 },
      ],
    });

    await service.updateEvent(MARCH_16, { alertOffset: 5 }, 'this');

    expect(event.update).toHaveBeenCalledWith({
      alarms: [
        { relativeOffset: -5 },
        { relativeOffset: -60 },
        { relativeOffset: 0, structuredLocation: { ...location, coords: coord } },
      ],
    });
  });

  it('resends the times if an all-day event did not take them', async () => {
    const { service, event } = setUpIos({
      allDay: true,
      startDate: '2026-03-17T00:00:00.000Z',
      endDate: '2026-03-17T23:59:59.000Z',
    });

    await service.updateEvent({ ...MARCH_16, start: '2026-03-17' }, MOVE_TO_17, 'this');

    expect(event.update.mock.calls).toEqual([
      [{ ...MARCH_17_FIELDS, timeZone: 'Europe/London' }],
      [MARCH_17_FIELDS],
    ]);
  });
});
