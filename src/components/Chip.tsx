import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, createThemedStyles, radius, sizes, useTheme } from '../theme';
import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  /** Set it on a filter chip; omit it on a suggestion chip. */
  isSelected?: boolean;
  color?: ColorName;
  icon?: IconName;
  dotColor?: string;
};

export function Chip({
  label,
  onPress,
  isSelected,
  color = 'accent',
  icon,
  dotColor,
}: Props): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const selectedStyle = { backgroundColor: colors[color], borderColor: colors[color] };
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && selectedStyle]}>
        {icon && <Icon name={icon} size={14} color={isSelected ? 'onAccent' : 'secondary'} />}
        {dotColor ? <ColorDot color={isSelected ? colors.onAccent : dotColor} /> : null}
        <Text
          variant="secondary"
          weight="semibold"
          color={isSelected ? 'onAccent' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  label: { maxWidth: 200 },
}));
