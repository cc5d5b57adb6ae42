import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { applyOpacity, getTintColors } from '../../lib/color';
import { type DragOffset, type DragTarget, getDraggedFrame } from '../../lib/layout/drag';
import type { GridGeometry } from '../../lib/layout/gridGeometry';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import { Text } from '../Text';
import { BLOCK_RADIUS } from './EventBlock';
import { BADGE_HEIGHT, TimeBadge } from './TimeBadge';

const BADGE_GAP = 3;

type Props = {
  target: DragTarget;
  offset: SharedValue<DragOffset>;
  geometry: GridGeometry;
  title: string;
  color: string;
  /** The time at the current offset. */
  timeText: string;
};

/** The lifted block, its new time, and a scrim that dims the original without rendering it again. */
export function DragPreview({
  target,
  offset,
  geometry,
  title,
  color,
  timeText,
}: Props): ReactNode {
  const styles = useStyles();
  const tint = getTintColors(color, useTheme().colors.screen);

  const blockStyle = useAnimatedStyle(() => getDraggedFrame(target, offset.get(), geometry));

  // The badge can be wider than a day, so it extends towards the middle of the page.
  const badgeRowStyle = useAnimatedStyle(() => {
    const { left, top, width, height } = getDraggedFrame(target, offset.get(), geometry);
    const right = geometry.dayCount * geometry.dayWidth - left - width;
    const topAbove = top - BADGE_HEIGHT - BADGE_GAP;
    return {
      top: topAbove < 0 ? top + height + BADGE_GAP : topAbove,
      left: left <= right ? left : 0,
      right: left <= right ? 0 : right,
      alignItems: left <= right ? 'flex-start' : 'flex-end',
    };
  });

  return (
    <View testID="drag-preview" style={[StyleSheet.absoluteFill, styles.layer]}>
      {target.eventKey !== null && <View style={[styles.scrim, target.frame]} />}
      <Animated.View
        style={[styles.block, { backgroundColor: tint.fill, borderColor: color }, blockStyle]}
      >
        <Text variant="event" numberOfLines={1} isFixed style={{ color: tint.text }}>
          {title}
        </Text>
        {target.mode === 'resize' && <View style={[styles.handle, { backgroundColor: color }]} />}
      </Animated.View>
      <Animated.View style={[styles.badgeRow, badgeRowStyle]}>
        <TimeBadge text={timeText} />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { pointerEvents: 'none' },
  scrim: {
    position: 'absolute',
    borderRadius: BLOCK_RADIUS,
    backgroundColor: applyOpacity(colors.screen, 0.6),
  },
  block: {
    position: 'absolute',
    paddingTop: 2,
    paddingHorizontal: 6,
    borderRadius: BLOCK_RADIUS,
    borderWidth: 1.5,
    boxShadow: `0 4px 10px ${colors.shadow}`,
  },
  handle: {
    position: 'absolute',
    bottom: -4,
    alignSelf: 'center',
    width: spacing.lg,
    height: 6,
    borderRadius: 3,
  },
  badgeRow: { position: 'absolute' },
}));
