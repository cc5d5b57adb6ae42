import { buildHourTiming, buildSchedule } from '../../../../test/builders/series';
import { changeSchedule } from '../changeSchedule';
import { UnsupportedSeriesChangeError } from '../errors';
import type { Schedule } from '../schedule';

function applyChanges(schedule: Schedule, changes: Parameters<typeof changeSchedule>[2]) {
  return changeSchedule(schedule, schedule.start, changes, 'Europe/Berlin').schedule;
}

function moveStart(schedule: Schedule, utcStart: string) {
  return applyChanges(schedule, { timing: buildHourTiming(`${utcStart}Z`) });
}

it.each([
  ['FREQ=WEEKLY;BYDAY=MO', '03-02', '03-01', 'FREQ=WEEKLY;BYDAY=SU'],
  ['FREQ=WEEKLY;BYDAY=MO,WE,FR;COUNT=6', '03-02', '03-03', 'FREQ=WEEKLY;BYDAY=TU,TH,SA;COUNT=6'],
  [
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,SU',
    '03-02',
    '03-03',
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,MO;WKST=TU',
  ],
  ['FREQ=MONTHLY;BYMONTHDAY=2', '03-02', '03-20', 'FREQ=MONTHLY;BYMONTHDAY=20'],
  ['FREQ=MONTHLY;BYMONTHDAY=-1', '03-31', '03-30', 'FREQ=MONTHLY;BYMONTHDAY=-2'],
  ['FREQ=MONTHLY;BYDAY=1MO', '03-02', '03-11', 'FREQ=MONTHLY;BYDAY=2WE'],
  ['FREQ=MONTHLY;BYDAY=-1FR', '03-27', '03-26', 'FREQ=MONTHLY;BYDAY=-1TH'],
  ['FREQ=MONTHLY;BYDAY=MO;BYSETPOS=1', '03-02', '03-31', 'FREQ=MONTHLY;BYDAY=TU;BYSETPOS=-1'],
  ['FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=2', '03-02', '04-05', 'FREQ=YEARLY;BYMONTH=4;BYMONTHDAY=5'],
])('moves %s from %s to %s', (rule, oldDate, newDate, expectedRule) => {
  const schedule = buildSchedule(rule, { start: Date.parse(`2026-${oldDate}T09:00Z`) });

  expect(moveStart(schedule, `2026-${newDate}T09:00`).rule).toBe(expectedRule);
});

it('keeps a complex pattern when only the time changes', () => {
  const rule = 'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=1';

  expect(moveStart(buildSchedule(rule), '2026-03-02T15:00').rule).toBe(rule);
});

it.each([
  'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=1',
  'FREQ=MONTHLY;BYMONTHDAY=2,31',
  'FREQ=DAILY;BYHOUR=9,17',
])('refuses to move %s to another day', (rule) => {
  expect(() => moveStart(buildSchedule(rule), '2026-03-03T09:00')).toThrow(
    UnsupportedSeriesChangeError,
  );
});

it('extends UNTIL when the last occurrence would move past it', () => {
  const schedule = buildSchedule('FREQ=WEEKLY;UNTIL=20260323T090000Z');

  expect(moveStart(schedule, '2026-03-03T10:00').rule).toBe('FREQ=WEEKLY;UNTIL=20260324T100000Z');
});

it('keeps an UNTIL that still allows the same number of occurrences', () => {
  const schedule = buildSchedule('FREQ=WEEKLY;UNTIL=20260327T235959Z');

  expect(moveStart(schedule, '2026-03-03T10:00').rule).toBe(schedule.rule);
});

it('keeps a deleted monthly occurrence deleted on its new weekday', () => {
  const excludedStarts = [Date.parse('2026-04-06T09:00Z')];

  const moved = moveStart(
    buildSchedule('FREQ=MONTHLY;BYDAY=1MO', { excludedStarts }),
    '2026-03-04T09:00',
  );

  expect(moved.excludedStarts).toEqual([Date.parse('2026-04-01T09:00Z')]);
});

it('converts UNTIL and exclusions to dates when a series becomes all-day', () => {
  const schedule = buildSchedule('FREQ=WEEKLY;UNTIL=20260323T090000Z', {
    timeZone: 'Asia/Tokyo',
    excludedStarts: [Date.parse('2026-03-09T09:00Z')],
  });

  const changed = applyChanges(schedule, {
    timing: { allDay: true, start: '2026-03-02', end: '2026-03-03' },
  });

  expect(changed).toMatchObject({
    timeZone: 'UTC',
    rule: 'FREQ=WEEKLY;UNTIL=20260323',
    excludedStarts: [Date.parse('2026-03-09')],
  });
});

it('uses the device time zone when an all-day series becomes timed', () => {
  const schedule = buildSchedule('FREQ=WEEKLY;UNTIL=20260323', {
    allDay: true,
    start: Date.parse('2026-03-02'),
  });

  expect(moveStart(schedule, '2026-03-02T09:00')).toMatchObject({
    timeZone: 'Europe/Berlin',
    rule: 'FREQ=WEEKLY;UNTIL=20260323T225959Z',
  });
});

it('keeps the time zone of a timed series', () => {
  const schedule = buildSchedule('FREQ=WEEKLY', { timeZone: 'Asia/Tokyo' });

  expect(moveStart(schedule, '2026-03-02T10:00').timeZone).toBe('Asia/Tokyo');
});

it('does not adjust a new rule to a new start', () => {
  const changes = {
    timing: buildHourTiming('2026-03-03T09:00Z'),
    recurrenceRule: 'FREQ=WEEKLY;BYDAY=TU,TH',
  };

  expect(applyChanges(buildSchedule('FREQ=WEEKLY;BYDAY=MO'), changes).rule).toBe(
    changes.recurrenceRule,
  );
});
