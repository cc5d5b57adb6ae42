import { ExpoCalendarEvent } from 'expo-calendar';
import { buildHourTiming } from '../../../../../test/builders/series';
import { buildWeeklyRule, MARCH_16, MARCH_17_FIELDS, MOVE_TO_17, setUpIos } from './iosSupport';

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  ExpoCalendarEvent: { get: jest.fn() },
  getCalendars: jest.fn(),
}));

describe('writing all future events', () => {
  it('renames them without sending the rule', async () => {
    const { service, futureEvents } = setUpIos({
      recurrenceRule: buildWeeklyRule([2, 4, 6], { occurrence: 12 }),
    });

    await service.updateEvent(MARCH_16, { title: 'Review' }, 'future');

    expect(futureEvents.update.mock.calls).toEqual([[{ title: 'Review' }]]);
  });

  it('resolves to the id of the new series', async () => {
    expect(await setUpIos().service.updateEvent(MARCH_16, { title: 'Review' }, 'future')).toEqual({
      ...MARCH_16,
      id: 'split',
    });
  });

  it('deletes them without looking the occurrence up by start', async () => {
    const { service, event, futureEvents } = setUpIos();

    await service.deleteEvent(MARCH_16, 'future');

    expect(event.getOccurrenceSync).toHaveBeenCalledWith({ futureEvents: true });
    expect(futureEvents.delete).toHaveBeenCalled();
  });

  it('moves the weekdays with the start', async () => {
    const { service, futureEvents } = setUpIos();

    await service.updateEvent(MARCH_16, MOVE_TO_17, 'future');

    expect(futureEvents.update.mock.calls).toEqual([
      [{ ...MARCH_17_FIELDS, recurrenceRule: buildWeeklyRule([2]) }],
    ]);
  });

  it('sends no rule when only the time changes', async () => {
    const { service, futureEvents } = setUpIos({
      recurrenceRule: buildWeeklyRule([2], { endDate: '2026-04-30T22:59:59.000Z' }),
    });

    await service.updateEvent(MARCH_16, { timing: buildHourTiming('2026-03-16T11:00Z') }, 'future');

    expect(futureEvents.update.mock.lastCall[0]).not.toHaveProperty('recurrenceRule');
  });

  it('moves the weekdays of a counted series with its remaining count', async () => {
    const { service, futureEvents } = setUpIos(
      { recurrenceRule: buildWeeklyRule([2], { occurrence: 4 }) },
      { recurrenceRule: buildWeeklyRule([2], { occurrence: 2 }) },
    );

    await service.updateEvent(MARCH_16, { timing: buildHourTiming('2026-03-19T09:00Z') }, 'future');

    expect(futureEvents.update).toHaveBeenLastCalledWith({
      recurrenceRule: buildWeeklyRule([4], { occurrence: 2 }),
    });
  });
});

describe('removing the rule of a series', () => {
  const startDate = '2026-03-16T09:00:00.000Z';
  const endedRule = buildWeeklyRule([1], { endDate: '2026-03-16T23:59:59.000Z' });
  const getFirstOccurrence = jest.mocked(ExpoCalendarEvent.get);

  /** Returns the rule of each native update. */
  async function removeRule() {
    const { service, futureEvents } = setUpIos({}, { startDate });
    await service.updateEvent(MARCH_16, { recurrenceRule: null }, 'future');
    return futureEvents.update.mock.calls.map(([fields]) => fields.recurrenceRule);
  }

  it('removes it once the occurrence is the only one of its series', async () => {
    getFirstOccurrence.mockResolvedValue({ startDate } as never);

    expect(await removeRule()).toEqual([endedRule, null]);
  });

  it('only ends it if the series has earlier occurrences', async () => {
    getFirstOccurrence.mockResolvedValue({ startDate: '2026-03-02T09:00:00.000Z' } as never);

    expect(await removeRule()).toEqual([endedRule]);
  });

  it('only ends it if the first occurrence cannot be read', async () => {
    getFirstOccurrence.mockRejectedValue(new Error('EventNotFoundException'));

    expect(await removeRule()).toEqual([endedRule]);
  });
});
