import { buildTrip } from '../../../../test/builders/vehicles';
import { KM_PER_MILE } from '../../vehicles/units';
import { getReportFileName } from '../fileName';
import {
  calculateAmount,
  calculateTotals,
  groupEntriesByMonth,
  listReportEntries,
} from '../mileageReport';
import { inferPeriod } from '../reportPeriod';

const MAY = { start: '2026-05-01', end: '2026-06-01' };
const JUNE = { start: '2026-06-01', end: '2026-07-01' };

const TRIPS = [
  buildTrip({ date: '2026-05-31T23:59', odoStart: 100, odoEnd: 120, purpose: 'business' }),
  buildTrip({ date: '2026-06-01T00:00', odoStart: 125, odoEnd: 155, purpose: 'business' }),
  buildTrip({ date: '2026-06-30T23:59', odoStart: 155, odoEnd: 162, purpose: 'private' }),
];

describe('totals', () => {
  it('separates business, private and unlogged distance', () => {
    expect(calculateTotals(listReportEntries(TRIPS, undefined))).toEqual({
      business: { count: 2, distanceKm: 50 },
      private: { count: 1, distanceKm: 7 },
      gaps: { count: 1, distanceKm: 5 },
    });
  });

  it('counts a gap between two periods in the later one only', () => {
    const gapDistances = [MAY, JUNE].map(
      (range) => calculateTotals(listReportEntries(TRIPS, range)).gaps.distanceKm,
    );

    expect(gapDistances).toEqual([0, 5]);
  });

  it('applies the rate to business distance only', () => {
    expect(calculateAmount(calculateTotals(listReportEntries(TRIPS, JUNE)), 0.3)).toBe(9);
  });

  it('leaves no conversion error in an amount for miles', () => {
    const trip = buildTrip({
      odoStart: 48_210 * KM_PER_MILE,
      odoEnd: 48_213 * KM_PER_MILE,
      purpose: 'business',
    });
    const totals = calculateTotals(listReportEntries([trip], undefined));

    expect(calculateAmount(totals, 0.725 / KM_PER_MILE)).toBe(2.175);
  });
});

it('groups entries by local month', () => {
  const groups = groupEntriesByMonth(listReportEntries(TRIPS, undefined));

  expect([...groups].map(([month, entries]) => [month, entries.length])).toEqual([
    ['2026-05-01', 1],
    ['2026-06-01', 2],
  ]);
});

it.each([
  ['all', undefined],
  ['month', JUNE],
  ['year', { start: '2025-01-01', end: '2026-01-01' }],
  ['twelveMonths', { start: '2025-07-01', end: '2026-07-01' }],
  ['custom', { start: '2025-04-06', end: '2026-04-06' }],
])('infers a period of kind %s from its range', (kind, range) => {
  expect(inferPeriod(range)).toEqual({ kind, range });
});

describe('getReportFileName', () => {
  it('replaces reserved characters', () => {
    expect(getReportFileName('../Zoë: [50%] ^"EV"', 'June 2026')).toBe(
      'mileage-zoë-50-ev-june-2026.pdf',
    );
  });

  it('stays within 255 bytes', () => {
    const name = getReportFileName('🚗'.repeat(60), '10 Jun 2025 – 10 Jun 2026');

    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  });
});
