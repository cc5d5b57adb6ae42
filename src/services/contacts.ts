import type { Contact } from '../lib/contacts/types';
import type { PermissionService } from './system';

/** Every call except the permission calls rejects while contacts access is off. */
export type ContactsService = PermissionService & {
  listContacts: () => Promise<Contact[]>;
  /** Opens the system's contact picker. Resolves to null if it is cancelled. */
  pickContact: () => Promise<Contact | null>;
  /** Opens the system's form for `contactId`, or for a new contact if null. Resolves on closing. */
  openContactForm: (contactId: string | null) => Promise<void>;
  /** Opens the system's picker that adds contacts to `limited` access. Resolves on closing. */
  extendAccess: () => Promise<void>;
};
