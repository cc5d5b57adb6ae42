import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';
import { createRange } from '../collections';
import type { Instant } from '../dates/calendarDate';
import { calculateAverageConsumption, type FullTankInterval } from './consumption';

const VALUE_TICK_COUNT = 2;
/** Keeps the ticks of a nearly constant series distinct at one fraction digit. */
const MIN_VALUE_SPAN = 0.4;

type ChartPoint = { date: Instant; value: number };

type PlotBounds = { left: number; right: number; top: number; bottom: number };

type LineChartLayout = {
  linePath: string;
  areaPath: string;
  lastPoint: { x: number; y: number };
  valueTicks: { value: number; y: number }[];
  dateTicks: { date: Instant; x: number }[];
};

/** Averages runs of consecutive `intervals`, so that at most `maxPointCount` points remain. */
export function downsampleIntervals(
  intervals: readonly FullTankInterval[],
  maxPointCount: number,
): ChartPoint[] {
  const runLength = Math.ceil(intervals.length / maxPointCount);
  const points: ChartPoint[] = [];
  for (let offset = 0; offset < intervals.length; offset += runLength) {
    const run = intervals.slice(offset, offset + runLength);
    const value = calculateAverageConsumption(run);
    if (value !== null) points.push({ date: Math.max(...run.map(({ date }) => date)), value });
  }
  return points;
}

/** `points` must be in date order and not empty. */
export function layOutLineChart(
  points: readonly ChartPoint[],
  { left, right, top, bottom }: PlotBounds,
  dateTickCount: number,
): LineChartLayout {
  const dates = points.map((point) => point.date);
  const values = points.map((point) => point.value);
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values, minValue + MIN_VALUE_SPAN);
  const scaleX = scaleLinear([Math.min(...dates), Math.max(...dates)], [left, right]);
  const scaleY = scaleLinear([minValue, maxValue], [bottom, top]).nice(VALUE_TICK_COUNT);
  const coordinates = points.map(({ date, value }): [number, number] => [
    scaleX(date),
    scaleY(value),
  ]);
  const [lastX, lastY] = coordinates.at(-1) ?? [right, bottom];
  return {
    linePath: line().curve(curveMonotoneX)(coordinates) ?? '',
    areaPath: area().curve(curveMonotoneX).y0(bottom)(coordinates) ?? '',
    lastPoint: { x: lastX, y: lastY },
    valueTicks: scaleY.ticks(VALUE_TICK_COUNT).map((value) => ({ value, y: scaleY(value) })),
    dateTicks: createRange(0, dateTickCount).map((index) => {
      const x = left + ((right - left) * (index + 0.5)) / dateTickCount;
      return { date: scaleX.invert(x), x };
    }),
  };
}
