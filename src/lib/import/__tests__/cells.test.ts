import { buildRefuelsCsv } from '../../../../test/builders/importFiles';
import { readText } from '../../../../test/importText';
import { setTimeZone, TIME_ZONES } from '../../../../test/timeZone';
import { toCalendarDate } from '../../dates/calendarDate';
import type { Answers } from '../questions';
import { calculateTotals } from '../totals';

async function readDays(dates: string[], answers?: Answers) {
  const { refuels } = await readText(buildRefuelsCsv(dates.map((date) => ({ date }))), answers);
  return refuels.map((refuel) => toCalendarDate(refuel.date));
}

describe('dates', () => {
  it.each([
    ['2025-3-14 8:05', '2025-03-14T08:05'],
    ['2025/03/14T08:05:09', '2025-03-14T08:05:09'],
    ['04.03.2025', '2025-03-04T12:00'],
    ['3/14/25 12:05 AM', '2025-03-14T00:05'],
    ['3/14/25 5:45 p.m.', '2025-03-14T17:45'],
    ['14/03/98', '1998-03-14T12:00'],
    ['03/03/2025', '2025-03-03T12:00'],
    ['14-Mar-25', '2025-03-14T12:00'],
    ['"March 4, 2025, 5:45 pm"', '2025-03-04T17:45'],
    ['45730.75', '2025-03-14T18:00'],
  ])('reads %s', async (date, expectedDateTime) => {
    const { refuels } = await readText(buildRefuelsCsv([{ date }]));

    expect(new Date(refuels[0].date)).toEqual(new Date(expectedDateTime));
  });

  it.each(TIME_ZONES)('keeps the day in %s', async (timeZone) => {
    setTimeZone(timeZone);

    expect(await readDays(['2025-09-07', '2025-09-08 23:59'])).toEqual([
      '2025-09-07',
      '2025-09-08',
    ]);
  });

  it.each(['2025-02-30', '2025-03-04 25:00', '0025-03-04', 'yesterday'])(
    'skips %s',
    async (date) => {
      const { skips } = await readText(buildRefuelsCsv([{}, { date }]));

      expect(skips).toEqual([{ code: 'notADate', line: 3, column: 'Date', value: date }]);
    },
  );

  it('takes the order of day and month from another row', async () => {
    expect(await readDays(['3/4/25', '3/14/25'])).toEqual(['2025-03-04', '2025-03-14']);
  });

  it.each([
    ['no row settles it', ['3/4/25', '5/4/25']],
    ['the rows contradict each other', ['3/4/25', '3/14/25', '15/3/25']],
  ])('asks for the order if %s', async (_, dates) => {
    await expect(readDays(dates)).rejects.toMatchObject({
      reason: { code: 'openQuestion', question: { topic: 'dateOrder', line: 2, value: '3/4/25' } },
    });
  });

  it('applies the answered order', async () => {
    expect(await readDays(['3/4/25'], { dateOrder: 'dayFirst' })).toEqual(['2025-04-03']);
  });

  it('orders refuels of one day without a time by odometer', async () => {
    const log = await readText(
      buildRefuelsCsv([
        { date: '2025-03-04', odometer: 20_600, volume: 42 },
        { date: '2025-03-04', odometer: 20_000, volume: 30 },
      ]),
    );

    expect(calculateTotals(log).litresPer100Km).toBeCloseTo(7);
  });
});

describe('numbers', () => {
  it.each([
    '1234.5',
    '"1234,5"',
    '"1,234.50"',
    '"1.234,50"',
    '"1\u00a0234,5 €"',
    '1.2345E+03',
    'CA$1234.50',
    'Rs. 1234.50',
  ])('reads the price %s', async (price) => {
    const { refuels } = await readText(buildRefuelsCsv([{ price }]));

    expect(refuels[0].totalPrice).toBe(1234.5);
  });

  it.each([
    ['abc', 'notANumber'],
    ['NaN', 'notANumber'],
    ['', 'empty'],
    ['-4', 'negative'],
    ['0.0', 'zero'],
    ['1e999', 'tooLarge'],
  ])('skips the volume "%s" as %s', async (volume, code) => {
    const { skips } = await readText(buildRefuelsCsv([{}, { volume }]));

    expect(skips).toEqual([{ code, line: 3, column: 'Volume (L)', value: volume }]);
  });

  it('reads three digits after a comma as a fraction of a volume', async () => {
    const { refuels } = await readText(buildRefuelsCsv([{ volume: '"17,743"' }]));

    expect(refuels[0].litres).toBe(17.743);
  });

  const AMBIGUOUS_FILE = buildRefuelsCsv([{ odometer: '20.500' }]).replaceAll(',', ';');

  it('takes the decimal separator from another cell', async () => {
    const { refuels } = await readText(AMBIGUOUS_FILE.replace(';80;', ';80,5;'));

    expect(refuels[0].odometer).toBe(20_500);
  });

  it('asks for the decimal separator if no cell settles it', async () => {
    await expect(readText(AMBIGUOUS_FILE)).rejects.toMatchObject({
      reason: { question: { topic: 'decimalSeparator', value: '20.500' } },
    });
  });
});

it('leaves the interval of a skipped refuel out of the consumption', async () => {
  const log = await readText(buildRefuelsCsv([{}, {}, { volume: 'abc' }, {}]));

  expect(calculateTotals(log).litresPer100Km).toBeCloseTo(8);
});
