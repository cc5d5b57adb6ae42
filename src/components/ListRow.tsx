import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { sizes } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = AccessibilityProps & {
  /** A string, or nested `Text` elements. */
  title: ReactNode;
  subtitle?: ReactNode;
  /** A figure at the right, above `valueCaption`. */
  value?: string;
  valueCaption?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
};

/** A record in a list. `FormRow` is the row for a label and its value. */
export function ListRow({
  title,
  subtitle,
  value,
  valueCaption,
  leading,
  trailing,
  onPress,
  ...accessibilityProps
}: Props): ReactNode {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row} {...accessibilityProps}>
      {leading}
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <View style={styles.values}>
          <Text weight="semibold" isTabular isFixed numberOfLines={1}>
            {value}
          </Text>
          {valueCaption ? (
            <Text variant="secondary" color="secondary" isTabular isFixed numberOfLines={1}>
              {valueCaption}
            </Text>
          ) : null}
        </View>
      ) : null}
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.rowGap,
    paddingHorizontal: sizes.rowInset,
    paddingVertical: 9,
  },
  texts: { flex: 1, gap: 1 },
  values: { maxWidth: '45%', alignItems: 'flex-end' },
});
