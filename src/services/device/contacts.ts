import * as Contacts from 'expo-contacts/legacy';
import { Platform } from 'react-native';
import { createBirthDate, parseBirthDate } from '../../lib/contacts/birthDate';
import type { BirthDate, Contact, PhoneNumber } from '../../lib/contacts/types';
import { trimToNull } from '../../lib/text';
import type { ContactsService } from '../contacts';
import { toPermissionStatus } from './permissions';

/** The `name` that the Android module builds for a contact that has none. */
const ANDROID_MISSING_NAME = 'null null';
const ANDROID_MISSING_LABEL = 'unknown';

/** The iOS picker resolves before it has closed, and iOS presents nothing above a closing screen. */
const IOS_PICKER_DISMISSAL_MS = 600;

/** Android adds `rawDates`, which the module's types omit. */
type DeviceContact = Contacts.ExistingContact & {
  rawDates?: { type: string | null; value: string | null }[];
};

function toBirthDate({ rawDates, birthday }: DeviceContact): BirthDate | null {
  // Android's own `birthday` turns `--02-29` into 1 March and drops dates without hyphens.
  if (rawDates) {
    const birthDates = rawDates
      .filter(({ type }) => type?.toLowerCase() === 'birthday')
      .flatMap(({ value }) => parseBirthDate(value ?? '') ?? []);
    // Each linked account can have a date. A real year is higher than a placeholder or none.
    return birthDates.sort((first, second) => (second.year ?? 0) - (first.year ?? 0))[0] ?? null;
  }
  return birthday ? createBirthDate(birthday.month + 1, birthday.day, birthday.year ?? null) : null;
}

/** Android's built-in labels are in camel case, such as `workMobile`. */
function toPhoneLabel(label: string | undefined): string | null {
  if (!label || label === ANDROID_MISSING_LABEL) return null;
  return label.replace(
    /^([a-z]{2,})([A-Z][a-z]+)$/,
    (_, first: string, second: string) => `${first} ${second.toLowerCase()}`,
  );
}

function toPhoneNumbers({ phoneNumbers = [] }: DeviceContact): PhoneNumber[] {
  return phoneNumbers.flatMap(({ label, number }) =>
    number ? { label: toPhoneLabel(label), number } : [],
  );
}

function toContact(contact: DeviceContact): Contact {
  const phoneNumbers = toPhoneNumbers(contact);
  const name = contact.name === ANDROID_MISSING_NAME ? null : trimToNull(contact.name);
  return {
    id: contact.id,
    displayName:
      name ?? contact.nickname ?? contact.company ?? phoneNumbers[0]?.number ?? 'No name',
    phoneNumbers,
    birthday: toBirthDate(contact),
  };
}

async function openContactForm(contactId: string | null): Promise<void> {
  if (contactId === null) {
    const blankContact = { contactType: Contacts.ContactTypes.Person, name: '' };
    await Contacts.presentFormAsync(null, blankContact, { isNew: true });
    return;
  }
  if (Platform.OS === 'ios') {
    await new Promise((resolve) => setTimeout(resolve, IOS_PICKER_DISMISSAL_MS));
  }
  await Contacts.presentFormAsync(contactId, null, {
    allowsEditing: true,
    cancelButtonTitle: 'Close',
  });
}

export function createDeviceContacts(): ContactsService {
  return {
    getPermission: async () => toPermissionStatus(await Contacts.getPermissionsAsync()),
    requestPermission: async () => toPermissionStatus(await Contacts.requestPermissionsAsync()),
    listContacts: async () => {
      // Android rescans all contacts for each page, so the query has no page size.
      const { data } = await Contacts.getContactsAsync({
        fields: [Contacts.Fields.Name, Contacts.Fields.PhoneNumbers, Contacts.Fields.Birthday],
      });
      return data.map(toContact);
    },
    pickContact: async () => {
      // Android reads the picked contact without checking the permission, and crashes without it.
      const { granted, status } = await Contacts.getPermissionsAsync();
      if (!granted) throw new Error(`Contacts permission (${status}) must be granted`);
      const contact = await Contacts.presentContactPickerAsync();
      return contact ? toContact(contact) : null;
    },
    openContactForm,
    extendAccess: async () => {
      await Contacts.presentAccessPickerAsync();
    },
  };
}
