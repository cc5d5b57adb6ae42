import type { ContactReference } from '../contacts/types';
import type { Todo } from './types';

export function getTodoContact({
  contactId = null,
  contactName,
}: Partial<Todo>): ContactReference | null {
  return contactName ? { contactId, name: contactName } : null;
}
