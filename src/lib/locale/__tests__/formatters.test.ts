import { FAKE_REGION } from '../../../../dev/fakeSystem';
import { createFormatters } from '../formatters';

const british = createFormatters(FAKE_REGION);
const american = createFormatters({
  ...FAKE_REGION,
  languageTag: 'en-US',
  regionCode: 'US',
  uses24HourClock: false,
});
const german = createFormatters({
  ...FAKE_REGION,
  languageTag: 'de-DE',
  regionCode: 'DE',
  decimalSeparator: ',',
  groupingSeparator: '.',
});

it('puts the day first in Britain', () => {
  expect(british.formatDate('2027-01-04', 'full')).toBe('Monday, 4 January 2027');
});

it('puts the month first in the United States', () => {
  expect(american.formatDate('2027-01-04', 'full')).toBe('Monday, January 4, 2027');
});

it.each([
  [0, '12:00 AM'],
  [545, '9:05 AM'],
  [720, '12:00 PM'],
  [1440, '12:00 AM'],
])('formats minute %i on a 12-hour clock as %s', (minuteOfDay, expected) => {
  expect(american.formatMinuteOfDay(minuteOfDay)).toBe(expected);
});

it.each([
  ['2027-01-04', '2027-01-05', '4 Jan'],
  ['2027-01-04', '2027-01-11', '4–10 Jan'],
  ['2026-12-28', '2027-01-04', '28 Dec – 3 Jan'],
])('formats the range from %s to %s as %s', (start, end, expected) => {
  expect(british.formatDateRange({ start, end })).toBe(expected);
});

it.each([
  ['2027-01-07', 'Yesterday'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-12', 'Tue 12 Jan'],
  ['2026-12-30', '30 Dec 2026'],
])('formats %s relative to 8 January 2027 as %s', (date, expected) => {
  expect(british.formatRelativeDate(date, '2027-01-08')).toBe(expected);
});

it('uses the separators of the region in numbers', () => {
  expect(german.formatNumber(12345.6, 1)).toBe('12.345,6');
});

it('uses the fraction digits of the currency', () => {
  expect(american.formatMoney(1200, 'JPY')).toBe('¥1,200');
});
