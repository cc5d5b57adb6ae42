import { formatPhoneNumber } from '../calls/phoneNumbers';
import type { LoggedNumber } from '../calls/types';
import {
  createPersonMatcher,
  filterByName,
  findPerson,
  hasContactId,
  toContactReference,
} from './references';
import type { ContactReference, Person } from './types';

/** The current reference to one person, followed by those under former names. */
export type ContactAliases = [ContactReference, ...ContactReference[]];

/**
 * Returns the aliases of the person that `reference` identifies. A logged name is a former name if
 * no contact has it now, and both its contact id and its number belong to the person.
 */
export function listAliases(
  reference: ContactReference,
  people: readonly Person[],
  loggedNumbers: readonly LoggedNumber[],
  regionCode: string | null,
): ContactAliases {
  function listFormerReferences(person: Person): ContactReference[] {
    const numbers = person.phoneNumbers.map(({ number }) => formatPhoneNumber(number, regionCode));
    return loggedNumbers
      .filter(({ contactId }) => hasContactId(person, contactId))
      .filter(({ number }) => numbers.includes(formatPhoneNumber(number, regionCode)))
      .filter(({ name }) => filterByName(people, name).length === 0)
      .map(({ contactId, name }) => ({ contactId, name }));
  }

  function wasRenamed(person: Person): boolean {
    return (
      hasContactId(person, reference.contactId) &&
      listFormerReferences(person).some(createPersonMatcher(people, reference))
    );
  }

  const person = findPerson(people, reference) ?? people.find(wasRenamed);
  return person ? [toContactReference(person), ...listFormerReferences(person)] : [reference];
}

/** Returns a predicate for the references that denote the person of `aliases`. */
export function createAliasMatcher(
  people: readonly Person[],
  aliases: ContactAliases,
): (reference: ContactReference) => boolean {
  const matchers = aliases.map((alias) => createPersonMatcher(people, alias));
  return (reference) => matchers.some((matchesPerson) => matchesPerson(reference));
}
