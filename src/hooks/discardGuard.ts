import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useConfirm } from './dialogs';

/**
 * Asks before the close button, back gesture or back button removes a screen with changes.
 * Returns a function that disables the question, for leaving after a save or delete.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowedRef.current ||
      (await confirmAction({
        title: 'Discard changes?',
        message: 'What you entered hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isLeavingAllowedRef.current = true;
  }, []);
}
