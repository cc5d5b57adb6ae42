import { isExists } from 'date-fns/isExists';
import type { Instant } from '../dates/calendarDate';
import { createCellError } from './cells';
import type { TableRow } from './format';
import type { Notation, ResolveQuestion } from './questions';

type DateOrder = Notation['dateOrder'];
type DateParts = { year: number; month: number; day: number };
type TimeParts = [hour: number, minute: number, second: number];

const MIN_YEAR = 1900;
const MAX_YEAR = 2100;
const TWO_DIGIT_YEAR_PIVOT = 70;
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/** A record without a time stays on its day when the phone changes time zone. */
const DEFAULT_TIME: TimeParts = [12, 0, 0];

const YEAR_FIRST_DATE = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const YEAR_LAST_DATE = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)$/;
const DAY_AND_MONTH_NAME = /^(\d\d?)\.?[- ]([a-z]{3})[a-z]*\.?[- ](\d{4}|\d\d)$/i;
const MONTH_NAME_AND_DAY = /^([a-z]{3})[a-z]*\.? (\d\d?),? (\d{4})$/i;
/** Days since 30 December 1899: a date that a spreadsheet saved as a plain number. */
const SERIAL_DATE = /^([2-6]\d{4})(?:[.,](\d+))?$/;
const SECONDS_PER_DAY = 86_400;

const TIME_START = /,?[\sT](?=\d\d?:)/;
const TIME = /^([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)?\s?(?:([ap])\.?\s?m\.?)?$/i;

function splitDateTime(text: string): { dateText: string; timeText: string } {
  const [dateText = '', timeText = ''] = text.split(TIME_START);
  return { dateText: dateText.trim(), timeText };
}

function createDateParts(year = '', month = '', day = ''): DateParts {
  const century = Number(year) < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900;
  return {
    year: Number(year) + (year.length === 2 ? century : 0),
    month: Number(month) || MONTH_NAMES.indexOf(month.toLowerCase()) + 1,
    day: Number(day),
  };
}

/** Returns the order of day and month that `text` proves, if any. */
export function findDateOrder(text: string): DateOrder | undefined {
  const [, first, second] = YEAR_LAST_DATE.exec(splitDateTime(text).dateText) ?? [];
  if (Number(first) > MONTH_NAMES.length) return 'dayFirst';
  if (Number(second) > MONTH_NAMES.length) return 'monthFirst';
  // The regions that separate with dots all put the day first.
  return first && text.startsWith(`${first}.`) ? 'dayFirst' : undefined;
}

function parseDate(text: string, getDateOrder: () => DateOrder): DateParts | null {
  const yearFirst = YEAR_FIRST_DATE.exec(text);
  if (yearFirst) return createDateParts(yearFirst[1], yearFirst[2], yearFirst[3]);
  const dayAndName = DAY_AND_MONTH_NAME.exec(text);
  if (dayAndName) return createDateParts(dayAndName[3], dayAndName[2], dayAndName[1]);
  const nameAndDay = MONTH_NAME_AND_DAY.exec(text);
  if (nameAndDay) return createDateParts(nameAndDay[3], nameAndDay[1], nameAndDay[2]);

  const [, first, second, year] = YEAR_LAST_DATE.exec(text) ?? [];
  if (!year) return null;
  return Number(first) === Number(second) || getDateOrder() === 'monthFirst'
    ? createDateParts(year, first, second)
    : createDateParts(year, second, first);
}

function parseTime(text: string): TimeParts | null {
  if (text === '') return DEFAULT_TIME;
  const [, hourText, minuteText, secondText = '0', meridiem] = TIME.exec(text) ?? [];
  if (!hourText) return null;
  const meridiemOffset = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hour = meridiem ? (Number(hourText) % 12) + meridiemOffset : Number(hourText);
  return [hour, Number(minuteText), Number(secondText)];
}

function parseSerialDate(text: string): Instant | null {
  const [, dayCount, fraction] = SERIAL_DATE.exec(text) ?? [];
  if (!dayCount) return null;
  const secondOfDay = Math.round(Number(`0.${fraction ?? 0}`) * SECONDS_PER_DAY);
  const time: TimeParts = secondOfDay > 0 ? [0, 0, secondOfDay] : DEFAULT_TIME;
  return new Date(1899, 11, 30 + Number(dayCount), ...time).getTime();
}

function isValidDate({ year, month, day }: DateParts): boolean {
  return year >= MIN_YEAR && year <= MAX_YEAR && isExists(year, month - 1, day);
}

/** Reads the `date` column, and the `time` column if there is one, as local time. */
export function readDate(row: TableRow, resolveQuestion: ResolveQuestion): Instant {
  const serialDate = parseSerialDate(row.getText('date'));
  if (serialDate !== null) return serialDate;
  const { dateText, timeText } = splitDateTime(row.getText('date'));
  const date = parseDate(dateText, () =>
    resolveQuestion({ topic: 'dateOrder', line: row.line, value: dateText }),
  );
  if (!date || !isValidDate(date)) throw createCellError(row, 'date', 'notADate');
  const time = parseTime(row.getText('time') || timeText);
  if (!time) throw createCellError(row, row.getText('time') ? 'time' : 'date', 'notADate');
  return new Date(date.year, date.month - 1, date.day, ...time).getTime();
}
