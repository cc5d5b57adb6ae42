import fc from 'fast-check';
import { buildTimingByDuration } from '../../../../test/builders/grid';
import { assertProperty } from '../../../../test/property';
import { setTimeZone, TIME_ZONES } from '../../../../test/timeZone';
import { addCalendarDays, toInstant } from '../../dates/calendarDate';
import { getDayRange } from '../../dates/ranges';
import { indexEventsByDay } from '../eventsByDay';
import { filterEventsInRange } from '../occurrences';

const WEEK = { start: '2026-06-08', end: '2026-06-15' } as const;

function countEventsPerDay(event) {
  return [...indexEventsByDay([event], WEEK).values()].map((events) => events.length);
}

it('orders a day by all-day events first, then by start', () => {
  const lunch = buildTimingByDuration('2026-06-10T12:00');
  const nightTrain = buildTimingByDuration('2026-06-09T23:00', 480);
  const holiday = { allDay: true, start: '2026-06-10', end: '2026-06-11' } as const;

  expect(indexEventsByDay([lunch, nightTrain, holiday], WEEK).get('2026-06-10')).toEqual([
    holiday,
    nightTrain,
    lunch,
  ]);
});

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('puts an all-day event on its date only', () => {
    expect(countEventsPerDay({ allDay: true, start: '2026-06-12', end: '2026-06-13' })).toEqual([
      0, 0, 0, 0, 1, 0, 0,
    ]);
  });

  it('keeps an event that ends at midnight off the next day', () => {
    expect(countEventsPerDay(buildTimingByDuration('2026-06-12T22:00', 120))).toEqual([
      0, 0, 0, 0, 1, 0, 0,
    ]);
  });

  it('puts an event that outlasts the range on every day', () => {
    expect(countEventsPerDay({ allDay: true, start: '2026-06-05', end: '2026-06-21' })).toEqual([
      1, 1, 1, 1, 1, 1, 1,
    ]);
  });

  it('agrees with filtering the events for each day', () => {
    const range = { start: '2026-04-02', end: '2026-04-09' } as const;
    const eventArbitrary = fc
      .tuple(fc.boolean(), fc.integer({ min: -4, max: 20 }), fc.nat(6))
      .map(([allDay, offset, length]) =>
        allDay
          ? {
              allDay,
              start: addCalendarDays(range.start, offset),
              end: addCalendarDays(range.start, offset + length + 1),
            }
          : {
              allDay,
              start: toInstant(range.start, offset * 480),
              end: toInstant(range.start, (offset + length) * 480),
            },
      );

    assertProperty(
      fc.property(fc.array(eventArbitrary), (events) => {
        for (const [date, dayEvents] of indexEventsByDay(events, range)) {
          expect(new Set(dayEvents)).toEqual(
            new Set(filterEventsInRange(events, getDayRange(date))),
          );
        }
      }),
      50,
    );
  });
});
