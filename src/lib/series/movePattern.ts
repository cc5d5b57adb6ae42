import { DAYS_PER_WEEK } from '../dates/calendarDate';
import { UnsupportedSeriesChangeError } from './errors';
import { formatRuleParts, parseWeekdayEntry, type RuleParts, WEEKDAY_CODES } from './ruleParts';
import { getEpochDay, type WallTime } from './wallTime';

const TIME_PART_NAMES = ['BYHOUR', 'BYMINUTE', 'BYSECOND'];
const MONTH_PART_NAMES = ['BYDAY', 'BYMONTHDAY', 'BYMONTH', 'BYSETPOS'];
const WEEKS_IN_EVERY_MONTH = 4;

function shiftWeekdays(codes: string, dayCount: number): string {
  return codes
    .split(',')
    .map((code) =>
      WEEKDAY_CODES.at((parseWeekdayEntry(code).weekdayIndex + dayCount) % DAYS_PER_WEEK),
    )
    .join(',');
}

function moveWeekPattern(parts: RuleParts, dayCount: number): RuleParts {
  const { FREQ, INTERVAL, BYDAY = '', WKST } = parts;
  // WKST decides which weekdays share a week, which matters only if weeks are skipped.
  const dependsOnWeekStart = FREQ === 'WEEKLY' && Number(INTERVAL) > 1 && BYDAY.includes(',');
  return {
    ...parts,
    BYDAY: shiftWeekdays(BYDAY, dayCount),
    WKST: dependsOnWeekStart ? shiftWeekdays(WKST ?? 'MO', dayCount) : WKST,
  };
}

/** Whether `parts` selects one day of a month, such as the 15th or the second Tuesday. */
function selectsOneDayOfMonth({ FREQ, BYDAY, BYMONTHDAY, BYMONTH, BYSETPOS }: RuleParts): boolean {
  if (FREQ !== (BYMONTH ? 'YEARLY' : 'MONTHLY')) return false;
  if ([BYDAY, BYMONTHDAY, BYMONTH, BYSETPOS].some((value) => value?.includes(','))) return false;
  if (!BYDAY) return !BYSETPOS;
  const hasOrdinal = parseWeekdayEntry(BYDAY).ordinal !== 0;
  return !BYMONTHDAY && hasOrdinal !== Boolean(BYSETPOS);
}

/** Returns `parts` with the day of `date` selected. A position counted from the end stays so. */
function moveMonthPattern(parts: RuleParts, date: Date): RuleParts {
  const day = date.getUTCDate();
  const month = date.getUTCMonth() + 1;
  const dayFromEnd = day - new Date(Date.UTC(date.getUTCFullYear(), month, 0)).getUTCDate() - 1;
  const movedParts = { ...parts };
  if (parts.BYMONTH) movedParts.BYMONTH = String(month);
  if (parts.BYMONTHDAY) {
    const isFromEnd = Number(parts.BYMONTHDAY) < 0 && dayFromEnd >= -DAYS_PER_WEEK;
    movedParts.BYMONTHDAY = String(isFromEnd ? dayFromEnd : day);
  }
  if (parts.BYDAY) {
    const weekOfMonth = Math.ceil(day / DAYS_PER_WEEK);
    const isFromEnd =
      (parts.BYSETPOS ?? parts.BYDAY).startsWith('-') && dayFromEnd >= -DAYS_PER_WEEK;
    const ordinal = isFromEnd || weekOfMonth > WEEKS_IN_EVERY_MONTH ? -1 : weekOfMonth;
    const weekday = WEEKDAY_CODES[date.getUTCDay()];
    movedParts.BYDAY = parts.BYSETPOS ? weekday : `${ordinal}${weekday}`;
    if (parts.BYSETPOS) movedParts.BYSETPOS = String(ordinal);
  }
  return movedParts;
}

/**
 * Adjusts the BY parts of a rule whose first start moves from `oldStart` to `newStart`.
 * Throws if the pattern has no equivalent there, as "the last working day of the month" has not.
 */
export function movePattern(parts: RuleParts, oldStart: WallTime, newStart: WallTime): RuleParts {
  const partNames = Object.keys(parts).filter((name) => name.startsWith('BY'));
  if (partNames.length === 0 || newStart === oldStart) return parts;

  const dayCount = getEpochDay(newStart) - getEpochDay(oldStart);
  if (dayCount === 0 && !partNames.some((name) => TIME_PART_NAMES.includes(name))) return parts;

  const isWeekPattern = parts.FREQ === 'DAILY' || parts.FREQ === 'WEEKLY';
  if (isWeekPattern && partNames.every((name) => name === 'BYDAY')) {
    return moveWeekPattern(parts, dayCount);
  }
  if (selectsOneDayOfMonth(parts) && partNames.every((name) => MONTH_PART_NAMES.includes(name))) {
    return moveMonthPattern(parts, new Date(newStart));
  }
  throw new UnsupportedSeriesChangeError(
    `Cannot move the start of rule "${formatRuleParts(parts)}"`,
  );
}
