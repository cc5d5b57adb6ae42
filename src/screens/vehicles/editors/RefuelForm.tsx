import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { FormScreen } from '../../../components/form/FormScreen';
import { Notice } from '../../../components/Notice';
import { useFormatters, useRegion } from '../../../hooks/locale';
import { useVehicleFormatters } from '../../../hooks/vehicles/formatters';
import { useSaveRefuel } from '../../../hooks/vehicles/refuels';
import { toCalendarDate } from '../../../lib/dates/calendarDate';
import {
  createAmountField,
  createOdometerField,
  createQuantityField,
} from '../../../lib/vehicles/numberFields';
import type { OdometerConflict } from '../../../lib/vehicles/refuelOrder';
import type { Refuel, Vehicle } from '../../../lib/vehicles/types';
import { useServices } from '../../../services/services';
import { useRecordDeletion } from '../recordDeletion';
import { useGetCurrentMinute } from './currentMinute';
import { RecordFields } from './RecordFields';
import type { RecordFormProps } from './RecordLoader';
import { RefuelFields } from './RefuelFields';
import {
  createRefuelSchema,
  type RefuelDraft,
  type RefuelNumberFields,
  type RefuelValues,
} from './refuelSchema';

export function RefuelForm({
  record,
  vehicles,
  initialVehicle,
}: RecordFormProps<Refuel>): ReactNode {
  const { generateId, haptics } = useServices();
  const region = useRegion();
  const { formatDate } = useFormatters();
  const { distanceUnit, formatDistance, getQuantityUnit } = useVehicleFormatters();
  const getCurrentMinute = useGetCurrentMinute();
  const getDeletion = useRecordDeletion();
  const saveRefuel = useSaveRefuel();

  function getVehicle(vehicleId: string): Vehicle {
    return vehicles.find(({ id }) => id === vehicleId) ?? initialVehicle;
  }

  function createFields(vehicleId: string): RefuelNumberFields {
    return {
      odometer: createOdometerField(region, distanceUnit),
      litres: createQuantityField(region, getQuantityUnit(getVehicle(vehicleId).fuelType)),
      totalPrice: createAmountField(region),
    };
  }

  const initialFields = createFields(initialVehicle.id);
  const form = useForm<RefuelValues, unknown, RefuelDraft>({
    // The unit of the quantity depends on the chosen vehicle.
    resolver: (values, context, options) => {
      const schema = createRefuelSchema(createFields(values.vehicleId), record);
      return zodResolver(schema)(values, context, options);
    },
    defaultValues: {
      vehicleId: initialVehicle.id,
      date: record?.date ?? getCurrentMinute(),
      odometer: initialFields.odometer.formatValue(record?.odometer),
      litres: initialFields.litres.formatValue(record?.litres),
      totalPrice: initialFields.totalPrice.formatValue(record?.totalPrice),
      fullTank: record?.fullTank ?? true,
      isPreviousRefuelMissing: record?.isPreviousRefuelMissing ?? false,
      station: record?.station ?? '',
      notes: record?.notes ?? '',
    },
  });
  const vehicle = getVehicle(useWatch({ control: form.control, name: 'vehicleId' }));

  function describeConflict({ code, neighbour }: OdometerConflict): string {
    const comparison = code === 'notAbovePrevious' ? 'higher' : 'lower';
    const dateText = formatDate(toCalendarDate(neighbour.date), 'dayMonthYear');
    const readingText = formatDistance(neighbour.odometer);
    return `This must be ${comparison} than ${readingText}, your refuel on ${dateText}.`;
  }

  async function saveDraft(draft: RefuelDraft): Promise<'saved' | 'cancelled'> {
    const id = record?.id ?? generateId();
    const conflict = await saveRefuel({ ...draft, id, needsReview: false });
    if (!conflict) return 'saved';
    haptics.playFeedback('error');
    form.setError('odometer', { message: describeConflict(conflict) }, { shouldFocus: true });
    return 'cancelled';
  }

  return (
    <FormScreen
      title={record ? 'Edit refuel' : 'New refuel'}
      color="car"
      form={form}
      onSave={saveDraft}
      isPrefilled={record?.needsReview}
      deletion={record ? getDeletion({ kind: 'refuel', ...record }) : undefined}
    >
      {record?.needsReview && (
        <Notice
          icon="warning"
          color="warning"
          message="This imported reading was missing, repeated or out of order. Check it and save, or delete it if it’s a double entry."
        />
      )}
      <FormProvider {...form}>
        <RecordFields vehicles={vehicles}>
          <RefuelFields vehicle={vehicle} isNew={!record} />
        </RecordFields>
      </FormProvider>
    </FormScreen>
  );
}
