import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../../hooks/clock';
import { applyOpacity } from '../../lib/color';
import { countDaysBetween, type DateRange } from '../../lib/dates/calendarDate';
import { getMinuteOffset, type GridGeometry } from '../../lib/layout/gridGeometry';
import { createThemedStyles } from '../../theme';
import { useVisibleNow } from './useVisibleNow';

type Props = { range: DateRange; geometry: GridGeometry };

/** Marks the current time: strongly over today and faintly over the other days of `range`. */
export function NowLine({ range, geometry }: Props): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const nowMinute = useVisibleNow(range, geometry);
  if (nowMinute === null) return null;
  const { dayWidth } = geometry;
  return (
    <View testID="now-line" style={[styles.line, { top: getMinuteOffset(nowMinute, geometry) }]}>
      <View
        style={[
          styles.today,
          { left: countDaysBetween(range.start, today) * dayWidth, width: dayWidth },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    pointerEvents: 'none',
    backgroundColor: applyOpacity(colors.accent, 0.35),
  },
  today: { position: 'absolute', top: -0.5, height: 2, backgroundColor: colors.accent },
}));
