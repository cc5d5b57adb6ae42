import { getISOWeeksInYear } from 'date-fns/getISOWeeksInYear';
import fc from 'fast-check';
import { buildVisibleEvent } from '../../../../test/builders/visibleEvents';
import { assertProperty } from '../../../../test/property';
import { setTimeZone, TIME_ZONES } from '../../../../test/timeZone';
import { getWeekNumber } from '../../dates/ranges';
import { summarizeYear } from '../yearSummary';

/** Returns the summary of 8–14 June 2026. */
function summarizeWeek24(...events) {
  return summarizeYear(events, 2026).weeks.find((week) => week.weekNumber === 24);
}

describe.each(TIME_ZONES)('summarizeYear in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('lists every ISO week of any year', () => {
    assertProperty(
      fc.property(fc.integer({ min: 1970, max: 2100 }), (year) => {
        const { weeks } = summarizeYear([], year);

        expect(weeks).toHaveLength(getISOWeeksInYear(new Date(year, 6, 1)));
        expect(weeks.filter((week) => week.weekNumber !== getWeekNumber(week.range))).toEqual([]);
      }),
      25,
    );
  });

  it('puts 1 January 2027 in week 53 of 2026', () => {
    const event = buildVisibleEvent('Brunch', '2027-01-01T11:00', '2027-01-01T12:00');

    expect(summarizeYear([event], 2026).weeks.at(-1)).toMatchObject({
      weekNumber: 53,
      titles: ['Brunch'],
    });
  });

  it('counts a multi-day event once in a week and on each of its days', () => {
    const event = buildVisibleEvent('Fair', '2026-06-05', '2026-06-21');

    expect(summarizeWeek24(event)).toMatchObject({
      eventCount: 1,
      dailyEventCounts: [1, 1, 1, 1, 1, 1, 1],
    });
  });

  it('does not count an event that ends at midnight on the next day', () => {
    const event = buildVisibleEvent('Concert', '2026-06-12T22:00', '2026-06-13T00:00');

    expect(summarizeWeek24(event).dailyEventCounts).toEqual([0, 0, 0, 0, 1, 0, 0]);
  });
});

describe('summarizeYear', () => {
  it('lists each title once, in order of time', () => {
    const week = summarizeWeek24(
      buildVisibleEvent('Swim', '2026-06-11T18:00', '2026-06-11T19:00'),
      buildVisibleEvent('', '2026-06-10T09:00', '2026-06-10T10:00'),
      buildVisibleEvent('Swim', '2026-06-09T18:00', '2026-06-09T19:00'),
    );

    expect(week.titles).toEqual(['Swim', 'No title']);
  });

  it('counts an event of several weeks once in the total', () => {
    const event = buildVisibleEvent('Fair', '2026-06-05', '2026-06-21');

    expect(summarizeYear([event], 2026).eventCount).toBe(1);
  });

  it('excludes the days before week 1 from the total', () => {
    const event = buildVisibleEvent('Holiday', '2027-01-01', '2027-01-02');

    expect(summarizeYear([event], 2027).eventCount).toBe(0);
  });
});
