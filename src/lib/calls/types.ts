import type { ContactReference } from '../contacts/types';
import type { Instant } from '../dates/calendarDate';

export const CALL_DIRECTIONS = ['incoming', 'outgoing', 'missed'] as const;
export type CallDirection = (typeof CALL_DIRECTIONS)[number];

export type CallEntry = {
  id: string;
  contactId: string | null;
  name: string;
  number: string | null;
  direction: CallDirection;
  at: Instant;
  durationMin: number;
  notes: string | null;
  createdAt: Instant;
};

/** A number in the call log, with the contact that it was logged under. */
export type LoggedNumber = ContactReference & { number: string };

export type CallDraft = Omit<CallEntry, 'id' | 'createdAt'>;
