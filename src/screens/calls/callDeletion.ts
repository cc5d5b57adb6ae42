import { useDeleteCall } from '../../hooks/calls';
import type { Deletion } from '../../hooks/dialogs';
import type { CallEntry } from '../../lib/calls/types';

/** Returns a function that gives the confirmation texts and the action for deleting a call. */
export function useCallDeletion(): (call: CallEntry) => Deletion {
  const deleteCall = useDeleteCall();
  return ({ id, name, notes }) => ({
    title: 'Delete this call?',
    message: `The call with ${name}${notes ? ' and its notes' : ''} will be removed from your log.`,
    onDelete: () => deleteCall(id),
  });
}
