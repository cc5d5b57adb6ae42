import type { ReactNode } from 'react';
import { useVehicleFormatters } from '../../../hooks/vehicles/formatters';
import { COST_CATEGORY_LABELS } from '../../../lib/vehicles/labels';
import { mergeSmallShares, type PeriodSummary } from '../../../lib/vehicles/summary';
import type { FuelType } from '../../../lib/vehicles/types';
import type { ColorName } from '../../../theme';
import { type BarSegment, BreakdownBar } from './BreakdownBar';

/** The colours of the largest shares, in order. */
const SHARE_COLORS: ColorName[] = ['car', 'accent', 'calls'];

type Props = { summary: PeriodSummary; fuelType: FuelType; width: number };

export function CostBreakdown({ summary, fuelType, width }: Props): ReactNode {
  const { costShares, costPerKm, totalCost } = summary;
  const { formatTotal, formatCostPerDistance } = useVehicleFormatters();
  const fuelLabel = fuelType === 'electric' ? 'Charging' : 'Fuel';
  const segments = mergeSmallShares(costShares, SHARE_COLORS.length).map(
    ({ category, amount }, index): BarSegment => ({
      label: category === 'fuel' ? fuelLabel : COST_CATEGORY_LABELS[category],
      value: amount,
      valueText: formatTotal(amount, totalCost),
      color: SHARE_COLORS[index] ?? 'secondary',
    }),
  );
  const detail = costPerKm === null ? null : formatCostPerDistance(costPerKm);
  return <BreakdownBar title="Spending" detail={detail} segments={segments} width={width} />;
}
