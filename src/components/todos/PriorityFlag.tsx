import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TodoPriority } from '../../lib/todos/types';
import { Icon } from '../Icon';
import { Text } from '../Text';

const FLAG_SIZE = 16;

/** Each priority differs in shape as well as in colour. */
export function PriorityFlag({ priority }: { priority: TodoPriority }): ReactNode {
  switch (priority) {
    case 'none':
      return null;
    case 'low':
      return <Icon name="flag-outline" size={FLAG_SIZE} color="secondary" />;
    case 'medium':
      return <Icon name="flag" size={FLAG_SIZE} color="todos" />;
    case 'high':
      return (
        <View aria-hidden style={styles.highPriority}>
          <Text weight="bold" color="error" isFixed>
            !
          </Text>
          <Icon name="flag" size={FLAG_SIZE} color="error" />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  highPriority: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
