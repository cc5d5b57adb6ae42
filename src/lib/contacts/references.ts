import { normalizeName } from './names';
import type { Contact, ContactReference, Person } from './types';

export function toContactReference({ id, displayName }: Contact): ContactReference {
  return { contactId: id, name: displayName };
}

/**
 * Returns the person that `reference` identifies, or null if there is none or it is ambiguous.
 * A restored phone reassigns contact ids, so an id only chooses among people of the same name.
 */
export function findPerson(people: readonly Person[], reference: ContactReference): Person | null {
  const normalizedName = normalizeName(reference.name);
  const nameMatches = people.filter((person) => person.normalizedName === normalizedName);
  const [match = null] =
    nameMatches.length === 1
      ? nameMatches
      : nameMatches.filter(({ contactIds }) => contactIds.some((id) => id === reference.contactId));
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
  const nameMatches = people.filter((person) => person.normalizedName === normalizedName);
  const targetPerson = findPerson(nameMatches, target);
  return (reference) => {
    if (normalizeName(reference.name) !== normalizedName) return false;
    const person = findPerson(nameMatches, reference);
    if (person || targetPerson) return person === targetPerson;
    return !reference.contactId || !target.contactId || reference.contactId === target.contactId;
  };
}
