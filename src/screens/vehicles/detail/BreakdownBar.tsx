import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { ColorDot } from '../../../components/ColorDot';
import { Text } from '../../../components/Text';
import { layOutStackedBar } from '../../../lib/vehicles/barLayout';
import { type ColorName, sizes, spacing, useTheme } from '../../../theme';

const BAR_HEIGHT = 8;

export type BarSegment = { label: string; value: number; valueText: string; color: ColorName };

type Props = { title: string; detail: string | null; segments: BarSegment[]; width: number };

/** A stacked bar whose legend is its text alternative. It draws nothing without `segments`. */
export function BreakdownBar({ title, detail, segments, width }: Props): ReactNode {
  const { colors } = useTheme();
  if (segments.length === 0) return null;
  return (
    <View style={styles.breakdown}>
      <View style={styles.header}>
        <Text variant="control">{title}</Text>
        {detail !== null && (
          <Text variant="control" isTabular>
            {detail}
          </Text>
        )}
      </View>
      <Svg width={width} height={BAR_HEIGHT}>
        {layOutStackedBar(segments, width).map((segment) => (
          <Rect
            key={segment.label}
            x={segment.x}
            width={segment.width}
            height={BAR_HEIGHT}
            rx={BAR_HEIGHT / 2}
            fill={colors[segment.color]}
          />
        ))}
      </Svg>
      <View style={styles.legend}>
        {segments.map(({ label, valueText, color }) => (
          <View key={label} style={styles.legendItem}>
            <ColorDot color={colors[color]} />
            <Text variant="secondary" color="secondary" isTabular style={styles.legendText}>
              {`${label} ${valueText}`}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: { gap: 6 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: sizes.rowGap },
  legendItem: {
    minWidth: '47%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  legendText: { flexShrink: 1 },
});
