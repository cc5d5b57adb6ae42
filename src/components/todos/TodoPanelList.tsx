import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { getTodoId } from '../../lib/todos/lists';
import type { Todo } from '../../lib/todos/types';
import { sizes } from '../../theme';
import { TodoPanelRow } from './TodoPanelRow';

const TALL_WINDOW_HEIGHT = 750;
const MAX_ROW_COUNTS = { tallWindow: 3, shortWindow: 2 };

function renderRow({ item }: { item: Todo }): ReactElement {
  return <TodoPanelRow todo={item} />;
}

/** A virtualized list that scrolls within a few rows, so that the days keep most of the screen. */
export function TodoPanelList({ todos }: { todos: Todo[] }): ReactNode {
  const isTallWindow = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const maxRowCount = isTallWindow ? MAX_ROW_COUNTS.tallWindow : MAX_ROW_COUNTS.shortWindow;
  return (
    <View style={{ height: Math.min(todos.length, maxRowCount) * sizes.touchTarget }}>
      <FlashList
        data={todos}
        renderItem={renderRow}
        keyExtractor={getTodoId}
        maintainVisibleContentPosition={{ disabled: true }}
        snapToInterval={sizes.touchTarget}
        alwaysBounceVertical={false}
        persistentScrollbar
      />
    </View>
  );
}
