import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsLowWindow } from '../../hooks/windowSize';
import { type ColorName, spacing } from '../../theme';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Text } from '../Text';

type Props = {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  /** The next step. */
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
};

/** Fills the space of content that is absent: empty, denied, locked or failed. */
export function EmptyState({ icon, color, title, message, action, children }: Props): ReactNode {
  const isLowWindow = useIsLowWindow();
  // A red button would look destructive.
  const buttonColor = color === 'error' ? 'accent' : color;
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <IconDisc icon={icon} color={color} size={isLowWindow ? 56 : 84} />
      <Text role="heading" variant="subtitle" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="secondary" isCentered style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} color={buttonColor} style={styles.button} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 320 },
  button: { marginTop: spacing.sm, paddingHorizontal: spacing.lg },
});
