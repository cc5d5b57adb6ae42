import { buildHourTiming } from '../../../../../test/builders/series';
import { UnsupportedSeriesChangeError } from '../../../../lib/series/errors';
import { buildReference, getMarchStart, setUpSeries } from './androidSupport';

const MOVE_TO_17 = { timing: buildHourTiming('2026-03-17T09:00Z') };

describe.each([
  ['synced', 'sync-1'],
  ['unsynced', null],
])('a %s series', (_, _sync_id) => {
  it.each([
    ['this', [2, 9, 17, 23]],
    ['future', [2, 9, 17, 24]],
  ] as const)('moves to another weekday with scope %s', async (scope, expectedDays) => {
    const { service, listDays } = setUpSeries({ _sync_id });

    await service.updateEvent(buildReference(16), MOVE_TO_17, scope);

    expect(await listDays()).toEqual(expectedDays);
  });

  it.each([
    [16, 'this', [2, 9, 23]],
    [2, 'this', [9, 16, 23]],
    [16, 'future', [2, 9]],
    [2, 'future', []],
  ] as const)('deletes day %s with scope %s', async (day, scope, expectedDays) => {
    const { service, listDays } = setUpSeries({ _sync_id });

    await service.deleteEvent(buildReference(day), scope);

    expect(await listDays()).toEqual(expectedDays);
  });

  it('keeps its weekdays and total count when the future is renamed', async () => {
    const { service, listDays } = setUpSeries({
      _sync_id,
      rrule: 'FREQ=WEEKLY;BYDAY=MO,WE,FR;COUNT=12',
    });

    await service.updateEvent(buildReference(16), { title: 'Review' }, 'future');

    expect(await listDays('Stand-up')).toEqual([2, 4, 6, 9, 11, 13]);
    expect(await listDays('Review')).toEqual([16, 18, 20, 23, 25, 27]);
  });

  it.each([
    [2, [2]],
    [16, [2, 9, 16]],
  ])('stops repeating from day %s', async (day, expectedDays) => {
    const { service, listDays } = setUpSeries({ _sync_id });

    await service.updateEvent(buildReference(day), { recurrenceRule: null }, 'future');

    expect(await listDays()).toEqual(expectedDays);
  });

  it.each(['this', 'future'] as const)(
    'copies what the editor cannot show with scope %s',
    async (scope) => {
      const columns = { organizer: 'maya@example.com', accessLevel: '2', eventColor_index: '5' };
      const attendee = { attendeeEmail: 'tunde@example.com', attendeeStatus: '1' };
      const { service, provider } = setUpSeries({ _sync_id, ...columns });
      provider.insertRow('attendees', { event_id: '1', ...attendee });

      const { id } = await service.updateEvent(buildReference(16), { title: 'Review' }, scope);

      expect(provider.listRows('events').at(-1)).toMatchObject({ _id: id, ...columns });
      expect(provider.listRows('attendees').at(-1)).toMatchObject({ event_id: id, ...attendee });
    },
  );
});

describe('row operations', () => {
  it('cancels an occurrence of a synced series with an exception row', async () => {
    const { service, listBatches } = setUpSeries();

    await service.deleteEvent(buildReference(16), 'this');

    const values = {
      eventStatus: '2',
      original_id: '1',
      original_sync_id: 'sync-1',
      originalInstanceTime: String(getMarchStart(16)),
      originalAllDay: '0',
    };
    expect(listBatches()).toMatchObject([[{ type: 'insert', path: 'events', values }]]);
  });

  it('excludes an occurrence of an unsynced series, resending all schedule columns', async () => {
    const { service, listBatches } = setUpSeries({ _sync_id: null, exdate: '20260309T090000Z' });

    await service.deleteEvent(buildReference(16), 'this');

    const values = {
      allDay: '0',
      eventTimezone: 'Europe/London',
      dtstart: String(getMarchStart(2)),
      dtend: null,
      duration: 'PT3600S',
      rrule: 'FREQ=WEEKLY;COUNT=4;BYDAY=MO',
      rdate: null,
      exdate: '20260309T090000Z,20260316T090000Z',
    };
    expect(listBatches()).toEqual([[{ type: 'update', path: 'events/1', values }]]);
  });

  it('splits a series in one batch', async () => {
    const { service, listBatches } = setUpSeries();

    await service.updateEvent(buildReference(16), MOVE_TO_17, 'future');

    expect(listBatches()).toMatchObject([
      [
        { type: 'insert', path: 'events', values: { rrule: 'FREQ=WEEKLY;COUNT=2;BYDAY=TU' } },
        {
          type: 'update',
          path: 'events/1',
          values: { rrule: 'FREQ=WEEKLY;BYDAY=MO;UNTIL=20260315T235959Z' },
        },
      ],
    ]);
  });

  it('renames a series from its first occurrence in place', async () => {
    const { service, listBatches } = setUpSeries();

    await service.updateEvent(buildReference(2), { title: 'Review' }, 'future');

    expect(listBatches()).toEqual([
      [{ type: 'update', path: 'events/1', values: { title: 'Review' } }],
    ]);
  });
});

describe('a series with an exception', () => {
  async function setUpException(changes: object = MOVE_TO_17) {
    const android = setUpSeries();
    return {
      ...android,
      exception: await android.service.updateEvent(buildReference(16), changes, 'this'),
    };
  }

  it.each([2, 9])('renames it and keeps its day when renamed from day %s', async (day) => {
    const { service, listDays } = await setUpException();

    await service.updateEvent(buildReference(day), { title: 'Review' }, 'future');

    expect((await listDays('Review')).slice(-3)).toEqual([9, 17, 23]);
  });

  it('moves it with the series if only its content differs', async () => {
    const { service, listDays } = await setUpException({ title: 'Review' });

    await service.updateEvent(
      buildReference(9),
      { timing: buildHourTiming('2026-03-10T09:00Z') },
      'future',
    );

    expect([await listDays('Stand-up'), await listDays('Review')]).toEqual([[2, 10, 24], [17]]);
  });

  it('keeps it deleted when the series moves', async () => {
    const { service, listDays, exception } = await setUpException();
    await service.deleteEvent(exception, 'this');

    await service.updateEvent(
      buildReference(2),
      { timing: buildHourTiming('2026-03-03T11:00Z') },
      'future',
    );

    expect(await listDays()).toEqual([3, 10, 24]);
  });

  it('deletes the future from its original start', async () => {
    const { service, listDays, exception } = await setUpException();

    await service.deleteEvent(exception, 'future');

    expect(await listDays()).toEqual([2, 9]);
  });

  it('starts a new rule on its current day', async () => {
    const { service, listDays, exception } = await setUpException();

    await service.updateEvent(exception, { recurrenceRule: 'FREQ=DAILY;COUNT=3' }, 'future');

    expect(await listDays()).toEqual([2, 9, 17, 18, 19]);
  });
});

it.each([
  ['a rule change for one occurrence', {}, { recurrenceRule: null }, 'this'],
  ['a split of a series with EXRULE', { exrule: 'FREQ=MONTHLY' }, { title: 'Review' }, 'future'],
] as const)('refuses %s without writing', async (_, columns, changes, scope) => {
  const { service, listBatches } = setUpSeries(columns);

  await expect(service.updateEvent(buildReference(16), changes, scope)).rejects.toThrow(
    UnsupportedSeriesChangeError,
  );
  expect(listBatches()).toEqual([]);
});
