import { buildAllDayTiming, buildTiming } from '../../../../test/builders/events';
import { setTimeZone, TIME_ZONES } from '../../../../test/timeZone';
import { getDefaultEventTiming } from '../defaultTiming';
import { getDayStripLayout, getTimelineLayout } from '../previewLayout';
import { changeEnd, changeStart, toAllDayTiming, toTimedTiming } from '../timing';

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('keeps the duration when the start moves', () => {
    const timing = buildTiming('2026-06-12T09:00', '2026-06-12T10:30');

    expect(changeStart(timing, Date.parse('2026-06-13T23:00'))).toEqual(
      buildTiming('2026-06-13T23:00', '2026-06-14T00:30'),
    );
  });

  it('keeps the day count when an all-day start moves across a daylight-saving change', () => {
    const timing = changeStart(buildAllDayTiming('2026-03-02', 3), Date.parse('2026-09-05T00:00'));

    expect(timing).toEqual(buildAllDayTiming('2026-09-05', 3));
  });

  it('includes the day that is picked as an all-day end', () => {
    const timing = changeEnd(buildAllDayTiming('2026-06-12'), Date.parse('2026-06-14T00:00'));

    expect(timing).toEqual(buildAllDayTiming('2026-06-12', 3));
  });

  it.each([
    ['2026-06-12T09:00', '2026-06-12T10:30'],
    ['2026-06-12T22:00', '2026-06-13T00:00'],
    ['2026-06-12T22:00', '2026-06-13T02:00'],
  ])('restores %s to %s after a change to all-day and back', (start, end) => {
    const timing = buildTiming(start, end);

    expect(toTimedTiming(toAllDayTiming(timing), timing)).toEqual(timing);
  });
});

it('keeps an end that was before the start, so that moving the start corrects the timing', () => {
  const timing = buildTiming('2026-06-12T09:00', '2026-06-12T08:00');

  expect(changeStart(timing, Date.parse('2026-06-12T07:00'))).toEqual(
    buildTiming('2026-06-12T07:00', '2026-06-12T08:00'),
  );
});

describe('getDefaultEventTiming', () => {
  it.each([
    ['at 09:00 on another day', '2026-06-10T10:40', '2026-06-12T09:00', '2026-06-12T10:00'],
    ['at the next full hour today', '2026-06-12T10:40', '2026-06-12T11:00', '2026-06-12T12:00'],
    ['no later than 23:00 today', '2026-06-12T23:30', '2026-06-12T23:00', '2026-06-13T00:00'],
  ])('starts %s', (_description, now, expectedStart, expectedEnd) => {
    expect(getDefaultEventTiming('2026-06-12', Date.parse(now))).toEqual(
      buildTiming(expectedStart, expectedEnd),
    );
  });
});

describe('getTimelineLayout', () => {
  it.each([
    ['14:00', '16:00', 13, 16],
    ['00:00', '00:30', 0, 3],
    ['23:30', '23:45', 22, 25],
    ['08:00', '18:00', 7, 12],
  ])('shows %s to %s on the hours from %i to %i', (start, end, hourFrom, hourTo) => {
    const timing = buildTiming(`2026-06-12T${start}`, `2026-06-12T${end}`);

    expect(getTimelineLayout(timing)).toMatchObject({ hourFrom, hourTo });
  });
});

describe('getDayStripLayout', () => {
  it('shows the week of an event that fits in it', () => {
    const layout = getDayStripLayout(buildAllDayTiming('2026-06-12', 3), 'mon');

    expect([layout.dates[0], layout.startIndex]).toEqual(['2026-06-08', 4]);
  });

  it('starts on the day before an event that extends into the next week', () => {
    const layout = getDayStripLayout(buildAllDayTiming('2026-06-12', 4), 'mon');

    expect([layout.dates[0], layout.startIndex]).toEqual(['2026-06-11', 1]);
  });
});
