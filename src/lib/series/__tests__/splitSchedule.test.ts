import fc from 'fast-check';
import { buildSchedule, listAllStarts, scheduleArbitrary } from '../../../../test/builders/series';
import { assertProperty } from '../../../../test/property';
import { UnsupportedSeriesChangeError } from '../errors';
import { splitSchedule } from '../splitSchedule';

const MARCH_16 = Date.parse('2026-03-16T09:00Z');

it('partitions the occurrences of any schedule at any occurrence', () => {
  assertProperty(
    fc.property(scheduleArbitrary, fc.nat(), (schedule, randomIndex) => {
      const starts = listAllStarts(schedule);
      const index = randomIndex % starts.length;

      const { past, future } = splitSchedule(schedule, starts[index]);

      expect(past ? listAllStarts(past) : []).toEqual(starts.slice(0, index));
      expect(listAllStarts(future)).toEqual(starts.slice(index));
    }),
  );
});

it('keeps every rule part on both sides', () => {
  const rule = 'FREQ=WEEKLY;INTERVAL=2;WKST=SU;BYDAY=MO,FR;BYMONTH=3,4;X-VENDOR=1';

  const { past, future } = splitSchedule(buildSchedule(rule), MARCH_16);

  expect([past?.rule, future.rule]).toEqual([`${rule};UNTIL=20260315T235959Z`, rule]);
});

it('counts excluded occurrences towards COUNT', () => {
  const excludedStarts = [Date.parse('2026-03-09T09:00Z')];

  const { future } = splitSchedule(
    buildSchedule('FREQ=WEEKLY;COUNT=5', { excludedStarts }),
    MARCH_16,
  );

  expect(future.rule).toBe('FREQ=WEEKLY;COUNT=3');
});

it('ends an all-day series with a date', () => {
  const schedule = buildSchedule('FREQ=WEEKLY', { allDay: true, start: Date.parse('2026-03-02') });

  expect(splitSchedule(schedule, Date.parse('2026-03-16')).past?.rule).toBe(
    'FREQ=WEEKLY;UNTIL=20260315',
  );
});

it('keeps an earlier occurrence on the day of the split', () => {
  const { past } = splitSchedule(
    buildSchedule('FREQ=DAILY;BYHOUR=9,17'),
    Date.parse('2026-03-16T17:00Z'),
  );

  expect(past?.rule).toBe('FREQ=DAILY;BYHOUR=9,17;UNTIL=20260316T090000Z');
});

it('has no past at the first occurrence', () => {
  const schedule = buildSchedule('FREQ=WEEKLY');

  expect(splitSchedule(schedule, schedule.start)).toEqual({ past: null, future: schedule });
});

describe.each([
  'FREQ=YEARLY;BYWEEKNO=10,12;BYDAY=MO',
  'FREQ=YEARLY;BYDAY=9MO,11MO',
  'FREQ=MONTHLY;BYMONTHDAY=2,9,16;BYSETPOS=1,-1',
])('%s, which cannot be expanded exactly', (rule) => {
  it('is split if it has no COUNT', () => {
    const { past, future } = splitSchedule(buildSchedule(rule), MARCH_16);

    expect([past?.rule, future.rule]).toEqual([`${rule};UNTIL=20260315T235959Z`, rule]);
  });

  it('is refused if it has a COUNT', () => {
    expect(() => splitSchedule(buildSchedule(`${rule};COUNT=5`), MARCH_16)).toThrow(
      UnsupportedSeriesChangeError,
    );
  });
});
