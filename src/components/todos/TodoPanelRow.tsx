import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/locale';
import { formatDueInWeek } from '../../lib/todos/labels';
import type { Todo } from '../../lib/todos/types';
import { spacing } from '../../theme';
import { Text } from '../Text';
import { useTodoAppearance } from './todoAppearance';
import { TodoContactName } from './TodoContactName';
import { TodoRowControls } from './TodoRowControls';
import { TodoTitle } from './TodoTitle';

export const TodoPanelRow = memo(function TodoPanelRow({ todo }: { todo: Todo }): ReactNode {
  const formatters = useFormatters();
  const { calendar, status, statusColor, accessibilityLabel } = useTodoAppearance(todo);
  return (
    <View style={styles.row}>
      <TodoRowControls todo={todo} calendar={calendar} aria-label={accessibilityLabel}>
        <View style={styles.texts}>
          <TodoTitle todo={todo} variant="body" numberOfLines={1} />
          {todo.contactName ? (
            <Text variant="secondary" color="secondary" numberOfLines={1}>
              <TodoContactName name={todo.contactName} />
            </Text>
          ) : null}
        </View>
        {todo.due !== null && !todo.completed && (
          <Text variant="secondary" color={statusColor} weight="semibold" isFixed>
            {formatDueInWeek(todo.due, status, formatters)}
          </Text>
        )}
      </TodoRowControls>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  // The contact wraps to a second line before the title is truncated.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
