import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { IconDisc } from '../../../components/IconDisc';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useVehicleFormatters } from '../../../hooks/vehicles/formatters';
import { createGapTrip, type TripGap } from '../../../lib/vehicles/trips';
import type { RootNavigation } from '../../../navigation/types';

/** Opens the trip that would close `gap` when pressed. */
export function GapRow({ gap }: { gap: TripGap }): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { formatDistance, formatDistanceValue } = useVehicleFormatters();
  const { previousTrip, nextTrip, distanceKm } = gap;
  return (
    <ListRow
      accessibilityHint="Adds the missing trip"
      leading={<IconDisc icon="help" color="warning" />}
      title={
        <Text variant="rowTitle" color="warning">{`${formatDistance(distanceKm)} not logged`}</Text>
      }
      subtitle={`${formatDistanceValue(previousTrip.odoEnd)} – ${formatDistance(nextTrip.odoStart)}`}
      trailing={<Icon name="add-circle-outline" size={24} color="warning" />}
      onPress={() => navigation.navigate('TripEditor', { initialValues: createGapTrip(gap) })}
    />
  );
}
