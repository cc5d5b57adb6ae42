import { groupBy } from '../collections';
import type { Person } from '../contacts/types';
import {
  addCalendarDays,
  type CalendarDate,
  type Instant,
  MINUTES_PER_HOUR,
  toCalendarDate,
  toInstant,
} from '../dates/calendarDate';
import { joinDetails } from '../text';
import { describeBirthday, describeCountdown } from './descriptions';
import { type BirthdayOccurrence, listNextBirthdays } from './occurrences';

export const REMINDER_MINUTE_OF_DAY = 9 * MINUTES_PER_HOUR;

/** iOS keeps 64 pending notifications, and to-do alerts need some of them. */
const MAX_REMINDER_COUNT = 60;
const MAX_NAME_COUNT = 4;

/** The reminder of all birthdays on `date`. */
type BirthdayReminder = { date: CalendarDate; at: Instant; title: string; body: string };

function createReminder(
  date: CalendarDate,
  birthdays: BirthdayOccurrence[],
  leadDays: number,
): BirthdayReminder {
  const subject = birthdays.length === 1 ? 'Birthday' : `${birthdays.length} birthdays`;
  const omittedCount = birthdays.length - MAX_NAME_COUNT;
  return {
    date,
    at: toInstant(addCalendarDays(date, -leadDays), REMINDER_MINUTE_OF_DAY),
    title: `${subject} ${describeCountdown(leadDays)}`,
    body: joinDetails([
      ...birthdays.slice(0, MAX_NAME_COUNT).map(describeBirthday),
      omittedCount > 0 && `${omittedCount} more`,
    ]),
  };
}

/** Returns the nearest reminders after `now`, earliest first. */
export function listBirthdayReminders(
  people: readonly Person[],
  leadDays: number,
  now: Instant,
): BirthdayReminder[] {
  const today = toCalendarDate(now);
  const hasReminderTimePassed = now >= toInstant(today, REMINDER_MINUTE_OF_DAY);
  const startDate = addCalendarDays(today, hasReminderTimePassed ? leadDays + 1 : leadDays);
  const birthdaysByDate = groupBy(listNextBirthdays(people, startDate), ({ date }) => date);
  return [...birthdaysByDate]
    .slice(0, MAX_REMINDER_COUNT)
    .map(([date, birthdays]) => createReminder(date, birthdays, leadDays));
}
