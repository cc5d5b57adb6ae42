import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useToday } from '../../hooks/clock';
import { useIsNarrowWindow } from '../../hooks/narrowWindow';
import { useSaveState } from '../../hooks/saveState';
import { useOpenTodoIds } from '../../hooks/todos';
import type { DateRange } from '../../lib/dates/calendarDate';
import { countOpenTodos, countOverdueBeforeWeek, listWeekTodos } from '../../lib/todos/lists';
import type { Todo } from '../../lib/todos/types';
import type { RootNavigation } from '../../navigation/types';
import { useStores } from '../../store/stores';
import { sizes, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { TodoPanelList } from './TodoPanelList';

const MAX_DISPLAYED_COUNT = 99;

type Props = { todos: Todo[]; week: DateRange; onOverduePress: () => void };

function formatCappedCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

export function TodoPanelContent({ todos, week, onOverduePress }: Props): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { localState } = useStores();
  const isCollapsed = useStore(localState, (state) => state.isTodoPanelCollapsed);
  const saveLocalState = useSaveState(localState);
  const today = useToday();
  const isNarrowWindow = useIsNarrowWindow();
  const openIds = useOpenTodoIds(todos);
  const { weekTodos, overdueCount } = useMemo(() => {
    const openTodos = todos.filter(({ id }) => openIds.has(id));
    return {
      weekTodos: listWeekTodos(openTodos, week),
      overdueCount: countOverdueBeforeWeek(openTodos, week, today),
    };
  }, [todos, openIds, week, today]);

  function formatOpenCount(): string {
    const countText = formatCappedCount(countOpenTodos(weekTodos));
    if (isNarrowWindow && overdueCount > 0) return countText;
    return weekTodos.length > 0 ? `${countText} open` : 'None due';
  }

  function addTodo(): void {
    const due = week.start > today ? week.start : null;
    navigation.navigate('TodoEditor', { initialValues: { due } });
  }

  return (
    <>
      <View style={styles.header}>
        <View style={styles.summary}>
          <Text role="heading" weight="bold" isFixed>
            To-dos
          </Text>
          <Text
            variant="secondary"
            color="secondary"
            numberOfLines={1}
            isFixed
            style={styles.count}
          >
            {formatOpenCount()}
          </Text>
          {overdueCount > 0 && (
            <Touchable onPress={onOverduePress} style={styles.overdueLink}>
              <Text variant="secondary" color="error" weight="semibold" isFixed>
                {`${formatCappedCount(overdueCount)} overdue`}
              </Text>
            </Touchable>
          )}
        </View>
        <IconButton icon="add" label="Add to-do" size={24} color="todos" onPress={addTodo} />
        {weekTodos.length > 0 && (
          <IconButton
            icon={isCollapsed ? 'chevron-up' : 'chevron-down'}
            label={isCollapsed ? 'Expand to-dos' : 'Collapse to-dos'}
            size={18}
            color="secondary"
            onPress={() => saveLocalState({ isTodoPanelCollapsed: !isCollapsed })}
          />
        )}
      </View>
      {!isCollapsed && weekTodos.length > 0 && <TodoPanelList key={week.start} todos={weekTodos} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingLeft: sizes.rowInset },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  count: { flexShrink: 1 },
  overdueLink: { height: sizes.touchTarget, justifyContent: 'center' },
});
