import { useCallback } from 'react';
import type { PersistedStore } from '../store/persistedStore';
import { useShowError } from './dialogs';

/** Returns a function that applies changes to `store` at once and reports a failed write. */
export function useSaveState<State>(
  store: PersistedStore<State>,
): (changes: Partial<State>) => void {
  const showError = useShowError();
  return useCallback(
    (changes) => {
      store.saveState(changes).catch(() => {
        showError(
          'Couldn’t save that change',
          'It applies until you close Sennight. Check that your phone has free storage.',
        );
      });
    },
    [store, showError],
  );
}
