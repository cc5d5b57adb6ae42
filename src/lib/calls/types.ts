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

export type CallDraft = Omit<CallEntry, 'id' | 'createdAt'>;
