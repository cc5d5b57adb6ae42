import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import type { AccessibilityProps } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { type Deletion, useConfirmDeletion } from '../hooks/dialogs';
import { createThemedStyles } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  /** The id of the record in the row. A recycled row closes when it changes. */
  recordId: string;
  deletion: Deletion;
  /** Spread the argument on the row's control: it is the screen reader's alternative to the swipe. */
  children: (deleteActionProps: AccessibilityProps) => ReactNode;
};

/** Reveals a Delete button when the row is swiped to the left. */
export function SwipeRow({ recordId, deletion, children }: Props): ReactNode {
  const styles = useStyles();
  const confirmDeletion = useConfirmDeletion();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);
  const handleOpen = useCallback(() => setIsOpen(true), []);
  const handleClose = useCallback(() => setIsOpen(false), []);

  useEffect(() => {
    swipeableRef.current?.reset();
    // `reset` does not call `onSwipeableWillClose`.
    return handleClose;
  }, [recordId, handleClose]);

  function renderDeleteButton(): ReactNode {
    return (
      <Touchable
        aria-hidden={!isOpen}
        onPress={() => {
          swipeableRef.current?.close();
          void confirmDeletion(deletion);
        }}
        style={styles.deleteButton}
      >
        <Icon name="trash" color="onAccent" />
        <Text variant="event" color="onAccent" isFixed>
          Delete
        </Text>
      </Touchable>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderDeleteButton}
      onSwipeableWillOpen={handleOpen}
      onSwipeableWillClose={handleClose}
      overshootRight={false}
      childrenContainerStyle={styles.row}
    >
      {children({
        accessibilityActions: [{ name: 'delete', label: 'Delete' }],
        onAccessibilityAction: () => void confirmDeletion(deletion),
      })}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.card },
  deleteButton: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.error,
  },
}));
