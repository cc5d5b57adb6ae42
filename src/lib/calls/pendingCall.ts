import * as z from 'zod/v3';
import { type Instant, MILLISECONDS_PER_MINUTE } from '../dates/calendarDate';
import type { CallDraft } from './types';

/** iOS returns to the foreground between its "Call?" prompt and the call itself. */
const MAX_DIAL_PROMPT_DURATION_MS = 30_000;

/** A longer absence says little about the length of the call. */
const MAX_ESTIMATED_MINUTES = 180;

/** A call that the app dialled, and that the user has neither saved nor dismissed. */
export const pendingCallSchema = z.object({
  /** The id of the entry that saving creates, so that a repeated save adds no second one. */
  id: z.string(),
  contactId: z.string().nullable(),
  name: z.string(),
  number: z.string(),
  todoId: z.string().optional(),
  startedAt: z.number(),
  /** Null until the user returns to the app. */
  returnedAt: z.number().nullable(),
});

export type PendingCall = z.infer<typeof pendingCallSchema>;

function getElapsedMilliseconds({ startedAt, returnedAt }: PendingCall): number {
  return Math.max(0, (returnedAt ?? startedAt) - startedAt);
}

/** Sets `returnedAt` to `now`, unless an earlier return already ended the call. */
export function recordReturn(call: PendingCall, now: Instant): PendingCall {
  const hasEnded = getElapsedMilliseconds(call) >= MAX_DIAL_PROMPT_DURATION_MS;
  return hasEnded ? call : { ...call, returnedAt: now };
}

/** Returns the minutes spent outside the app, or null if they are too many to be the call's. */
export function estimateMinutes(call: PendingCall): number | null {
  const minutes = Math.round(getElapsedMilliseconds(call) / MILLISECONDS_PER_MINUTE);
  return minutes <= MAX_ESTIMATED_MINUTES ? minutes : null;
}

export function toCallDraft(call: PendingCall, durationMin: number): CallDraft {
  const { contactId, name, number, startedAt } = call;
  return {
    contactId,
    name,
    number,
    direction: 'outgoing',
    at: startedAt,
    durationMin,
    notes: null,
  };
}
