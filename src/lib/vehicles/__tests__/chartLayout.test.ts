import { buildDailyRefuels } from '../../../../test/builders/vehicles';
import { downsampleIntervals, layOutLineChart } from '../chartLayout';
import { buildConsumptionHistory } from '../consumption';

const BOUNDS = { left: 0, right: 100, top: 0, bottom: 50 };

function layOutValues(...values: number[]) {
  const points = values.map((value, date) => ({ date, value }));
  return layOutLineChart(points, BOUNDS, 4);
}

it('downsamples to averages that are weighted by distance', () => {
  const { intervals } = buildConsumptionHistory(
    buildDailyRefuels(
      { odometer: 0 },
      { odometer: 100, litres: 10 },
      { odometer: 1000, litres: 45 },
    ),
  );

  const points = downsampleIntervals(intervals, 1);

  expect(points.map((point) => point.value)).toEqual([expect.closeTo(5.5)]);
});

it('draws the last and highest point at the top right', () => {
  expect(layOutValues(6, 7).lastPoint).toEqual({ x: 100, y: 0 });
});

it('gives a constant series several distinct ticks', () => {
  const { valueTicks } = layOutValues(7, 7);

  expect(valueTicks.map((tick) => tick.value.toFixed(1))).toEqual(['7.0', '7.2', '7.4']);
});
