import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { formatPhoneNumber, removeDuplicateNumbers } from '../lib/calls/phoneNumbers';
import type { LoggedNumber } from '../lib/calls/types';
import { createPersonMatcher, findPerson } from '../lib/contacts/references';
import type { ContactReference, Person, PhoneNumber } from '../lib/contacts/types';
import { joinDetails } from '../lib/text';
import { useServices } from '../services/services';
import type { Dialogs } from '../services/system';
import { useLoggedNumbersQueryFactory } from './calls';
import { usePeople } from './contacts';
import { useRegion } from './locale';

type NumberOption = { label: string; value: string };

const MORE_NUMBERS_OPTION: NumberOption = { label: 'Another number…', value: 'more' };

/** Returns the numbers of `contact` in the phone's contacts, or else those in the call log. */
function selectPhoneNumbers(
  contact: ContactReference,
  people: Person[],
  loggedNumbers: LoggedNumber[],
  regionCode: string | null,
): PhoneNumber[] {
  const savedNumbers = findPerson(people, contact)?.phoneNumbers ?? [];
  const fallbackNumbers = loggedNumbers
    .filter(createPersonMatcher(people, contact))
    .map(({ number }) => ({ label: null, number }));
  return removeDuplicateNumbers(
    savedNumbers.length > 0 ? savedNumbers : fallbackNumbers,
    regionCode,
  );
}

/** A native dialog has two actions, so with more `options` its second action shows the rest. */
async function chooseOption(
  dialogs: Dialogs,
  title: string,
  options: NumberOption[],
): Promise<string | null> {
  const actions = options.length > 2 ? [...options.slice(0, 1), MORE_NUMBERS_OPTION] : options;
  const value = await dialogs.showDialog({ title, actions, cancelLabel: 'Cancel' });
  return value === MORE_NUMBERS_OPTION.value
    ? chooseOption(dialogs, title, options.slice(1))
    : value;
}

/** Returns the known numbers of `contact`. It never prompts for contacts access. */
export function usePhoneNumbers(contact: ContactReference | null): PhoneNumber[] {
  const { regionCode } = useRegion();
  const { contactId = null, name = '' } = contact ?? {};
  const people = usePeople(contact !== null);
  const createQuery = useLoggedNumbersQueryFactory();
  const { data: loggedNumbers } = useQuery({ ...createQuery(name), enabled: contact !== null });
  return useMemo(
    () => selectPhoneNumbers({ contactId, name }, people, loggedNumbers ?? [], regionCode),
    [contactId, name, people, loggedNumbers, regionCode],
  );
}

/**
 * Returns a function that resolves to a number of a contact, and asks if there are several.
 * It resolves to null if there is none or the user cancels.
 */
export function useChoosePhoneNumber(): (contact: ContactReference) => Promise<string | null> {
  const { dialogs } = useServices();
  const { regionCode } = useRegion();
  const queryClient = useQueryClient();
  const people = usePeople();
  const createQuery = useLoggedNumbersQueryFactory();
  return useCallback(
    async (contact) => {
      const query = createQuery(contact.name);
      await queryClient.prefetchQuery(query);
      const loggedNumbers = queryClient.getQueryData<LoggedNumber[]>(query.queryKey) ?? [];
      const options = selectPhoneNumbers(contact, people, loggedNumbers, regionCode).map(
        ({ label, number }) => ({
          label: joinDetails([label, formatPhoneNumber(number, regionCode)]),
          value: number,
        }),
      );
      if (options.length > 1) return chooseOption(dialogs, contact.name, options);
      return options[0]?.value ?? null;
    },
    [dialogs, regionCode, queryClient, people, createQuery],
  );
}
