import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/locale';
import { createRange } from '../../lib/collections';
import { createThemedStyles, spacing, typography } from '../../theme';
import { Text } from '../Text';

/** The width of the hour labels at the left of the lines. */
export const GUTTER_WIDTH = 56;

type Props = { hourFrom: number; hourTo: number; hourHeight: number; unlabelledHour?: number };

/**
 * A labelled line for each hour from `hourFrom` to `hourTo`, in a box that is
 * `(hourTo - hourFrom) * hourHeight` high. The first and the last label overhang it by half a line.
 */
export const HourLines = memo(function HourLines({
  hourFrom,
  hourTo,
  hourHeight,
  unlabelledHour,
}: Props): ReactNode {
  const styles = useStyles();
  const { formatHour } = useFormatters();
  return (
    <View aria-hidden style={{ height: (hourTo - hourFrom) * hourHeight }}>
      {createRange(hourFrom, hourTo + 1).map((hour) => (
        <View key={hour} style={[styles.line, { top: (hour - hourFrom) * hourHeight }]}>
          <Text variant="axis" color="secondary" isTabular isFixed style={styles.label}>
            {hour === unlabelledHour ? '' : formatHour(hour)}
          </Text>
        </View>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    position: 'absolute',
    left: GUTTER_WIDTH,
    right: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.outline,
  },
  label: {
    position: 'absolute',
    top: -typography.axis.lineHeight / 2,
    left: -GUTTER_WIDTH,
    width: GUTTER_WIDTH - spacing.sm,
    height: spacing.md,
    textAlign: 'right',
  },
}));
