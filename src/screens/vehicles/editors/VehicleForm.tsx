import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { FormScreen } from '../../../components/form/FormScreen';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { TextField } from '../../../components/form/TextField';
import { GroupLabel } from '../../../components/GroupLabel';
import { RowGroup } from '../../../components/RowGroup';
import { Segments } from '../../../components/Segments';
import { useFormatters } from '../../../hooks/locale';
import { useVehicleFormatters } from '../../../hooks/vehicles/formatters';
import { useDeleteVehicle, useSaveVehicle } from '../../../hooks/vehicles/vehicles';
import { FUEL_TYPE_LABELS } from '../../../lib/vehicles/labels';
import { FUEL_TYPES, type RecordKind, type Vehicle } from '../../../lib/vehicles/types';
import { useServices } from '../../../services/services';
import { useOdometerField } from './fields';
import { createVehicleSchema } from './vehicleSchema';

const FUEL_TYPE_OPTIONS = FUEL_TYPES.map((value) => ({ value, label: FUEL_TYPE_LABELS[value] }));

type Props = {
  /** Null for a new vehicle. */
  vehicle: Vehicle | null;
  recordCounts: Record<RecordKind, number>;
};

export function VehicleForm({ vehicle, recordCounts }: Props): ReactNode {
  const { generateId } = useServices();
  const { formatCount } = useFormatters();
  const { distanceUnit } = useVehicleFormatters();
  const odometerField = useOdometerField();
  const saveVehicle = useSaveVehicle();
  const deleteVehicle = useDeleteVehicle();

  const form = useForm({
    resolver: zodResolver(createVehicleSchema(odometerField, vehicle)),
    defaultValues: {
      name: vehicle?.name ?? '',
      plate: vehicle?.plate ?? '',
      fuelType: vehicle?.fuelType ?? 'petrol',
      initialOdometer: odometerField.formatValue(vehicle?.initialOdometer ?? 0),
      archived: vehicle?.archived ?? false,
    },
  });
  const { control } = form;
  const { field: fuelTypeField } = useController({ control, name: 'fuelType' });
  const { field: archivedField } = useController({ control, name: 'archived' });

  const formatRecordCount = (kind: RecordKind): string => formatCount(recordCounts[kind], kind);
  const deletion = vehicle && {
    label: 'Delete vehicle',
    title: `Delete ${vehicle.name}?`,
    message:
      `Its ${formatRecordCount('trip')}, ${formatRecordCount('refuel')} and ` +
      `${formatRecordCount('cost')} will be deleted too. To keep them, archive it instead.`,
    onDelete: () => deleteVehicle(vehicle.id),
  };
  return (
    <FormScreen
      title={vehicle ? 'Edit vehicle' : 'New vehicle'}
      color="car"
      form={form}
      onSave={(draft) => saveVehicle({ ...draft, id: vehicle?.id ?? generateId() })}
      deletion={deletion ?? undefined}
    >
      <RowGroup>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="Make, model or nickname"
          autoCapitalize="words"
          autoFocus={!vehicle}
        />
        <TextField
          control={control}
          name="plate"
          label="Plate"
          placeholder="Optional"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="initialOdometer"
          label="Initial odometer"
          unit={distanceUnit.symbol}
          inputMode="decimal"
          selectTextOnFocus
        />
      </RowGroup>
      <View>
        <GroupLabel>Fuel type</GroupLabel>
        <Segments
          label="Fuel type"
          options={FUEL_TYPE_OPTIONS}
          value={fuelTypeField.value}
          onChange={fuelTypeField.onChange}
        />
      </View>
      {vehicle && (
        <RowGroup footer="An archived vehicle keeps its records, but isn’t offered for new ones.">
          <SwitchRow
            label="Archived"
            color="car"
            value={archivedField.value}
            onChange={archivedField.onChange}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
