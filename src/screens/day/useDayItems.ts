import { useNavigation } from '@react-navigation/native';
import { type AllDayItem, useAllDayItems } from '../../components/calendar/useAllDayItems';
import { useFormatters } from '../../hooks/locale';
import { useTodosDueOn } from '../../hooks/todos';
import type { CalendarDate } from '../../lib/dates/calendarDate';
import { getDayRange } from '../../lib/dates/ranges';
import { hasDueTime } from '../../lib/todos/due';
import type { Todo } from '../../lib/todos/types';
import type { RootNavigation } from '../../navigation/types';
import { useTheme } from '../../theme';

/** Returns the chips above the hours of `date`: all-day events, birthdays, then its to-dos. */
export function useDayItems(date: CalendarDate): AllDayItem[] {
  const navigation = useNavigation<RootNavigation>();
  const { formatTime } = useFormatters();
  const { colors } = useTheme();
  const range = getDayRange(date);
  const allDayItems = useAllDayItems(range);
  const todos = useTodosDueOn(date);
  const openTodos = todos.filter(({ completed }) => !completed);
  const completedTodos = todos.filter(({ completed }) => completed);

  function createTodoItem({ id, title, due, completed }: Todo): AllDayItem {
    const startTime = hasDueTime(due) ? formatTime(due) : undefined;
    const labelParts = [title, completed ? 'completed to-do' : 'to-do', startTime];
    return {
      key: `todo:${id}`,
      title,
      color: completed ? colors.secondary : colors.todos,
      range,
      icon: completed ? 'checkmark-circle' : 'ellipse-outline',
      startTime,
      accessibilityLabel: labelParts.filter(Boolean).join(', '),
      onPress: () => navigation.navigate('TodoEditor', { todoId: id }),
    };
  }

  return [...allDayItems, ...openTodos.map(createTodoItem), ...completedTodos.map(createTodoItem)];
}
