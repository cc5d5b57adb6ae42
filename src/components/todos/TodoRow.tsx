import { memo, type ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { getTodoContact } from '../../lib/todos/contact';
import type { Todo } from '../../lib/todos/types';
import { spacing } from '../../theme';
import { Text } from '../Text';
import { PriorityFlag } from './PriorityFlag';
import { useTodoAppearance } from './todoAppearance';
import { TodoCallButton } from './TodoCallButton';
import { TodoContactName } from './TodoContactName';
import { TodoRowControls } from './TodoRowControls';
import { TodoTitle } from './TodoTitle';

type Props = AccessibilityProps & { todo: Todo };

/** A row for a `RowGroup` or `GroupedList`. It completes, opens and dials `todo` by itself. */
export const TodoRow = memo(function TodoRow({ todo, ...accessibilityProps }: Props): ReactNode {
  const { calendar, statusColor, statusText, accessibilityLabel } = useTodoAppearance(todo);
  const contact = getTodoContact(todo);
  const hasDetail = contact !== null || calendar !== undefined;

  return (
    <View style={styles.row}>
      <TodoRowControls
        todo={todo}
        calendar={calendar}
        aria-label={accessibilityLabel}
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
      </TodoRowControls>
      {contact && !todo.completed && <TodoCallButton contact={contact} todoId={todo.id} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { minHeight: 56, paddingVertical: spacing.sm },
  texts: { flex: 1, gap: 1 },
});
