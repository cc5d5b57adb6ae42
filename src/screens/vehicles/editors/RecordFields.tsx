import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { DateTimeRow } from '../../../components/form/DateTimeRow';
import { SelectRow } from '../../../components/form/SelectRow';
import { TextField } from '../../../components/form/TextField';
import { RowGroup } from '../../../components/RowGroup';
import { describeVehicle } from '../../../lib/vehicles/labels';
import type { Vehicle } from '../../../lib/vehicles/types';
import type { RecordValues } from './fields';

type Props = { vehicles: Vehicle[]; children: ReactNode };

/** Draws the vehicle and the date above `children` and the notes below. Needs a `FormProvider`. */
export function RecordFields({ vehicles, children }: Props): ReactNode {
  const { control } = useFormContext<RecordValues>();
  const { field: vehicleField } = useController({ control, name: 'vehicleId' });
  const { field: dateField } = useController({ control, name: 'date' });
  const vehicleOptions = vehicles.map((vehicle) => ({
    value: vehicle.id,
    label: vehicle.name,
    description: describeVehicle(vehicle),
  }));
  return (
    <>
      <RowGroup>
        <SelectRow
          label="Vehicle"
          color="car"
          options={vehicleOptions}
          value={vehicleField.value}
          onChange={vehicleField.onChange}
        />
        <DateTimeRow
          label="Date"
          color="car"
          value={dateField.value}
          onChange={dateField.onChange}
        />
      </RowGroup>
      {children}
      <RowGroup>
        <TextField control={control} name="notes" label="Notes" layout="multiline" />
      </RowGroup>
    </>
  );
}
