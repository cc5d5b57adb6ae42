import { groupBy } from '../collections';
import { normalizeName } from './names';
import type { BirthDate, Contact, Person } from './types';

/** Apple's sync stores a birthday without a year in this year. */
const PLACEHOLDER_BIRTH_YEAR = 1604;

function clearImplausibleYear(birthday: BirthDate, currentYear: number): BirthDate {
  const { year } = birthday;
  const isPlausible = year !== null && year > PLACEHOLDER_BIRTH_YEAR && year <= currentYear;
  return isPlausible ? birthday : { ...birthday, year: null };
}

function toPerson(contact: Contact, currentYear: number): Person {
  return {
    ...contact,
    birthday: contact.birthday && clearImplausibleYear(contact.birthday, currentYear),
    contactIds: [contact.id],
    normalizedName: normalizeName(contact.displayName),
  };
}

function getDuplicateKey({ id, normalizedName, birthday }: Person): string {
  return birthday ? `birthday:${birthday.month}-${birthday.day}:${normalizedName}` : `id:${id}`;
}

function hasCompatibleBirthYear(first: Person, second: Person): boolean {
  const firstYear = first.birthday?.year;
  const secondYear = second.birthday?.year;
  return !firstYear || !secondYear || firstYear === secondYear;
}

function mergePeople(first: Person, second: Person): Person {
  return {
    ...first,
    birthday: first.birthday?.year ? first.birthday : second.birthday,
    contactIds: [...first.contactIds, ...second.contactIds],
    phoneNumbers: [...first.phoneNumbers, ...second.phoneNumbers],
  };
}

function mergeDuplicates(candidates: Person[]): Person[] {
  const people: Person[] = [];
  for (const candidate of candidates) {
    const index = people.findIndex((person) => hasCompatibleBirthYear(person, candidate));
    const match = people[index];
    if (match) people[index] = mergePeople(match, candidate);
    else people.push(candidate);
  }
  return people;
}

/** Merges the `contacts` that share a name, birth month and day, unless their birth years differ. */
export function listPeople(contacts: readonly Contact[], currentYear: number): Person[] {
  const candidates = contacts.map((contact) => toPerson(contact, currentYear));
  return [...groupBy(candidates, getDuplicateKey).values()].flatMap(mergeDuplicates);
}

/** Returns the `people` whose name has every word of `searchText`, ignoring case and accents. */
export function searchPeople(people: readonly Person[], searchText: string): Person[] {
  const words = normalizeName(searchText).split(' ');
  return people.filter(({ normalizedName }) =>
    words.every((word) => normalizedName.includes(word)),
  );
}
