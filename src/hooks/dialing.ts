import { useCallback } from 'react';
import { buildCallUrl } from '../lib/calls/phoneUrls';
import { findPerson } from '../lib/contacts/references';
import type { ContactReference } from '../lib/contacts/types';
import { usePeople, usePerson } from './contacts';
import { useLinks } from './links';

type CallRequest = {
  contact: ContactReference;
  /** Defaults to a number of `contact` in the phone's contacts. */
  number?: string;
  /** The to-do that the call is made for. */
  todoId?: string;
};

/** Whether `useStartCall` can dial `contact` without being given a number. It never prompts. */
export function useHasPhoneNumber(contact: ContactReference | null): boolean {
  return Boolean(usePerson(contact)?.phoneNumbers.length);
}

export function useStartCall(): (request: CallRequest) => void {
  const people = usePeople();
  const { openUrl } = useLinks();
  return useCallback(
    ({ contact, number = findPerson(people, contact)?.phoneNumbers[0]?.number }) => {
      if (number) openUrl(buildCallUrl(number));
    },
    [people, openUrl],
  );
}
