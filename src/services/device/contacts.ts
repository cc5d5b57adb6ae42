// SCAFFOLD
import type { ContactsService } from '../contacts';

export function createDeviceContacts(): ContactsService {
  throw new Error('SCAFFOLD');
}
