import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';
import { useVehicleFormatters } from '../../hooks/vehicles/formatters';
import { joinDetails } from '../../lib/text';
import { formatRoute, TRIP_PURPOSE_LABELS } from '../../lib/vehicles/labels';
import { getTripDistance } from '../../lib/vehicles/trips';
import type { Trip } from '../../lib/vehicles/types';
import type { RootNavigation } from '../../navigation/types';
import { IconDisc } from '../IconDisc';
import { ListRow } from '../ListRow';

type Props = AccessibilityProps & {
  trip: Trip;
  /** The start of the subtitle, such as the date or the time. */
  caption: string;
};

/** Opens the trip's editor when pressed. */
export function TripRow({ trip, caption, ...accessibilityProps }: Props): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { formatDistance } = useVehicleFormatters();
  return (
    <ListRow
      leading={<IconDisc icon={trip.purpose === 'business' ? 'briefcase' : 'car'} color="car" />}
      title={formatRoute(trip)}
      subtitle={joinDetails([caption, trip.notes ?? formatDistance(trip.odoEnd)])}
      value={formatDistance(getTripDistance(trip))}
      valueCaption={TRIP_PURPOSE_LABELS[trip.purpose]}
      onPress={() => navigation.navigate('TripEditor', { tripId: trip.id })}
      {...accessibilityProps}
    />
  );
}
