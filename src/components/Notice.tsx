import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity } from '../lib/color';
import { type ColorName, radius, sizes, spacing, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

type Props = {
  icon: IconName;
  message: string;
  color?: ColorName;
  action?: { label: string; onPress: () => void };
};

/** A tinted banner above content that is still usable. */
export function Notice({ icon, message, color = 'accent', action }: Props): ReactNode {
  const { colors } = useTheme();
  const tint = {
    backgroundColor: applyOpacity(colors[color], 0.07),
    borderColor: applyOpacity(colors[color], 0.33),
  };
  return (
    <View aria-live="polite" style={[styles.notice, tint]}>
      <Icon name={icon} color={color} />
      <Text variant="secondary" weight="medium" style={styles.message}>
        {message}
      </Text>
      {action && <TextButton {...action} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.rowInset,
    paddingRight: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  message: { flex: 1, paddingHorizontal: 10, paddingVertical: sizes.rowGap },
});
