import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../Text';

export function AllDayCaption(): ReactNode {
  return (
    <Text variant="axis" color="secondary" isFixed style={styles.caption}>
      all-day
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: { paddingTop: 5, paddingRight: spacing.sm, textAlign: 'right' },
});
