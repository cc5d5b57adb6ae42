import { getCombinedYearRange, getIsoYear, parseYear } from '../yearRanges';

describe('parseYear', () => {
  it('accepts a four-digit year', () => {
    expect(parseYear('2026')).toBe(2026);
  });

  it.each([undefined, '', 'next', '26', '0026', '20260', '2026.5', '-2026', '3000'])(
    'returns null for %p',
    (text) => {
      expect(parseYear(text)).toBeNull();
    },
  );
});

describe('getIsoYear', () => {
  it.each([
    ['2027-01-01', 2026],
    ['2027-01-04', 2027],
    ['2025-12-29', 2026],
  ] as const)('assigns %s to %i', (date, expectedYear) => {
    expect(getIsoYear(date)).toBe(expectedYear);
  });
});

describe('getCombinedYearRange', () => {
  it('includes the ISO weeks that reach outside the calendar year', () => {
    expect(getCombinedYearRange(2026)).toEqual({ start: '2025-12-29', end: '2027-01-04' });
  });

  it('includes the January days before ISO week 1', () => {
    expect(getCombinedYearRange(2027).start).toBe('2027-01-01');
  });

  it('includes the December days after the last ISO week', () => {
    expect(getCombinedYearRange(2025).end).toBe('2026-01-01');
  });
});
