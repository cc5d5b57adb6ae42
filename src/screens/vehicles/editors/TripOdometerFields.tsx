import { type ReactNode, useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { TextField } from '../../../components/form/TextField';
import { RowGroup } from '../../../components/RowGroup';
import { useVehicleFormatters } from '../../../hooks/vehicles/formatters';
import { getTripDistance } from '../../../lib/vehicles/trips';
import { CalculatedRow } from './CalculatedRow';
import { useOdometerField } from './fields';
import type { TripValues } from './tripSchema';

/** A trip's two readings and, once they are valid, the distance between them. */
export function TripOdometerFields(): ReactNode {
  const { control, getFieldState, trigger } = useFormContext<TripValues>();
  const { distanceUnit, formatDistance } = useVehicleFormatters();
  const { parseText } = useOdometerField();
  const odoStart = parseText(useWatch({ control, name: 'odoStart' }));
  const odoEnd = parseText(useWatch({ control, name: 'odoEnd' }));
  const hasDistance =
    typeof odoStart === 'number' && typeof odoEnd === 'number' && odoEnd >= odoStart;

  // Correcting the start can resolve the error that is shown under the end.
  useEffect(() => {
    if (getFieldState('odoEnd').invalid) void trigger('odoEnd');
  }, [odoStart, getFieldState, trigger]);

  const fieldProps = { control, unit: distanceUnit.symbol, inputMode: 'decimal' } as const;
  return (
    <RowGroup label="Odometer">
      <TextField {...fieldProps} name="odoStart" label="Start" selectTextOnFocus />
      <TextField {...fieldProps} name="odoEnd" label="End" selectTextOnFocus />
      {hasDistance && (
        <CalculatedRow
          label="Distance"
          value={formatDistance(getTripDistance({ odoStart, odoEnd }))}
        />
      )}
    </RowGroup>
  );
}
