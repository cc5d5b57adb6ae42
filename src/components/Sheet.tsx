import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../services/services';
import { createThemedStyles, radius, spacing } from '../theme';
import { Text } from './Text';

const MAX_SHEET_WIDTH = 520;
const ANIMATION_CONFIG = { duration: 240 };

type Props = {
  isOpen: boolean;
  /** Called once the sheet has left the screen, whether the user or `isOpen` closed it. */
  onClose: () => void;
  title?: string;
  /** Rendered in a portal: the app's providers apply, but not those of the calling screen. */
  children: ReactNode;
};

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel="Dismiss"
    />
  );
}

/** VoiceOver ignores the siblings of a modal view, and the navigator is a sibling of this one. */
function SheetContainer({ children }: { children?: ReactNode }): ReactNode {
  return (
    <View aria-modal style={useStyles().container}>
      {children}
    </View>
  );
}

/** A bottom sheet that fits its content and scrolls if the window is too low for it. */
export function Sheet({ isOpen, onClose, title, children }: Props): ReactNode {
  const styles = useStyles();
  const { lifecycle } = useServices();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    isPresentedRef.current = true;
    const releaseBackButton = lifecycle.interceptBackButton(() => modal?.dismiss());
    return () => {
      releaseBackButton();
      if (isPresentedRef.current) modal?.dismiss();
    };
  }, [isOpen, lifecycle]);

  function handleDismiss(): void {
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      accessible={false}
      animationConfigs={ANIMATION_CONFIG}
      maxDynamicContentSize={height - insets.top - spacing.lg}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
    >
      <BottomSheetScrollView>
        <View
          onAccessibilityEscape={() => modalRef.current?.dismiss()}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
        >
          {title ? (
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
          ) : null}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  background: { borderRadius: radius.lg, backgroundColor: colors.card },
  handle: { width: 36, backgroundColor: colors.switchTrack },
  content: { paddingHorizontal: spacing.md },
  title: { paddingBottom: spacing.sm },
}));
