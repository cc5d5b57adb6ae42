import { createContext, type ReactNode, useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

type RevealError = (view: View, message: string) => void;

/** Scrolls the enclosing form to an error and announces it. Its identity changes with each submit. */
export const RevealErrorContext = createContext<RevealError | null>(null);

export type FieldMessageProps = {
  error?: string;
  /** Shown while there is no error. It does not prevent saving. */
  hint?: string;
};

/** The error or hint under a field. */
export function FieldMessage({ error, hint }: FieldMessageProps): ReactNode {
  const revealError = useContext(RevealErrorContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (error && viewRef.current) revealError?.(viewRef.current, error);
  }, [error, revealError]);

  if (!error && !hint) return null;
  return (
    <View ref={viewRef} aria-live="polite" style={styles.message}>
      {error ? <Icon name="alert-circle" size={16} color="error" /> : null}
      <Text
        role={error ? 'alert' : undefined}
        variant="secondary"
        color={error ? 'error' : 'secondary'}
        style={styles.text}
      >
        {error || hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: 6, paddingHorizontal: sizes.rowInset, paddingBottom: 10 },
  text: { flex: 1 },
});
