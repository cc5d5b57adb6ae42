// SCAFFOLD
import type { ContactsService } from '../src/services/contacts';
import { createFakePermission } from './fakePermission';
import type { FakeContext } from './scenario';

export type ContactsScenario = {
  contacts?: {
    id: string;
    displayName: string;
    phoneNumber?: string;
    birthday?: { month: number; day: number; year?: number };
  }[];
};
export function createFakeContacts({ scenario }: FakeContext): ContactsService {
  return {
    ...createFakePermission('contacts', scenario),
    listContacts: async () => [],
    pickContact: async () => null,
  };
}
