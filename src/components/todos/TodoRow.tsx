import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { getTodoContact } from '../../lib/todos/contact';
import type { Todo } from '../../lib/todos/types';
import type { RootNavigation } from '../../navigation/types';
import { sizes, spacing } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PriorityFlag } from './PriorityFlag';
import { useTodoAppearance } from './todoAppearance';
import { TodoCallButton } from './TodoCallButton';
import { TodoCheckbox } from './TodoCheckbox';
import { TodoContactName } from './TodoContactName';
import { TodoTitle } from './TodoTitle';

type Props = AccessibilityProps & { todo: Todo };

/** A row for a `RowGroup` or `GroupedList`. It completes, opens and dials `todo` by itself. */
export const TodoRow = memo(function TodoRow({ todo, ...accessibilityProps }: Props): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { calendar, statusColor, statusText, accessibilityLabel } = useTodoAppearance(todo);
  const contact = getTodoContact(todo);
  const hasDetail = contact !== null || calendar !== undefined;

  return (
    <View style={styles.row}>
      <TodoCheckbox key={todo.id} todo={todo} calendar={calendar} />
      <Touchable
        aria-label={accessibilityLabel}
        onPress={() => navigation.navigate('TodoEditor', { todoId: todo.id })}
        style={styles.content}
        {...accessibilityProps}
      >
        <View style={styles.texts}>
          <TodoTitle todo={todo} variant="rowTitle" numberOfLines={2} />
          {statusText || hasDetail ? (
            <Text variant="secondary" color="secondary" numberOfLines={2}>
              <Text variant="secondary" color={statusColor} isTabular>
                {statusText}
              </Text>
              {statusText && hasDetail ? ' · ' : null}
              {contact ? <TodoContactName name={contact.name} /> : calendar?.title}
            </Text>
          ) : null}
        </View>
        {!todo.completed && <PriorityFlag priority={todo.priority} />}
      </Touchable>
      {contact && !todo.completed && <TodoCallButton contact={contact} todoId={todo.id} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: sizes.rowInset,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 1 },
});
