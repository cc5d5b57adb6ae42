import type { Contact, PhoneNumber } from '../src/lib/contacts/types';
import type { PermissionStatus } from '../src/lib/permissions';
import type { ContactsService } from '../src/services/contacts';
import { createFakePermission, type FakePermission } from './fakePermission';
import type { FakeContext } from './scenario';

/** The stand-in picker is a dialog, which draws all of its rows at once. */
const MAX_PICKER_ROW_COUNT = 60;

export type ScenarioContact = {
  id: string;
  displayName: string;
  /** Labelled "mobile". */
  phoneNumber?: string;
  otherPhoneNumbers?: PhoneNumber[];
  birthday?: { month: number; day: number; year?: number };
};

export type ContactsScenario = {
  contacts?: ScenarioContact[];
  /** Limits access to these contacts, as iOS 18 can. */
  sharedContactIds?: string[];
  /** Makes the contact list and the picker reject. */
  isContactsReadFailing?: boolean;
};

function toContact(contact: ScenarioContact): Contact {
  const { id, displayName, phoneNumber, otherPhoneNumbers = [], birthday } = contact;
  const mobileNumbers = phoneNumber ? [{ label: 'mobile', number: phoneNumber }] : [];
  return {
    id,
    displayName,
    phoneNumbers: [...mobileNumbers, ...otherPhoneNumbers],
    birthday: birthday ? { ...birthday, year: birthday.year ?? null } : null,
  };
}

export function createFakeContacts({
  scenario,
  dialogs,
}: FakeContext): ContactsService & FakePermission {
  const permission = createFakePermission('contacts', scenario);

  function applyAccessLimit(status: PermissionStatus): PermissionStatus {
    return status === 'granted' && scenario.sharedContactIds ? 'limited' : status;
  }

  function isShared({ id }: Contact): boolean {
    return scenario.sharedContactIds?.includes(id) ?? true;
  }

  function readContacts(): Contact[] {
    permission.assertGranted();
    if (scenario.isContactsReadFailing) throw new Error('isContactsReadFailing is true');
    return (scenario.contacts ?? []).map(toContact);
  }

  function showPicker(title: string, contacts: Contact[]): Promise<Contact | null> {
    const actions = contacts
      .slice(0, MAX_PICKER_ROW_COUNT)
      .map((contact) => ({ label: contact.displayName, value: contact }));
    return dialogs.showDialog({ title, actions, cancelLabel: 'Cancel' });
  }

  return {
    ...permission,
    getPermission: async () => applyAccessLimit(await permission.getPermission()),
    requestPermission: async () => applyAccessLimit(await permission.requestPermission()),
    listContacts: async () => readContacts().filter(isShared),
    pickContact: async () => showPicker('Contacts', readContacts()),
    openContactForm: async (contactId) => {
      const contact = readContacts().find(({ id }) => id === contactId);
      await dialogs.showDialog({
        title: 'A phone opens its contact form here',
        message: contact?.displayName ?? 'New contact',
        actions: [],
        cancelLabel: 'Back to Sennight',
      });
    },
    extendAccess: async () => {
      const unsharedContacts = readContacts().filter((contact) => !isShared(contact));
      const contact = await showPicker('Share with Sennight', unsharedContacts);
      if (contact) scenario.sharedContactIds?.push(contact.id);
    },
  };
}
