import { normalizeName } from './names';
import type { Contact, ContactReference, Person } from './types';

export function toContactReference({ id, displayName }: Contact): ContactReference {
  return { contactId: id, name: displayName };
}

export function hasContactId({ contactIds }: Person, contactId: string | null): boolean {
  return contactId !== null && contactIds.includes(contactId);
}

export function filterByName(people: readonly Person[], name: string): Person[] {
  const normalizedName = normalizeName(name);
  return people.filter((person) => person.normalizedName === normalizedName);
}

/**
 * Returns the person that `reference` identifies, or null if there is none or it is ambiguous.
 * A restored phone reassigns contact ids, so an id only chooses among people of the same name.
 */
export function findPerson(people: readonly Person[], reference: ContactReference): Person | null {
  const nameMatches = filterByName(people, reference.name);
  const [match = null] =
    nameMatches.length === 1
      ? nameMatches
      : nameMatches.filter((person) => hasContactId(person, reference.contactId));
  return match;
}

/**
 * Returns a predicate for the references that denote the same person as `target`.
 * Outside `people`, equal names match unless both references have an id and the ids differ.
 */
export function createPersonMatcher(
  people: readonly Person[],
  target: ContactReference,
): (reference: ContactReference) => boolean {
  const normalizedName = normalizeName(target.name);
  const nameMatches = filterByName(people, target.name);
  const targetPerson = findPerson(nameMatches, target);
  return (reference) => {
    if (normalizeName(reference.name) !== normalizedName) return false;
    const person = findPerson(nameMatches, reference);
    if (person || targetPerson) return person === targetPerson;
    return !reference.contactId || !target.contactId || reference.contactId === target.contactId;
  };
}
