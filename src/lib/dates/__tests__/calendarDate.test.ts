import fc from 'fast-check';
import { assertProperty } from '../../../../test/property';
import { setTimeZone, TIME_ZONES } from '../../../../test/timeZone';
import {
  addCalendarDays,
  countDaysBetween,
  getMinuteOfDay,
  parseCalendarDate,
  toCalendarDate,
  toInstant,
} from '../calendarDate';

const dayOffsets = fc.integer({ min: -4000, max: 4000 });

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('counts the days that were added', () => {
    assertProperty(
      fc.property(dayOffsets, (dayCount) => {
        expect(countDaysBetween('2026-01-01', addCalendarDays('2026-01-01', dayCount))).toBe(
          dayCount,
        );
      }),
    );
  });

  it('converts a date to an instant on that date', () => {
    assertProperty(
      fc.property(dayOffsets, (dayCount) => {
        const date = addCalendarDays('2026-01-01', dayCount);

        expect(toCalendarDate(toInstant(date))).toBe(date);
      }),
    );
  });
});

it.each(['2026-03-29T10:00+02:00', '2026-10-25T10:00+01:00'])(
  'reads the wall-clock time of %s on a daylight-saving day',
  (dateTime) => {
    setTimeZone('Europe/Berlin');

    expect(getMinuteOfDay(Date.parse(dateTime))).toBe(600);
  },
);

it('parses a leap day', () => {
  expect(parseCalendarDate('2028-02-29')).toBe('2028-02-29');
});

it.each(['2026-02-29', '2026-13-01', '2026-6-1', '0001-01-01', 'today', '', undefined])(
  'rejects %p as a date',
  (text) => {
    expect(parseCalendarDate(text)).toBeNull();
  },
);
