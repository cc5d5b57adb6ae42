import type { CallEntry } from '../../src/lib/calls/types';

let callCount = 0;

/** `at` is a local ISO date-time. */
export function buildCall({
  at = '2026-06-10T08:12',
  ...overrides
}: Partial<Omit<CallEntry, 'at'>> & { at?: string } = {}): CallEntry {
  const instant = new Date(at).getTime();
  return {
    id: `call-${++callCount}`,
    contactId: null,
    name: 'Jonas Weber',
    number: null,
    direction: 'outgoing',
    at: instant,
    durationMin: 12,
    notes: null,
    createdAt: instant,
    ...overrides,
  };
}
