import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { getTintColors } from '../../lib/color';
import { spacing, typography, useTheme } from '../../theme';
import { Text } from '../Text';

const VERTICAL_PADDING = 3;

type Props = {
  title: string;
  /** Shown under the title if `height` leaves a line for it. */
  detail?: string;
  /** The calendar's colour. */
  color: string;
  height: number;
  style?: StyleProp<ViewStyle>;
};

/** The drawing of a timed event on an hour grid. The caller positions it and handles touches. */
export function EventBlock({ title, detail, color, height, style }: Props): ReactNode {
  const tint = getTintColors(color, useTheme().colors.screen);
  const textStyle = { color: tint.text };
  const lineCount = Math.max(
    1,
    Math.floor((height - VERTICAL_PADDING) / typography.event.lineHeight),
  );
  const hasDetail = Boolean(detail) && lineCount > 1;
  return (
    <View
      style={[styles.block, { height, backgroundColor: tint.fill, borderLeftColor: color }, style]}
    >
      <Text
        variant="event"
        numberOfLines={hasDetail ? lineCount - 1 : lineCount}
        isFixed
        style={textStyle}
      >
        {title}
      </Text>
      {hasDetail && (
        <Text variant="axis" numberOfLines={1} isTabular isFixed style={textStyle}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    overflow: 'hidden',
    paddingTop: VERTICAL_PADDING,
    paddingLeft: spacing.xs,
    paddingRight: 2,
    borderRadius: 6,
    borderLeftWidth: 3,
  },
});
