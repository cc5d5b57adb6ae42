import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Props = { icon?: IconName; message: string; action?: { label: string; onPress: () => void } };

/** The single line that the panel shows while it has no list. */
export function TodoPanelStatus({
  icon = 'checkmark-circle-outline',
  message,
  action,
}: Props): ReactNode {
  const Container = action ? Touchable : View;
  return (
    <Container
      aria-label={action && `${message}, ${action.label}`}
      onPress={() => action?.onPress()}
      style={styles.line}
    >
      <Icon name={icon} size={18} color="secondary" />
      <Text variant="secondary" color="secondary" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Text variant="secondary" color="todos" weight="semibold">
          {action.label}
        </Text>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: sizes.rowInset,
  },
  message: { flex: 1, padding: spacing.sm },
});
