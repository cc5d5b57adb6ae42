import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../theme';

export function AllDoneCard(): ReactNode {
  return (
    <Card style={styles.card}>
      <IconDisc icon="checkmark-done" color="todos" size={64} />
      <Text role="heading" variant="subtitle" style={styles.title}>
        All done
      </Text>
      <Text color="secondary" isCentered>
        Nothing is waiting for you here.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    marginBottom: sizes.rowGap,
    paddingVertical: spacing.lg,
  },
  title: { marginTop: sizes.rowGap, marginBottom: spacing.xs },
});
