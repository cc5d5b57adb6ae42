import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/narrowWindow';
import { useVehicleFormatters } from '../../hooks/vehicles/formatters';
import { useConsumptionHistory } from '../../hooks/vehicles/summary';
import { joinDetails } from '../../lib/text';
import type { FuelType, Refuel } from '../../lib/vehicles/types';
import type { RootNavigation } from '../../navigation/types';
import type { IconName } from '../Icon';
import { IconDisc } from '../IconDisc';
import { ListRow } from '../ListRow';

type Props = AccessibilityProps & {
  refuel: Refuel;
  fuelType: FuelType;
  /** The start of the subtitle, such as the date or the time. */
  caption: string;
};

function getIcon({ needsReview, fullTank }: Refuel, fuelType: FuelType): IconName {
  if (needsReview) return 'warning';
  const icon = fuelType === 'electric' ? 'flash' : 'water';
  return fullTank ? icon : `${icon}-outline`;
}

/** Returns the caption of a refuel that has no consumption figure. */
function getStatusLabel({ fullTank, isPreviousRefuelMissing }: Refuel): string {
  if (!fullTank) return 'Partial';
  return isPreviousRefuelMissing ? 'One missed' : 'Full';
}

/** Opens the refuel's editor when pressed. */
export function RefuelRow({ refuel, fuelType, caption, ...accessibilityProps }: Props): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const formatters = useVehicleFormatters();
  const isNarrowWindow = useIsNarrowWindow();
  const figure = useConsumptionHistory(refuel.vehicleId).data?.figuresByRefuelId.get(refuel.id);
  const figureCaption = figure
    ? formatters.getConsumptionUnit(fuelType).symbol
    : getStatusLabel(refuel);
  const quantityText = formatters.formatQuantity(refuel.litres, fuelType);
  const priceText = formatters.formatAmount(refuel.totalPrice);
  return (
    <ListRow
      leading={
        <IconDisc icon={getIcon(refuel, fuelType)} color={refuel.needsReview ? 'warning' : 'car'} />
      }
      title={isNarrowWindow ? priceText : joinDetails([quantityText, priceText])}
      subtitle={joinDetails([
        caption,
        isNarrowWindow ? quantityText : formatters.formatDistance(refuel.odometer),
      ])}
      value={figure ? formatters.formatConsumptionValue(figure, fuelType) : '—'}
      valueCaption={refuel.needsReview ? 'Needs review' : figureCaption}
      onPress={() => navigation.navigate('RefuelEditor', { refuelId: refuel.id })}
      {...accessibilityProps}
    />
  );
}
