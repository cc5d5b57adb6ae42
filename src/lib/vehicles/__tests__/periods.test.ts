import { FAKE_REGION } from '../../../../dev/fakeSystem';
import { buildCost } from '../../../../test/builders/vehicles';
import { setTimeZone, TIME_ZONES } from '../../../../test/timeZone';
import { createDateFormatters } from '../../locale/dateFormatters';
import {
  createPeriod,
  filterByRange,
  formatPeriod,
  setFirstDate,
  setLastDate,
  shiftPeriod,
} from '../periods';

const TODAY = '2026-06-10';
const JUNE = { start: '2026-06-01', end: '2026-07-01' };

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it.each([
    ['month', JUNE],
    ['twelveMonths', { start: '2025-07-01', end: '2026-07-01' }],
    ['year', { start: '2026-01-01', end: '2027-01-01' }],
    ['custom', { start: '2026-06-01', end: '2026-06-11' }],
  ])('creates the current %s period', (kind, expected) => {
    expect(createPeriod(kind, TODAY).range).toEqual(expected);
  });

  it('filters from the first minute of a range to its last', () => {
    const dates = ['2026-05-31T23:59', '2026-06-01T00:00', '2026-06-30T23:59', '2026-07-01T00:00'];
    const costs = dates.map((date) => buildCost({ date }));

    expect(filterByRange(costs, JUNE)).toEqual([costs[1], costs[2]]);
  });
});

it.each([
  ['month', { start: '2025-12-01', end: '2026-01-01' }],
  ['year', { start: '2025-01-01', end: '2026-01-01' }],
])('shifts to the previous %s', (kind, expected) => {
  expect(shiftPeriod(createPeriod(kind, '2026-01-31'), -1).range).toEqual(expected);
});

it('moves the last day when the first day passes it', () => {
  expect(setFirstDate(JUNE, '2026-07-01')).toEqual({ start: '2026-07-01', end: '2026-07-02' });
});

it('moves the first day when the last day precedes it', () => {
  expect(setLastDate(JUNE, '2026-05-20')).toEqual({ start: '2026-05-20', end: '2026-05-21' });
});

it.each([
  ['month', 'June 2026'],
  ['twelveMonths', 'Jul 2025 – Jun 2026'],
  ['year', '2026'],
  ['all', 'All time'],
  ['custom', '1 Jun 2026 – 10 Jun 2026'],
])('formats the %s period', (kind, expected) => {
  const { formatDate } = createDateFormatters(FAKE_REGION);

  expect(formatPeriod(createPeriod(kind, TODAY), formatDate)).toBe(expected);
});
