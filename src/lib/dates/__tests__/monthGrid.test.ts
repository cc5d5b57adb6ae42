import { getMonthGrid } from '../monthGrid';

it.each([
  ['2027-02-10', 'mon', 4, '2027-02-01', '2027-03-01'],
  ['2027-01-08', 'mon', 5, '2026-12-28', '2027-02-01'],
  ['2027-01-08', 'sun', 6, '2026-12-27', '2027-02-07'],
] as const)(
  'covers the month of %s from %s with %i whole weeks',
  (date, weekStart, length, start, end) => {
    expect(getMonthGrid(date, weekStart)).toMatchObject({
      weeks: { length },
      range: { start, end },
    });
  },
);
