import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { getTintColors } from '../../lib/color';
import type { CalendarDate } from '../../lib/dates/calendarDate';
import { spacing, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { AllDayItem } from './useAllDayItems';

/** Includes the gap between stacked chips. */
export const CHIP_HEIGHT = 24;

type Props = {
  item: AllDayItem;
  /** The first day of the row or strip that shows the chip. */
  firstDate: CalendarDate;
  /** Follows the title and is never truncated. */
  suffix?: string;
  /** Prefers the item's `shortTitle`. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function AllDayChip({ item, firstDate, suffix, isCompact, style }: Props): ReactNode {
  const tint = getTintColors(item.color, useTheme().colors.screen);
  const textStyle = { color: tint.text };
  const { title, shortTitle = title } = item;
  return (
    <Touchable
      aria-label={item.accessibilityLabel}
      onPress={item.onPress}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, { backgroundColor: tint.fill }]}>
        {item.icon && <Icon name={item.icon} size={12} customColor={tint.text} />}
        {item.startTime && item.range.start >= firstDate ? (
          <Text variant="event" weight="regular" isTabular isFixed style={textStyle}>
            {item.startTime}
          </Text>
        ) : null}
        <Text variant="event" numberOfLines={1} isFixed style={[styles.title, textStyle]}>
          {isCompact ? shortTitle : title}
        </Text>
        {suffix ? (
          <Text variant="event" weight="regular" isTabular isFixed style={textStyle}>
            {`· ${suffix}`}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { height: CHIP_HEIGHT, maxWidth: '100%', paddingVertical: 1.5 },
  chip: {
    height: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    paddingHorizontal: 7,
    borderRadius: 6,
  },
  title: { flexShrink: 1 },
});
