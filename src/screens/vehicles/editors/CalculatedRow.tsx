import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FormRow } from '../../../components/form/FormRow';
import { Text } from '../../../components/Text';

/** A read-only figure that follows from the fields above it. */
export function CalculatedRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <FormRow label={label}>
      <Text variant="rowTitle" color="car" isTabular numberOfLines={1} style={styles.value}>
        {value}
      </Text>
    </FormRow>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '65%' } });
