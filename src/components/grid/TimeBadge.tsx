import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles, radius } from '../../theme';
import { Text } from '../Text';

export const BADGE_HEIGHT = 18;

type Props = { text: string; style?: StyleProp<ViewStyle> };

export function TimeBadge({ text, style }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      <Text variant="axis" weight="bold" color="onAccent" numberOfLines={1} isTabular isFixed>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    height: BADGE_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
