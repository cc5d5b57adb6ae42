import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider, useController, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormScreen } from '../../../components/form/FormScreen';
import { GroupLabel } from '../../../components/GroupLabel';
import { Segments } from '../../../components/Segments';
import { useShowSnackbar } from '../../../hooks/snackbar';
import { useSaveTrip } from '../../../hooks/vehicles/trips';
import { TRIP_PURPOSE_LABELS } from '../../../lib/vehicles/labels';
import { createReturnTrip, type TripDraft } from '../../../lib/vehicles/trips';
import { type Trip, TRIP_PURPOSES } from '../../../lib/vehicles/types';
import type { RootNavigation } from '../../../navigation/types';
import { useServices } from '../../../services/services';
import { useRecordDeletion } from '../recordDeletion';
import { useGetCurrentMinute } from './currentMinute';
import { useOdometerField } from './fields';
import { RecordFields } from './RecordFields';
import type { RecordFormProps } from './RecordLoader';
import { RouteFields } from './RouteFields';
import { TripOdometerFields } from './TripOdometerFields';
import { useTripProposals } from './tripProposals';
import { type TripValues, useTripSchema } from './tripSchema';

const PURPOSE_OPTIONS = TRIP_PURPOSES.map((value) => ({
  value,
  label: TRIP_PURPOSE_LABELS[value],
}));

type Props = RecordFormProps<Trip> & {
  /** The stored trip, or what is known of a new one. Proposals fill the other fields. */
  givenValues: Partial<TripDraft> & Pick<TripDraft, 'date'>;
};

export function TripForm({ record, vehicles, initialVehicle, givenValues }: Props): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { generateId } = useServices();
  const getCurrentMinute = useGetCurrentMinute();
  const getDeletion = useRecordDeletion();
  const saveTrip = useSaveTrip();
  const showSnackbar = useShowSnackbar();
  const odometerField = useOdometerField();

  const form = useForm<TripValues, unknown, TripDraft>({
    resolver: zodResolver(useTripSchema(givenValues)),
    defaultValues: {
      vehicleId: initialVehicle.id,
      date: givenValues.date,
      fromPlace: givenValues.fromPlace ?? '',
      toPlace: givenValues.toPlace ?? '',
      odoStart: odometerField.formatValue(givenValues.odoStart),
      odoEnd: odometerField.formatValue(givenValues.odoEnd),
      purpose: givenValues.purpose ?? 'private',
      notes: givenValues.notes ?? '',
    },
  });
  const { control } = form;
  const vehicleId = useWatch({ control, name: 'vehicleId' });
  const { field: purposeField } = useController({ control, name: 'purpose' });
  useTripProposals(
    form,
    vehicles.find(({ id }) => id === vehicleId) ?? initialVehicle,
    givenValues,
  );

  async function saveDraft(draft: TripDraft): Promise<TripDraft> {
    await saveTrip({ ...draft, id: record?.id ?? generateId() });
    return draft;
  }

  function closeAndOfferReturnTrip(draft: TripDraft): void {
    navigation.goBack();
    // A given start marks an edited trip, a filled gap or a return trip. None of them needs a return.
    if (givenValues.odoStart !== undefined || draft.fromPlace === draft.toPlace) return;
    const returnTrip = createReturnTrip(draft, getCurrentMinute());
    showSnackbar({
      text: 'Trip saved',
      action: {
        label: 'Add return trip',
        onPress: () => navigation.push('TripEditor', { initialValues: returnTrip }),
      },
    });
  }

  return (
    <FormScreen
      title={record ? 'Edit trip' : 'New trip'}
      color="car"
      form={form}
      onSave={saveDraft}
      onSaved={closeAndOfferReturnTrip}
      isPrefilled={!record && Boolean(givenValues.toPlace)}
      deletion={record ? getDeletion({ kind: 'trip', ...record }) : undefined}
    >
      <FormProvider {...form}>
        <RecordFields vehicles={vehicles}>
          <RouteFields />
          <TripOdometerFields />
          <View>
            <GroupLabel>Purpose</GroupLabel>
            <Segments
              label="Purpose"
              options={PURPOSE_OPTIONS}
              value={purposeField.value}
              onChange={purposeField.onChange}
            />
          </View>
        </RecordFields>
      </FormProvider>
    </FormScreen>
  );
}
