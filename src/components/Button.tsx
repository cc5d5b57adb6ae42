import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { getTintColors } from '../lib/color';
import {
  type ColorName,
  createThemedStyles,
  opacity,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  variant?: 'solid' | 'tinted' | 'card' | 'plain';
  color?: ColorName;
  icon?: IconName;
  /** Shows a spinner instead of the label and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'solid',
  color = 'accent',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: Props): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { fill, text } = {
    solid: { fill: colors[color], text: colors.onAccent },
    tinted: getTintColors(colors[color], colors.card),
    card: { fill: colors.card, text: colors[color] },
    plain: { fill: undefined, text: colors[color] },
  }[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: fill },
        variant === 'card' && styles.outlined,
        variant === 'plain' && styles.plain,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={text} />
      ) : (
        <>
          {icon && <Icon name={icon} size={18} customColor={text} />}
          <Text variant="rowTitle" isCentered style={[styles.label, { color: text }]}>
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  plain: { minWidth: sizes.touchTarget, paddingHorizontal: spacing.xs },
  disabled: { opacity: opacity.disabled },
  label: { flexShrink: 1 },
}));
