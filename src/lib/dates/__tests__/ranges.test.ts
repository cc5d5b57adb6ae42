import { getMonthRange, getWeekNumber, getWeekRange } from '../ranges';

it.each([
  ['mon', { start: '2027-01-04', end: '2027-01-11' }],
  ['sun', { start: '2027-01-03', end: '2027-01-10' }],
  ['sat', { start: '2027-01-02', end: '2027-01-09' }],
])('starts the week on %s', (weekStart, expected) => {
  expect(getWeekRange('2027-01-08', weekStart)).toEqual(expected);
});

it.each([
  ['mon', 53],
  ['sun', 1],
  ['sat', 1],
])('numbers the %s week of 3 January 2027 after its Thursday', (weekStart, expected) => {
  expect(getWeekNumber(getWeekRange('2027-01-03', weekStart))).toBe(expected);
});

it('ends December at the next new year', () => {
  expect(getMonthRange('2026-12-31')).toEqual({ start: '2026-12-01', end: '2027-01-01' });
});
