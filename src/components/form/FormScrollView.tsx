import { type ComponentRef, type ReactNode, useCallback, useRef } from 'react';
import { AccessibilityInfo, type View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ContentColumn } from '../ContentColumn';
import { RevealErrorContext } from './FieldMessage';

/** Leaves room for the field above an error, and for the error or suggestions under a field. */
const FIELD_CLEARANCE = 96;

type Props = { submitCount: number; children: ReactNode };

/** Keeps the focused field above the keyboard, and scrolls to the first error of each submit. */
export function FormScrollView({ submitCount, children }: Props): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const columnRef = useRef<View>(null);
  const revealedSubmitCountRef = useRef(0);

  const revealError = useCallback(
    (errorView: View, message: string) => {
      if (revealedSubmitCountRef.current === submitCount || !columnRef.current) return;
      revealedSubmitCountRef.current = submitCount;
      AccessibilityInfo.announceForAccessibility(message);
      errorView.measureLayout(columnRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - FIELD_CLEARANCE) }),
      );
    },
    [submitCount],
  );

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    >
      <ContentColumn ref={columnRef}>
        <RevealErrorContext value={revealError}>{children}</RevealErrorContext>
      </ContentColumn>
    </KeyboardAwareScrollView>
  );
}
