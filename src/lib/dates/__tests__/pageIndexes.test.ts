import fc from 'fast-check';
import { assertProperty } from '../../../../test/property';
import { setTimeZone, TIME_ZONES } from '../../../../test/timeZone';
import {
  getDayAtIndex,
  getDayIndex,
  getMonthAtIndex,
  getMonthIndex,
  getWeekAtIndex,
  getWeekIndex,
} from '../pageIndexes';
import { WEEK_STARTS } from '../ranges';

const indexArbitrary = fc.integer({ min: -3000, max: 30_000 });
const weekStartArbitrary = fc.constantFrom(...WEEK_STARTS);

it('continues from December to January', () => {
  expect(getMonthAtIndex(getMonthIndex('2026-12-31') + 1)).toBe('2027-01-01');
});

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('maps a day back to its index', () => {
    assertProperty(
      fc.property(indexArbitrary, (index) => getDayIndex(getDayAtIndex(index)) === index),
    );
  });

  it('maps a week back to its index', () => {
    assertProperty(
      fc.property(
        indexArbitrary,
        weekStartArbitrary,
        (index, weekStart) => getWeekIndex(getWeekAtIndex(index, weekStart)) === index,
      ),
    );
  });

  it('leaves no gap between consecutive weeks', () => {
    assertProperty(
      fc.property(
        indexArbitrary,
        weekStartArbitrary,
        (index, weekStart) =>
          getWeekAtIndex(index, weekStart).end === getWeekAtIndex(index + 1, weekStart).start,
      ),
    );
  });
});
