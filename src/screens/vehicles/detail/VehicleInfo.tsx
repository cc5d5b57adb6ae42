import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { useShowError } from '../../../hooks/dialogs';
import { useVehicleFormatters } from '../../../hooks/vehicles/formatters';
import { useOdometer } from '../../../hooks/vehicles/summary';
import { useSaveVehicle } from '../../../hooks/vehicles/vehicles';
import { joinDetails } from '../../../lib/text';
import { describeVehicle } from '../../../lib/vehicles/labels';
import type { Vehicle } from '../../../lib/vehicles/types';
import type { RootNavigation } from '../../../navigation/types';
import { spacing } from '../../../theme';

export function VehicleInfo({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { formatDistance } = useVehicleFormatters();
  const { data: odometer } = useOdometer(vehicle);
  const saveVehicle = useSaveVehicle();
  const showError = useShowError();

  function unarchiveVehicle(): void {
    saveVehicle({ ...vehicle, archived: false }).catch(() =>
      showError('Couldn’t unarchive', 'Nothing has changed. Please try again.'),
    );
  }

  return (
    <>
      {vehicle.archived && (
        <Notice
          icon="archive"
          color="car"
          message="This vehicle is archived."
          action={{ label: 'Unarchive', onPress: unarchiveVehicle }}
        />
      )}
      <View style={styles.row}>
        <Text variant="secondary" color="secondary" numberOfLines={2} style={styles.details}>
          {joinDetails([
            describeVehicle(vehicle),
            odometer !== undefined && formatDistance(odometer),
          ])}
        </Text>
        <TextButton
          label="Edit"
          color="car"
          onPress={() => navigation.navigate('VehicleEditor', { vehicleId: vehicle.id })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  details: { flex: 1, paddingLeft: spacing.xs / 2 },
});
