import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/locale';
import { useVehicleFormatters } from '../../../hooks/vehicles/formatters';
import {
  type CalendarDate,
  countDaysBetween,
  getDateParts,
  toCalendarDate,
} from '../../../lib/dates/calendarDate';
import { downsampleIntervals, layOutLineChart } from '../../../lib/vehicles/chartLayout';
import type { FullTankInterval } from '../../../lib/vehicles/consumption';
import type { FuelType } from '../../../lib/vehicles/types';
import { typography, useTheme } from '../../../theme';

const HEIGHT = 104;
const PLOT_MARGINS = { left: 34, right: 5, top: 7, bottom: 22 };
const MAX_POINT_COUNT = 36;
const DATE_LABEL_WIDTH = 64;
/** Below this span, two axis labels could name the same month. */
const MIN_DAYS_FOR_MONTH_LABELS = 130;
const MAX_DAYS_WITHOUT_YEAR = 400;
const MAX_DATE_TICK_COUNT = 4;

type Props = { intervals: FullTankInterval[]; fuelType: FuelType; width: number };

/** The consumption over time. `intervals` must be in date order and not empty. */
export function ConsumptionChart({ intervals, fuelType, width }: Props): ReactNode {
  const { colors } = useTheme();
  const { formatDate, formatNumber } = useFormatters();
  const { symbol, convertFromMetric } = useVehicleFormatters().getConsumptionUnit(fuelType);

  const points = downsampleIntervals(intervals, MAX_POINT_COUNT).map(({ date, value }) => ({
    date,
    value: convertFromMetric(value),
  }));
  const { left, right, top, bottom } = PLOT_MARGINS;
  const bounds = { left, top, right: width - right, bottom: HEIGHT - bottom };
  const firstDate = toCalendarDate(Math.min(...points.map((point) => point.date)));
  const lastDate = toCalendarDate(Math.max(...points.map((point) => point.date)));
  const dayCount = Math.max(1, countDaysBetween(firstDate, lastDate));
  const fittingLabelCount = Math.floor((bounds.right - left) / DATE_LABEL_WIDTH);
  const dateTickCount = Math.min(dayCount, fittingLabelCount, MAX_DATE_TICK_COUNT);
  const layout = layOutLineChart(points, bounds, dateTickCount);

  function formatDateTick(date: CalendarDate): string {
    if (dayCount < MIN_DAYS_FOR_MONTH_LABELS) return formatDate(date, 'dayMonth');
    const month = formatDate(date, 'monthShort');
    return dayCount <= MAX_DAYS_WITHOUT_YEAR ? month : `${month} ${getDateParts(date).year}`;
  }

  const values = points.map((point) => point.value);
  const description =
    `Consumption from ${formatDate(firstDate, 'dayMonthYear')} ` +
    `to ${formatDate(lastDate, 'dayMonthYear')} in ${symbol}: ` +
    `lowest ${formatNumber(Math.min(...values), 1)}, ` +
    `highest ${formatNumber(Math.max(...values), 1)}, ` +
    `latest ${formatNumber(values.at(-1) ?? 0, 1)}`;
  const labelProps = { variant: 'axis', color: 'secondary', isFixed: true } as const;
  return (
    <View accessible role="img" aria-label={description}>
      <Svg width={width} height={HEIGHT}>
        {layout.valueTicks.map(({ value, y }) => (
          <Line key={value} x1={left} x2={width} y1={y} y2={y} stroke={colors.outline} />
        ))}
        <Path d={layout.areaPath} fill={colors.car} fillOpacity={0.14} />
        <Path d={layout.linePath} fill="none" stroke={colors.car} strokeWidth={2} />
        <Circle cx={layout.lastPoint.x} cy={layout.lastPoint.y} r={4} fill={colors.car} />
      </Svg>
      {layout.valueTicks.map(({ value, y }) => (
        <Text key={value} {...labelProps} isTabular style={[styles.valueLabel, { top: y }]}>
          {formatNumber(value, 1)}
        </Text>
      ))}
      {layout.dateTicks.map(({ date, x }) => (
        <Text key={x} {...labelProps} isCentered style={[styles.dateLabel, { left: x }]}>
          {formatDateTick(toCalendarDate(date))}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  valueLabel: { position: 'absolute', left: 0, marginTop: -typography.axis.lineHeight / 2 },
  dateLabel: {
    position: 'absolute',
    bottom: 0,
    width: DATE_LABEL_WIDTH,
    marginLeft: -DATE_LABEL_WIDTH / 2,
  },
});
