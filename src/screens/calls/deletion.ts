import type { CallEntry } from '../../lib/calls/types';

/** Returns the question to ask before deleting a call. */
export function describeDeletion({ name, notes }: CallEntry): { title: string; message: string } {
  return {
    title: 'Delete this call?',
    message: `The call with ${name}${notes ? ' and its notes' : ''} will be removed from your log.`,
  };
}
