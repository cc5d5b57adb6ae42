import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOwned, useRequireProduct } from '../../hooks/entitlements';
import { useLinks } from '../../hooks/links';
import { useTodoPermission, useTodos } from '../../hooks/todos';
import type { DateRange } from '../../lib/dates/calendarDate';
import type { RootNavigation } from '../../navigation/types';
import { sizes, spacing } from '../../theme';
import { Card } from '../Card';
import { TodoPanelContent } from './TodoPanelContent';
import { TodoPanelStatus } from './TodoPanelStatus';

/** The to-dos under the portrait Week. It has its own margins and bounded height, and never prompts. */
export function TodoPanel({ week }: { week: DateRange }): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const isOwned = useIsOwned('todos');
  const requireProduct = useRequireProduct();
  const { openSystemSettings } = useLinks();
  const { query: permissionQuery } = useTodoPermission();
  const todosQuery = useTodos();
  const failedQuery = [permissionQuery, todosQuery].find(({ isError }) => isError);

  function openTodosTab(): void {
    navigation.navigate('Tabs', { screen: 'Todos' }, { pop: true });
  }

  function renderContent(): ReactNode {
    if (!isOwned) {
      const action = { label: 'Unlock', onPress: () => requireProduct('todos') };
      return <TodoPanelStatus icon="lock-closed-outline" message="To-dos" action={action} />;
    }
    if (failedQuery) {
      const action = { label: 'Try again', onPress: () => void failedQuery.refetch() };
      return (
        <TodoPanelStatus
          icon="alert-circle-outline"
          message="Couldn’t load to-dos"
          action={action}
        />
      );
    }
    if (permissionQuery.data === 'denied') {
      const action = { label: 'Turn on', onPress: openSystemSettings };
      return <TodoPanelStatus message="No access to reminders" action={action} />;
    }
    if (permissionQuery.data === 'undetermined') {
      const action = { label: 'Set up', onPress: openTodosTab };
      return <TodoPanelStatus message="See your to-dos here" action={action} />;
    }
    if (!todosQuery.data) return <TodoPanelStatus message="Loading to-dos…" />;
    return <TodoPanelContent todos={todosQuery.data} week={week} onOverduePress={openTodosTab} />;
  }

  return (
    <Card testID="todo-panel" style={styles.panel}>
      {renderContent()}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginHorizontal: sizes.rowGap,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    padding: 0,
    overflow: 'hidden',
  },
});
