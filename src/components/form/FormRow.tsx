import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';

type Props = FieldMessageProps & {
  label?: string;
  value?: string;
  leading?: ReactNode;
  onPress?: () => void;
  /** `forward` if pressing pushes a screen, `expand` if it opens a picker. */
  chevron?: 'forward' | 'expand';
  /** The control between the label and the value. */
  children?: ReactNode;
};

/** A row of a form or menu: a label at the left, its value or control at the right. */
export function FormRow({
  label,
  value,
  leading,
  onPress,
  chevron,
  error,
  hint,
  children,
}: Props): ReactNode {
  const content = (
    <>
      {leading}
      {label ? (
        <Text variant="field" style={[styles.label, value ? styles.labelBesideValue : null]}>
          {label}
        </Text>
      ) : null}
      {children}
      {value ? (
        <Text variant="field" color="secondary" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {chevron && <Icon name={`chevron-${chevron}`} size={18} color="secondary" />}
    </>
  );
  return (
    <View>
      {onPress ? (
        <Touchable
          aria-label={value ? `${label}, ${value}` : label}
          onPress={() => onPress()}
          style={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.rowInset,
  },
  label: { flexShrink: 1, marginRight: 'auto', paddingVertical: spacing.sm },
  labelBesideValue: { flexShrink: 0, maxWidth: '60%' },
  value: { flexShrink: 1, paddingVertical: spacing.sm, textAlign: 'right' },
});
