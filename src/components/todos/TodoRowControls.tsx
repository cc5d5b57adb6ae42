import type { ReactNode } from 'react';
import { type AccessibilityProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { DeviceCalendar } from '../../lib/calendar/types';
import type { Todo } from '../../lib/todos/types';
import { sizes, spacing } from '../../theme';
import { useRecordEditors } from '../contacts/useRecordEditors';
import { Touchable } from '../Touchable';
import { TodoCheckbox } from './TodoCheckbox';

type Props = AccessibilityProps & {
  todo: Todo;
  calendar: DeviceCalendar | undefined;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The checkbox of `todo`, followed by a button around `children` that opens its editor. */
export function TodoRowControls({ todo, calendar, style, ...buttonProps }: Props): ReactNode {
  const { openTodoEditor } = useRecordEditors();
  return (
    <>
      <TodoCheckbox key={todo.id} todo={todo} calendar={calendar} />
      <Touchable
        onPress={() => openTodoEditor(todo.id)}
        style={[styles.button, style]}
        {...buttonProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: sizes.rowInset,
  },
});
