import type { RecurrenceRule } from 'expo-calendar';
import { setTimeZone } from '../../../../../test/timeZone';
import { fromIosRule, toIosRule } from '../iosRecurrence';

beforeEach(() => setTimeZone('America/Los_Angeles'));

it.each([
  [
    'FREQ=WEEKLY;BYDAY=SU,MO',
    {
      frequency: 'weekly',
      interval: 1,
      daysOfTheWeek: [
        { dayOfTheWeek: 1, weekNumber: 0 },
        { dayOfTheWeek: 2, weekNumber: 0 },
      ],
    },
  ],
  [
    'FREQ=MONTHLY;INTERVAL=2;BYDAY=-1FR',
    { frequency: 'monthly', interval: 2, daysOfTheWeek: [{ dayOfTheWeek: 6, weekNumber: -1 }] },
  ],
  [
    'FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=1,2;BYSETPOS=1',
    { frequency: 'yearly', monthsOfTheYear: [3], daysOfTheMonth: [1, 2], setPositions: [1] },
  ],
  ['FREQ=DAILY;COUNT=5', { frequency: 'daily', occurrence: 5, endDate: null, daysOfTheWeek: null }],
  [
    'FREQ=DAILY;UNTIL=20260613T065959Z',
    { frequency: 'daily', occurrence: null, endDate: '2026-06-13T06:59:59.000Z' },
  ],
])('reads %s', (expected, rule) => {
  expect(fromIosRule(rule as RecurrenceRule, false)).toBe(expected);
});

it('reads the end of an all-day series as a local date', () => {
  const rule = { frequency: 'daily', endDate: '2026-06-13T06:59:59.000Z' } as RecurrenceRule;

  expect(fromIosRule(rule, true)).toBe('FREQ=DAILY;UNTIL=20260612');
});

it.each([
  ['FREQ=WEEKLY;BYDAY=MO,SU', { daysOfTheWeek: [{ dayOfTheWeek: 1 }, { dayOfTheWeek: 7 }] }],
  ['FREQ=MONTHLY;BYDAY=-1FR', { daysOfTheWeek: [{ dayOfTheWeek: 5, weekNumber: -1 }] }],
  ['FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=2', { monthsOfTheYear: [3], daysOfTheMonth: [2] }],
  ['FREQ=DAILY;INTERVAL=3;COUNT=5', { frequency: 'daily', interval: 3, occurrence: 5 }],
  ['FREQ=DAILY;UNTIL=20260612', { endDate: '2026-06-13T06:59:59.000Z' }],
])('writes %s', (rule, expected) => {
  expect(toIosRule(rule)).toMatchObject(expected);
});
