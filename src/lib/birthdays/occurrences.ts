import { isLeapYear } from 'date-fns/isLeapYear';
import { createRange } from '../collections';
import type { BirthDate, Person } from '../contacts/types';
import {
  type CalendarDate,
  containsDate,
  type DateRange,
  getDateParts,
  padWithZeros,
} from '../dates/calendarDate';

type PersonWithBirthday = Person & { birthday: BirthDate };

/** One person's birthday in one year. */
export type BirthdayOccurrence = {
  person: PersonWithBirthday;
  date: CalendarDate;
  /** The age reached on `date`, or null if the birth year is unknown. */
  age: number | null;
};

export function hasBirthday(person: Person): person is PersonWithBirthday {
  return person.birthday !== null;
}

export function isLeapDay({ month, day }: Omit<BirthDate, 'year'>): boolean {
  return month === 2 && day === 29;
}

/** Returns the age reached on the birthday in `year`, or null if the birth year is unknown. */
export function getAgeInYear(birthday: BirthDate, year: number): number | null {
  return birthday.year === null ? null : year - birthday.year;
}

/** A 29 February birthday is on 28 February unless `year` is a leap year. */
export function getBirthdayInYear(birthday: BirthDate, year: number): CalendarDate {
  const day = isLeapDay(birthday) && !isLeapYear(new Date(year, 0)) ? 28 : birthday.day;
  return `${padWithZeros(year, 4)}-${padWithZeros(birthday.month)}-${padWithZeros(day)}` as CalendarDate;
}

function getOccurrence(person: PersonWithBirthday, year: number): BirthdayOccurrence {
  const { birthday } = person;
  return { person, date: getBirthdayInYear(birthday, year), age: getAgeInYear(birthday, year) };
}

function compareOccurrences(first: BirthdayOccurrence, second: BirthdayOccurrence): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  if (first.person.normalizedName === second.person.normalizedName) return 0;
  return first.person.normalizedName < second.person.normalizedName ? -1 : 1;
}

/** Returns the first birthday of `person` on or after `startDate`. */
export function getNextBirthday(
  person: PersonWithBirthday,
  startDate: CalendarDate,
): BirthdayOccurrence {
  const { year } = getDateParts(startDate);
  const occurrence = getOccurrence(person, year);
  return occurrence.date >= startDate ? occurrence : getOccurrence(person, year + 1);
}

/** Returns each person's first birthday on or after `startDate`, by date and then by name. */
export function listNextBirthdays(
  people: readonly Person[],
  startDate: CalendarDate,
): BirthdayOccurrence[] {
  return people
    .filter(hasBirthday)
    .map((person) => getNextBirthday(person, startDate))
    .sort(compareOccurrences);
}

/** Returns the birthdays in `range`, by date and then by name. Years before a birth have none. */
export function listBirthdaysInRange(
  people: readonly Person[],
  range: DateRange,
): BirthdayOccurrence[] {
  const peopleWithBirthday = people.filter(hasBirthday);
  return createRange(getDateParts(range.start).year, getDateParts(range.end).year + 1)
    .flatMap((year) => peopleWithBirthday.map((person) => getOccurrence(person, year)))
    .filter(({ date, age }) => containsDate(range, date) && (age === null || age >= 0))
    .sort(compareOccurrences);
}
