import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { listPeople } from '../lib/contacts/people';
import { findPerson } from '../lib/contacts/references';
import type { Contact, ContactReference, Person } from '../lib/contacts/types';
import { allowsAccess } from '../lib/permissions';
import { useServices } from '../services/services';
import { useShowError } from './dialogs';
import { type Permission, usePermission } from './permissions';
import { DEVICE_QUERY_KEY } from './queryClient';

const PEOPLE_KEY = [DEVICE_QUERY_KEY, 'people'];
const NO_PEOPLE: Person[] = [];

export function useContactsPermission(): Permission {
  return usePermission('contacts', useServices().contacts);
}

/** The query stays pending until contacts permission is granted. It never prompts. */
export function usePeopleQuery(isEnabled = true): UseQueryResult<Person[]> {
  const { clock, contacts } = useServices();
  const { isGranted } = useContactsPermission();
  return useQuery({
    queryKey: PEOPLE_KEY,
    queryFn: async () =>
      listPeople(await contacts.listContacts(), new Date(clock.getNow()).getFullYear()),
    enabled: isEnabled && isGranted,
  });
}

/** Returns the people in the phone's contacts; empty while loading, disabled or without access. */
export function usePeople(isEnabled = true): Person[] {
  const { isGranted } = useContactsPermission();
  const { data: people = NO_PEOPLE } = usePeopleQuery(isEnabled);
  return isEnabled && isGranted ? people : NO_PEOPLE;
}

export function usePerson(reference: ContactReference | null): Person | null {
  const people = usePeople(reference !== null);
  const { contactId = null, name } = reference ?? {};
  return useMemo(
    () => (name === undefined ? null : findPerson(people, { contactId, name })),
    [people, contactId, name],
  );
}

function useShowContactsError(): () => void {
  const showError = useShowError();
  return () => showError('Couldn’t open your contacts', 'Please try again.');
}

/**
 * Returns a function that asks for contacts access if needed and opens the system's picker.
 * It resolves to null if access is denied, or the picker is cancelled or fails.
 */
export function usePickContact(): () => Promise<Contact | null> {
  const { contacts } = useServices();
  const { isGranted, requestPermission } = useContactsPermission();
  const showContactsError = useShowContactsError();
  return async () => {
    try {
      const hasAccess = isGranted || allowsAccess(await requestPermission());
      return hasAccess ? await contacts.pickContact() : null;
    } catch {
      showContactsError();
      return null;
    }
  };
}

type ContactEditing = {
  /** Opens the system's form for `contactId`, or for a new contact if null. */
  openContactForm: (contactId: string | null) => void;
  extendAccess: () => void;
};

export function useContactEditing(): ContactEditing {
  const { contacts } = useServices();
  const queryClient = useQueryClient();
  const showContactsError = useShowContactsError();

  // iOS presents these screens inside the app, so no foreground event reloads the contacts.
  function reloadPeople(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: PEOPLE_KEY });
  }

  return {
    openContactForm: (contactId) =>
      void contacts.openContactForm(contactId).then(reloadPeople, showContactsError),
    extendAccess: () => void contacts.extendAccess().then(reloadPeople, showContactsError),
  };
}
