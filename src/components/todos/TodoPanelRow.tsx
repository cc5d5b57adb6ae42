import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/locale';
import { formatDueInWeek } from '../../lib/todos/labels';
import type { Todo } from '../../lib/todos/types';
import type { RootNavigation } from '../../navigation/types';
import { sizes, spacing } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useTodoAppearance } from './todoAppearance';
import { TodoCheckbox } from './TodoCheckbox';
import { TodoContactName } from './TodoContactName';
import { TodoTitle } from './TodoTitle';

export const TodoPanelRow = memo(function TodoPanelRow({ todo }: { todo: Todo }): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const formatters = useFormatters();
  const { calendar, status, statusColor, accessibilityLabel } = useTodoAppearance(todo);
  return (
    <View style={styles.row}>
      <TodoCheckbox key={todo.id} todo={todo} calendar={calendar} />
      <Touchable
        aria-label={accessibilityLabel}
        onPress={() => navigation.navigate('TodoEditor', { todoId: todo.id })}
        style={styles.content}
      >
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
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', paddingRight: sizes.rowInset },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // The contact wraps to a second line before the title is truncated.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
