import type { ReactNode } from 'react';
import { SelectRow } from '../../../components/form/SelectRow';
import type { IconName } from '../../../components/Icon';
import { IconDisc } from '../../../components/IconDisc';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useFormatters } from '../../../hooks/locale';
import { useIsNarrowWindow } from '../../../hooks/narrowWindow';
import { useVehicleFormatters } from '../../../hooks/vehicles/formatters';
import { toCalendarDate } from '../../../lib/dates/calendarDate';
import type { VehiclePlan } from '../../../lib/import/plan';
import { calculateTotals } from '../../../lib/import/totals';
import { describeVehicle } from '../../../lib/vehicles/labels';

type Props = { plan: VehiclePlan; onChooseTarget: (vehicleId: string | null) => void };

/** The totals of one vehicle of the file, and the choice of the vehicle that receives them. */
export function VehiclePlanGroup({ plan, onChooseTarget }: Props): ReactNode {
  const { formatCount, formatDate } = useFormatters();
  const { formatAmount, formatConsumption, formatDistance, formatQuantity } =
    useVehicleFormatters();
  const isNarrowWindow = useIsNarrowWindow();
  const { vehicle, refuels, costs, trips } = plan.source;
  const totals = calculateTotals(plan.source);
  const [firstDay, lastDay] = [totals.firstDate, totals.lastDate].map((date) =>
    formatDate(toCalendarDate(date), 'dayMonthYear'),
  );
  const targetOptions = [
    { value: null, label: 'New vehicle', description: `Named “${vehicle.name}”` },
    ...plan.selectableTargets.map((target) => ({
      value: target.id,
      label: target.name,
      description: describeVehicle(target),
    })),
  ];

  // On a narrow window the figures need the icon's width.
  const renderIcon = (icon: IconName): ReactNode =>
    !isNarrowWindow && <IconDisc icon={icon} color="car" />;

  return (
    <RowGroup
      label={vehicle.name}
      footer={firstDay === lastDay ? `On ${firstDay}` : `From ${firstDay} to ${lastDay}`}
    >
      <SelectRow
        label="Add to"
        color="car"
        options={targetOptions}
        value={plan.target?.id ?? null}
        onChange={onChooseTarget}
      />
      {refuels.length > 0 && (
        <ListRow
          leading={renderIcon(vehicle.fuelType === 'electric' ? 'flash' : 'water')}
          title={formatCount(refuels.length, 'refuel')}
          subtitle={formatQuantity(totals.litres, vehicle.fuelType)}
          value={formatAmount(totals.fuelPrice)}
          valueCaption={
            totals.litresPer100Km === null
              ? undefined
              : formatConsumption(totals.litresPer100Km, vehicle.fuelType)
          }
        />
      )}
      {costs.length > 0 && (
        <ListRow
          leading={renderIcon('receipt')}
          title={formatCount(costs.length, 'cost')}
          value={formatAmount(totals.costAmount)}
        />
      )}
      {trips.length > 0 && (
        <ListRow
          leading={renderIcon('navigate')}
          title={formatCount(trips.length, 'trip')}
          value={formatDistance(totals.tripDistanceKm)}
        />
      )}
    </RowGroup>
  );
}
