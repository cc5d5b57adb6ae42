import type { Contact } from '../lib/contacts/types';
import type { PermissionService } from './system';

/** Every call except the permission calls rejects while contacts access is off. */
export type ContactsService = PermissionService & {
  listContacts: () => Promise<Contact[]>;
  /** Opens the system's contact picker. Resolves to null if it is cancelled. */
  pickContact: () => Promise<Contact | null>;
};
