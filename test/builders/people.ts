import { parseBirthDate } from '../../src/lib/contacts/birthDate';
import { listPeople } from '../../src/lib/contacts/people';
import type { Contact } from '../../src/lib/contacts/types';

/** `birthDate` is `YYYY-MM-DD` or `--MM-DD`. The id defaults to the name. */
export function buildContact(
  displayName: string,
  birthDate = '',
  overrides: Partial<Contact> = {},
): Contact {
  return {
    id: displayName,
    displayName,
    phoneNumbers: [],
    birthday: parseBirthDate(birthDate),
    ...overrides,
  };
}

/** Merges `contacts` as in 2026. */
export function buildPeople(...contacts: Contact[]) {
  return listPeople(contacts, 2026);
}
