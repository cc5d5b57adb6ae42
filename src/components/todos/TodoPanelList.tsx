import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { getTodoId } from '../../lib/todos/lists';
import type { Todo } from '../../lib/todos/types';
import { maxFontScale, sizes } from '../../theme';
import { TodoPanelRow } from './TodoPanelRow';

const TALL_WINDOW_HEIGHT = 750;
const MAX_ROW_COUNTS = { tallWindow: 3, shortWindow: 2 };

/** A virtualized list that scrolls within a few rows, so that the days keep most of the screen. */
export function TodoPanelList({ todos }: { todos: Todo[] }): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const rowHeight = sizes.touchTarget * Math.min(Math.max(fontScale, 1), maxFontScale.flowing);
  const isTallWindow = height >= TALL_WINDOW_HEIGHT;
  const maxRowCount = isTallWindow ? MAX_ROW_COUNTS.tallWindow : MAX_ROW_COUNTS.shortWindow;
  return (
    <View style={{ height: Math.min(todos.length, maxRowCount) * rowHeight }}>
      <FlashList
        data={todos}
        renderItem={({ item }) => (
          <View style={{ height: rowHeight }}>
            <TodoPanelRow todo={item} />
          </View>
        )}
        keyExtractor={getTodoId}
        maintainVisibleContentPosition={{ disabled: true }}
        snapToInterval={rowHeight}
        alwaysBounceVertical={false}
        persistentScrollbar
      />
    </View>
  );
}
