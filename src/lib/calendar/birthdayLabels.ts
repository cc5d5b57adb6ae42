import { describeBirthday } from '../birthdays/descriptions';
import type { BirthdayOccurrence } from '../birthdays/occurrences';
import type { DateFormatters } from '../locale/dateFormatters';
import { joinDetails } from '../text';

/** A title, an initial or a surname before a comma. */
const NAME_PREFIX = /^(mr|mrs|ms|miss|dr|prof|sir|aunt|auntie|uncle)$|[.,]$/i;

/** Returns the first word of `displayName`, or all of it if that word is not a given name. */
function getShortName(displayName: string): string {
  const [firstWord = ''] = displayName.trim().split(/\s+/);
  return NAME_PREFIX.test(firstWord) ? displayName : firstWord;
}

export function getBirthdayKey({ person, date }: BirthdayOccurrence): string {
  return `birthday:${person.id}@${date}`;
}

/** "Maya turns 34", or "Maya’s birthday" without an age. */
export function getBirthdayTitle(birthday: BirthdayOccurrence): string {
  const displayName = getShortName(birthday.person.displayName);
  return describeBirthday({ ...birthday, person: { ...birthday.person, displayName } });
}

/** "Maya · 34", or "Maya" without an age. */
export function getShortBirthdayTitle({ person, age }: BirthdayOccurrence): string {
  return joinDetails([getShortName(person.displayName), age ? String(age) : null]);
}

/** "Maya Lindqvist turns 34, Fri 8 Jan", for a screen reader. */
export function getBirthdayLabel(
  birthday: BirthdayOccurrence,
  { formatDate }: DateFormatters,
): string {
  return `${describeBirthday(birthday)}, ${formatDate(birthday.date, 'weekdayDayMonth')}`;
}
