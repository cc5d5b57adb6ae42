import type { ReactNode } from 'react';
import {
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { getTintColors } from '../../lib/color';
import { spacing, typography, useTheme } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export const BLOCK_RADIUS = 6;

const TOP_PADDING = 3;

type Props = {
  title: string;
  /** Shown under the title, or beside it in a block of one line if both fit. */
  detail?: string;
  /** The calendar's colour. */
  color: string;
  height: number;
  /** Uses smaller text and padding, so that fewer words break over lines. */
  isNarrow?: boolean;
  /** Makes the block a button. */
  buttonProps?: Omit<PressableProps, 'style' | 'children'>;
  style?: StyleProp<ViewStyle>;
};

/** The drawing of a timed event on an hour grid. The caller positions it. */
export function EventBlock({
  title,
  detail,
  color,
  height,
  isNarrow,
  buttonProps,
  style,
}: Props): ReactNode {
  const tint = getTintColors(color, useTheme().colors.screen);
  const textStyle = [styles.text, isNarrow && styles.narrowText, { color: tint.text }];
  const lineCount = Math.floor((height - TOP_PADDING) / typography.event.lineHeight);
  const Container = buttonProps ? Touchable : View;
  return (
    <Container
      {...buttonProps}
      style={[
        styles.block,
        isNarrow && styles.narrowBlock,
        lineCount < 2 && styles.singleLine,
        { height, backgroundColor: tint.fill, borderLeftColor: color },
        style,
      ]}
    >
      <Text
        variant={isNarrow ? 'axis' : 'event'}
        weight="semibold"
        numberOfLines={Math.max(1, detail ? lineCount - 1 : lineCount)}
        isFixed
        style={textStyle}
      >
        {title}
      </Text>
      {detail ? (
        <Text variant="axis" numberOfLines={1} isTabular isFixed style={textStyle}>
          {detail}
        </Text>
      ) : null}
    </Container>
  );
}

const styles = StyleSheet.create({
  block: {
    overflow: 'hidden',
    paddingTop: TOP_PADDING,
    paddingLeft: spacing.xs,
    paddingRight: 1,
    borderRadius: BLOCK_RADIUS,
    borderLeftWidth: 3,
  },
  // A detail that does not fit beside the title wraps to below the block's edge.
  singleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 5,
    rowGap: spacing.md,
  },
  narrowBlock: { paddingLeft: 2, paddingRight: 0 },
  text: { maxWidth: '100%' },
  narrowText: { letterSpacing: -0.2 },
});
