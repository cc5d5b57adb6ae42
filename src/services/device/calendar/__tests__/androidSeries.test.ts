import { UnsupportedSeriesChangeError } from '../../../../lib/series/errors';
import { buildReference, getMarchStart, MOVE_TO_17, setUpSeries } from './androidSupport';

describe.each([
  ['synced', 'sync-1'],
  ['unsynced', null],
])('a series that is %s', (_, _sync_id) => {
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

describe('a daily 01:30 series on the day when daylight saving skips that time', () => {
  const columns = { dtstart: String(Date.parse('2026-03-27T01:30Z')), rrule: 'FREQ=DAILY;COUNT=5' };
  const occurrence = { ...buildReference(29), start: Date.parse('2026-03-29T02:30+01:00') };

  it('deletes that occurrence with the future ones', async () => {
    const { service, listDays } = setUpSeries(columns);

    await service.deleteEvent(occurrence, 'future');

    expect(await listDays()).toEqual([27, 28]);
  });

  it('keeps every start when the future is renamed', async () => {
    const { service, listSortedEvents } = setUpSeries(columns);
    const listStarts = async () => (await listSortedEvents()).map(({ start }) => start);
    const expectedStarts = await listStarts();

    await service.updateEvent(occurrence, { title: 'Review' }, 'future');

    expect(await listStarts()).toEqual(expectedStarts);
  });
});
