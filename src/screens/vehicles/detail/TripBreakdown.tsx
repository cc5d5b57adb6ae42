import type { ReactNode } from 'react';
import { useVehicleFormatters } from '../../../hooks/vehicles/formatters';
import { TRIP_PURPOSE_LABELS } from '../../../lib/vehicles/labels';
import type { TripPurpose } from '../../../lib/vehicles/types';
import type { ColorName } from '../../../theme';
import { type BarSegment, BreakdownBar } from './BreakdownBar';

type Props = { distancesKm: Record<TripPurpose, number>; width: number };

export function TripBreakdown({ distancesKm, width }: Props): ReactNode {
  const { formatDistance } = useVehicleFormatters();

  function createSegment(purpose: TripPurpose, color: ColorName): BarSegment {
    const value = distancesKm[purpose];
    return { label: TRIP_PURPOSE_LABELS[purpose], value, valueText: formatDistance(value), color };
  }

  const segments = [createSegment('business', 'car'), createSegment('private', 'secondary')];
  return (
    <BreakdownBar
      title="Logged trips"
      detail={formatDistance(distancesKm.business + distancesKm.private)}
      segments={segments.filter((segment) => segment.value > 0)}
      width={width}
    />
  );
}
