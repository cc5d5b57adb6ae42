import fc from 'fast-check';
import { scheduleArbitrary } from '../../../../test/builders/series';
import { assertProperty } from '../../../../test/property';
import { formatScheduleColumns, parseScheduleColumns } from '../scheduleColumns';

it('reads back any schedule that it wrote', () => {
  assertProperty(
    fc.property(scheduleArbitrary, (schedule) => {
      expect(parseScheduleColumns(formatScheduleColumns(schedule))).toEqual(schedule);
    }),
  );
});

it.each([
  ['P3600S', 60],
  ['PT1H30M', 90],
  ['P1DT1H', 1500],
  ['P1W', 10_080],
])('reads duration %s', (duration, expectedMinutes) => {
  expect(parseScheduleColumns({ dtstart: '0', duration }).duration).toBe(expectedMinutes * 60_000);
});

it.each([
  ['20260309T090000Z,20260316T090000Z', ['2026-03-09T09:00Z', '2026-03-16T09:00Z']],
  ['Europe/Berlin;20260309T100000\n20260316T090000Z', ['2026-03-09T09:00Z', '2026-03-16T09:00Z']],
  ['20260309', ['2026-03-09T00:00Z']],
])('reads exdate %j', (exdate, expected) => {
  expect(parseScheduleColumns({ dtstart: '0', exdate }).excludedStarts).toEqual(
    expected.map(Date.parse),
  );
});

it('throws for a malformed exdate instead of dropping it', () => {
  expect(() => parseScheduleColumns({ dtstart: '0', exdate: '2026-03-09' })).toThrow(RangeError);
});
