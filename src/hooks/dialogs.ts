import { useCallback } from 'react';
import { useServices } from '../services/services';

export type Confirmation = {
  title: string;
  /** Names what is lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
};

/** Returns a function that asks before a destructive action and resolves to the answer. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { dialogs } = useServices();
  return useCallback(
    async ({ title, message, confirmLabel, cancelLabel = 'Cancel' }) => {
      const actions = [{ label: confirmLabel, value: true, isDestructive: true }];
      return (await dialogs.showDialog({ title, message, actions, cancelLabel })) ?? false;
    },
    [dialogs],
  );
}

/** Returns a function that reports a failed action in a native dialog. */
export function useShowError(): (title: string, message: string) => void {
  const { dialogs } = useServices();
  return useCallback(
    (title, message) => void dialogs.showDialog({ title, message, actions: [], cancelLabel: 'OK' }),
    [dialogs],
  );
}

export type Deletion = Pick<Confirmation, 'title' | 'message'> & {
  onDelete: () => Promise<unknown>;
};

/** Returns a function that asks, deletes, reports a failure and resolves to whether it deleted. */
export function useConfirmDeletion(): (deletion: Deletion) => Promise<boolean> {
  const confirmAction = useConfirm();
  const showError = useShowError();
  return async ({ title, message, onDelete }) => {
    if (!(await confirmAction({ title, message, confirmLabel: 'Delete' }))) return false;
    try {
      await onDelete();
      return true;
    } catch {
      showError('Couldn’t delete', 'Nothing was removed. Please try again.');
      return false;
    }
  };
}
