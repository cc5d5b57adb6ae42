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
