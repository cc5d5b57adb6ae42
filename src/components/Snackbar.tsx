import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useShowSnackbar } from '../hooks/snackbar';
import { useStores } from '../store/stores';
import { createThemedStyles, radius, sizes, spacing } from '../theme';
import { Text } from './Text';
import { TextButton } from './TextButton';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 10_000;
const TAB_BAR_CLEARANCE = 64;

/** Draws the message of `useShowSnackbar`. It is mounted once, above the navigator. */
export function Snackbar(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const message = useStore(useStores().transientState, (state) => state.snackbarMessage);
  const showSnackbar = useShowSnackbar();

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeout = message.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timer = setTimeout(() => showSnackbar(null), timeout);
    return () => clearTimeout(timer);
  }, [message, showSnackbar]);

  if (!message) return null;
  const { text, action } = message;
  const bottom = Math.max(insets.bottom + TAB_BAR_CLEARANCE, keyboardHeight + spacing.sm);
  return (
    <View testID="snackbar" style={[styles.overlay, { bottom }]}>
      <Animated.View entering={FadeInDown.duration(180)} style={styles.bar}>
        <Text style={styles.text}>{text}</Text>
        {action && (
          <TextButton
            label={action.label}
            color="accent"
            onPress={() => {
              showSnackbar(null);
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: colors.raised,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  text: { flex: 1, padding: sizes.rowInset },
}));
