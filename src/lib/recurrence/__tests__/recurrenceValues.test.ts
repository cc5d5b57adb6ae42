import fc from 'fast-check';
import { buildAllDayTiming, buildTiming } from '../../../../test/builders/events';
import { assertProperty } from '../../../../test/property';
import { setTimeZone, TIME_ZONES } from '../../../../test/timeZone';
import { addCalendarDays, toInstant } from '../../dates/calendarDate';
import {
  changeRepeatMode,
  type RecurrenceValues,
  toRecurrenceValues,
  toRule,
  validateRecurrence,
} from '../recurrenceValues';
import { toggleWeekday } from '../weekdays';

const fridayTiming = buildTiming('2026-06-12T09:00');

function buildValues(overrides: Partial<RecurrenceValues>): RecurrenceValues {
  return { ...toRecurrenceValues(null, fridayTiming), ...overrides };
}

describe('toRecurrenceValues', () => {
  it.each([
    ['FREQ=DAILY;COUNT=5', 'daily'],
    ['FREQ=WEEKLY;BYDAY=FR', 'weekly'],
    ['FREQ=WEEKLY;INTERVAL=2;WKST=SU', 'biweekly'],
    ['FREQ=MONTHLY;BYMONTHDAY=12', 'monthly'],
    ['FREQ=YEARLY;BYMONTH=6;BYMONTHDAY=12', 'yearly'],
    ['FREQ=WEEKLY;BYDAY=MO,FR', 'custom'],
    ['FREQ=MONTHLY;INTERVAL=3', 'custom'],
    ['FREQ=MONTHLY;BYDAY=2FR', 'inexpressible'],
    ['FREQ=MONTHLY;BYMONTHDAY=12,26', 'inexpressible'],
    ['FREQ=YEARLY;BYMONTHDAY=12', 'inexpressible'],
    ['FREQ=HOURLY', 'inexpressible'],
  ])('reads %s as mode %s', (rule, expectedMode) => {
    expect(toRecurrenceValues(rule, fridayTiming).mode).toBe(expectedMode);
  });

  it('ends on the previous day if UNTIL is earlier in the day than the event', () => {
    const values = toRecurrenceValues('FREQ=DAILY;UNTIL=20260620T075959Z', fridayTiming);

    expect(values.endDate).toBe('2026-06-19');
  });
});

describe('toRule', () => {
  it.each([
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,FR,SU;WKST=SU;COUNT=12',
    'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1',
  ])('restores %s from its values', (rule) => {
    expect(toRule(toRecurrenceValues(rule, fridayTiming), fridayTiming)).toBe(rule);
  });

  it('omits the weekdays of a rule that is not weekly', () => {
    const values = buildValues({ mode: 'custom', frequency: 'MONTHLY', weekdays: [1, 3] });

    expect(toRule(values, fridayTiming)).toBe('FREQ=MONTHLY');
  });

  it('ends a timed rule at the end of the local day', () => {
    setTimeZone('America/Los_Angeles');
    const values = buildValues({ mode: 'daily', endType: 'date', endDate: '2026-06-30' });

    expect(toRule(values, fridayTiming)).toBe('FREQ=DAILY;UNTIL=20260701T065959Z');
  });

  it('ends an all-day rule with a date', () => {
    const values = buildValues({ mode: 'daily', endType: 'date', endDate: '2026-06-30' });

    expect(toRule(values, buildAllDayTiming('2026-06-12'))).toBe('FREQ=DAILY;UNTIL=20260630');
  });

  it.each(TIME_ZONES)('writes an end date that reads back unchanged in %s', (timeZone) => {
    setTimeZone(timeZone);
    assertProperty(
      fc.property(fc.nat(730), fc.nat(1439), fc.boolean(), (dayCount, minuteOfDay, isAllDay) => {
        const start = toInstant('2026-01-01', minuteOfDay);
        const timing = isAllDay
          ? buildAllDayTiming('2026-01-01')
          : { allDay: isAllDay, start, end: start };
        const endDate = addCalendarDays('2026-01-01', dayCount);

        const rule = toRule(buildValues({ mode: 'daily', endType: 'date', endDate }), timing);

        expect(toRecurrenceValues(rule, timing).endDate).toBe(endDate);
      }),
    );
  });
});

describe('validateRecurrence', () => {
  it.each(['', '0', '-1', '1.5', '1e2', 'two', '1000'])('refuses the interval "%s"', (interval) => {
    const values = buildValues({ mode: 'custom', interval });

    expect(validateRecurrence(values, fridayTiming)).toEqual(['invalidInterval']);
  });

  it('refuses a count of 0', () => {
    const values = buildValues({ mode: 'daily', endType: 'count', count: '0' });

    expect(validateRecurrence(values, fridayTiming)).toEqual(['invalidCount']);
  });

  it('refuses an end date before the start', () => {
    const values = buildValues({ mode: 'daily', endType: 'date', endDate: '2026-06-11' });

    expect(validateRecurrence(values, fridayTiming)).toEqual(['repeatEndsBeforeStart']);
  });

  it('ignores fields that the mode does not use', () => {
    const values = buildValues({ mode: 'daily', interval: '', count: '' });

    expect(validateRecurrence(values, fridayTiming)).toEqual([]);
  });
});

it('starts custom mode from the previous preset', () => {
  const values = changeRepeatMode(buildValues({ mode: 'biweekly' }), 'custom');

  expect(values).toMatchObject({ mode: 'custom', frequency: 'WEEKLY', interval: '2' });
});

it('keeps the only selected weekday', () => {
  expect(toggleWeekday([1], 1)).toEqual([1]);
});
