import { buildDraft, buildHourTiming } from '../../../../../test/builders/series';
import { setTimeZone } from '../../../../../test/timeZone';
import { getDayRange } from '../../../../lib/dates/ranges';
import { buildReference, getMarchStart, setUpAndroid, setUpSeries } from './androidSupport';

const JUNE_12 = { allDay: true, start: '2026-06-12', end: '2026-06-13' } as const;

function setUpSingleEvent(columns = {}) {
  return setUpSeries({
    rrule: null,
    duration: null,
    dtend: String(getMarchStart(2, 10)),
    ...columns,
  });
}

describe.each(['Australia/Brisbane', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'an all-day event in %s',
  (timeZone) => {
    const columns = {
      allDay: '1',
      eventTimezone: 'UTC',
      dtstart: String(Date.parse('2026-06-12T00:00Z')),
      dtend: String(Date.parse('2026-06-13T00:00Z')),
    };
    beforeEach(() => setTimeZone(timeZone));

    it('is on its own day only', async () => {
      const { service } = setUpSingleEvent(columns);

      expect(await service.listEvents(getDayRange('2026-06-11'))).toEqual([]);
      expect(await service.listEvents(getDayRange('2026-06-12'))).toMatchObject([JUNE_12]);
      expect(await service.listEvents(getDayRange('2026-06-13'))).toEqual([]);
    });

    it('is created at UTC midnight', async () => {
      const { service, provider } = setUpAndroid();

      await service.createEvent(buildDraft({ timing: JUNE_12 }));

      expect(provider.listRows('events')).toMatchObject([columns]);
    });

    it('keeps its day through three renames', async () => {
      const { service } = setUpSingleEvent(columns);

      for (const title of ['A', 'B', 'C']) {
        await service.updateEvent(
          { id: '1', calendarId: '1', start: JUNE_12.start },
          { title },
          'this',
        );
      }

      expect(await service.listEvents(JUNE_12)).toMatchObject([{ ...JUNE_12, title: 'C' }]);
    });
  },
);

describe('listEvents', () => {
  it('lists a series whose rule expo-calendar cannot parse', async () => {
    const { listDays } = setUpSeries({ rrule: 'FREQ=WEEKLY;COUNT=3;' });

    expect(await listDays()).toEqual([2, 9, 16]);
  });

  it('converts HTML notes to plain text', async () => {
    const { listSortedEvents } = setUpSingleEvent({ description: '<b>Agenda</b><br>Budget' });

    expect(await listSortedEvents()).toMatchObject([{ notes: 'Agenda\nBudget' }]);
  });
});

describe('createEvent', () => {
  it('inserts the event and its alert in one batch', async () => {
    const { service, listBatches } = setUpAndroid();

    await service.createEvent(
      buildDraft({ recurrenceRule: 'FREQ=WEEKLY;BYDAY=MO,WE', alertOffset: 15 }),
    );

    expect(listBatches()).toMatchObject([
      [
        {
          type: 'insert',
          path: 'events',
          values: { rrule: 'FREQ=WEEKLY;BYDAY=MO,WE', duration: 'PT3600S', dtend: null },
        },
        {
          type: 'insert',
          path: 'reminders',
          values: { minutes: '15', method: '1' },
          backReferences: { event_id: 0 },
        },
      ],
    ]);
  });

  it('gives an all-day series a duration in days', async () => {
    const { service, provider } = setUpAndroid();

    await service.createEvent(buildDraft({ timing: JUNE_12, recurrenceRule: 'FREQ=YEARLY' }));

    expect(provider.listRows('events')).toMatchObject([{ duration: 'P1D' }]);
  });

  it('keeps the time of a weekly event across daylight saving', async () => {
    setTimeZone('Europe/Berlin');
    const { service } = setUpAndroid();

    await service.createEvent(
      buildDraft({ timing: buildHourTiming('2026-03-23T09:00'), recurrenceRule: 'FREQ=WEEKLY' }),
    );

    expect(await service.listEvents(getDayRange('2026-03-30'))).toMatchObject([
      buildHourTiming('2026-03-30T09:00'),
    ]);
  });
});

describe('a single event', () => {
  it('is updated only in the changed columns', async () => {
    const { service, listBatches } = setUpSingleEvent();

    await service.updateEvent(buildReference(2), { title: 'Review', location: null }, 'this');

    expect(listBatches()).toEqual([
      [{ type: 'update', path: 'events/1', values: { title: 'Review', eventLocation: null } }],
    ]);
  });

  it('becomes all-day', async () => {
    const { service } = setUpSingleEvent();

    const reference = await service.updateEvent(buildReference(2), { timing: JUNE_12 }, 'this');

    expect(await service.getEventDetails(reference)).toMatchObject(JUNE_12);
  });

  it('becomes a series', async () => {
    const { service, listDays } = setUpSingleEvent();

    await service.updateEvent(buildReference(2), { recurrenceRule: 'FREQ=DAILY;COUNT=3' }, 'this');

    expect(await listDays()).toEqual([2, 3, 4]);
  });

  it('is deleted by its row', async () => {
    const { service, listBatches } = setUpSingleEvent();

    await service.deleteEvent(buildReference(2), 'this');

    expect(listBatches()).toEqual([[{ type: 'delete', path: 'events/1' }]]);
  });
});

describe('details and alerts', () => {
  function setUpReminders() {
    const android = setUpSeries();
    android.provider.insertRow('reminders', { event_id: '1', minutes: '1440', method: '2' });
    android.provider.insertRow('reminders', { event_id: '1', minutes: '10', method: '1' });
    android.provider.insertRow('reminders', { event_id: '1', minutes: '60', method: '1' });
    return android;
  }

  it('reads the complete rule and the alerts, but no email reminder', async () => {
    expect(await setUpReminders().service.getEventDetails(buildReference(16))).toMatchObject({
      start: getMarchStart(16),
      end: getMarchStart(16, 10),
      recurrenceRule: 'FREQ=WEEKLY;COUNT=4;BYDAY=MO',
      alertOffsets: [10, 60],
    });
  });

  it('reads the rule of an exception from its master, with the implied weekday', async () => {
    const { service } = setUpSeries({ rrule: 'FREQ=WEEKLY;COUNT=4' });

    const exception = await service.updateEvent(buildReference(16), { title: 'Review' }, 'this');

    expect(await service.getEventDetails(exception)).toMatchObject({
      isRecurring: true,
      recurrenceRule: 'FREQ=WEEKLY;COUNT=4;BYDAY=MO',
    });
  });

  it.each([
    [5, 2, ['1440', '5', '60']],
    [null, 2, ['1440', '60']],
    [5, 16, ['5', '1440', '60']],
    [null, 16, ['1440', '60']],
  ])(
    'replaces only the first alert with %s from day %s',
    async (alertOffset, day, expectedMinutes) => {
      const { service, provider } = setUpReminders();

      const { id } = await service.updateEvent(buildReference(day), { alertOffset }, 'future');

      const reminders = provider.listRows('reminders').filter(({ event_id }) => event_id === id);
      expect(reminders.map(({ minutes }) => minutes)).toEqual(expectedMinutes);
    },
  );

  it('adds a first alert', async () => {
    const { service } = setUpSingleEvent();

    await service.updateEvent(buildReference(2), { alertOffset: 0 }, 'this');

    expect(await service.getEventDetails(buildReference(2))).toMatchObject({ alertOffsets: [0] });
  });
});
