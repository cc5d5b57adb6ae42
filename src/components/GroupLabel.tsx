import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Text } from './Text';

export function GroupLabel({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="groupLabel" color="secondary" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xs / 2, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
