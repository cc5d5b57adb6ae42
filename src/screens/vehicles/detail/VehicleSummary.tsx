import { memo, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { useVehicleFormatters } from '../../../hooks/vehicles/formatters';
import type { DateRange } from '../../../lib/dates/calendarDate';
import {
  calculateAverageConsumption,
  type ConsumptionHistory,
} from '../../../lib/vehicles/consumption';
import { filterByRange } from '../../../lib/vehicles/periods';
import type { PeriodSummary } from '../../../lib/vehicles/summary';
import type { FuelType } from '../../../lib/vehicles/types';
import { sizes } from '../../../theme';
import { FigureRow } from '../FigureRow';
import { ConsumptionChart } from './ConsumptionChart';
import { CostBreakdown } from './CostBreakdown';
import { TripBreakdown } from './TripBreakdown';

/** Applies until the first layout. It fits the narrowest phone. */
const INITIAL_WIDTH = 254;

type Props = {
  summary: PeriodSummary;
  history: ConsumptionHistory;
  range: DateRange | undefined;
  fuelType: FuelType;
};

function explainMissingConsumption({ history, range, fuelType }: Props): string {
  const noun = fuelType === 'electric' ? 'full charge' : 'full tank';
  if (history.fullTankCount === 0) return `Log two ${noun}s to see your consumption.`;
  if (history.fullTankCount === 1) return `Log one more ${noun} to see your consumption.`;
  if (range && history.intervals.length > 0) {
    return `Consumption needs two ${noun}s, the second one in this period.`;
  }
  return `Consumption needs two ${noun}s with no missed refuel or other fuel between them.`;
}

export const VehicleSummary = memo(function VehicleSummary(props: Props): ReactNode {
  const { summary, history, range, fuelType } = props;
  const formatters = useVehicleFormatters();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const intervals = filterByRange(history.intervals, range);
  const average = calculateAverageConsumption(intervals);
  const chartIntervals = intervals.filter(({ distanceKm }) => distanceKm > 0);

  function updateWidth({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0.
    if (layout.width > 0) setWidth(layout.width);
  }

  const keyFigures = [
    {
      value: formatters.formatDistanceValue(summary.distanceKm),
      caption: `${formatters.distanceUnit.symbol} driven`,
    },
    {
      value: average === null ? null : formatters.formatConsumptionValue(average, fuelType),
      caption: formatters.getConsumptionUnit(fuelType).symbol,
    },
    { value: formatters.formatTotal(summary.totalCost), caption: 'total cost' },
  ];
  return (
    <View onLayout={updateWidth} style={styles.summary}>
      <FigureRow figures={keyFigures} variant="title" />
      {average === null && (
        <Notice icon="information-circle" color="car" message={explainMissingConsumption(props)} />
      )}
      {chartIntervals.length > 1 && (
        <ConsumptionChart intervals={chartIntervals} fuelType={fuelType} width={width} />
      )}
      <CostBreakdown summary={summary} fuelType={fuelType} width={width} />
      <TripBreakdown distancesKm={summary.tripDistancesKm} width={width} />
    </View>
  );
});

const styles = StyleSheet.create({ summary: { gap: sizes.rowInset } });
