import { useCallback } from 'react';
import { useStores } from '../store/stores';
import type { SnackbarMessage } from '../store/transientState';

/** Returns a function that shows a brief message above every screen, or hides it if given null. */
export function useShowSnackbar(): (message: SnackbarMessage | null) => void {
  const { transientState } = useStores();
  return useCallback(
    (snackbarMessage) => transientState.setState({ snackbarMessage }),
    [transientState],
  );
}
