import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { TextField } from '../../../components/form/TextField';
import { RowGroup } from '../../../components/RowGroup';
import { useRegion } from '../../../hooks/locale';
import { useSettings } from '../../../hooks/settings';
import { useVehicleFormatters } from '../../../hooks/vehicles/formatters';
import { useRecentStations } from '../../../hooks/vehicles/refuels';
import { useOdometer } from '../../../hooks/vehicles/summary';
import { createAmountField, createQuantityField } from '../../../lib/vehicles/numberFields';
import { suggestNames } from '../../../lib/vehicles/suggestions';
import type { Vehicle } from '../../../lib/vehicles/types';
import { CalculatedRow } from './CalculatedRow';
import type { RefuelValues } from './refuelSchema';
import { SuggestionChips } from './SuggestionChips';

type Props = { vehicle: Vehicle; isNew: boolean };

export function RefuelFields({ vehicle, isNew }: Props): ReactNode {
  const region = useRegion();
  const { currency } = useSettings();
  const { distanceUnit, formatDistance, formatUnitPrice, getQuantityUnit } = useVehicleFormatters();
  const { control, setValue } = useFormContext<RefuelValues>();
  const { field: fullTankField } = useController({ control, name: 'fullTank' });
  const { field: missedField } = useController({ control, name: 'isPreviousRefuelMissing' });
  const [date, litresText, totalPriceText, station] = useWatch({
    control,
    name: ['date', 'litres', 'totalPrice', 'station'],
  });
  const { data: lastReading } = useOdometer(vehicle, date);
  const { data: recentStations = [] } = useRecentStations(vehicle.id);

  const quantityUnit = getQuantityUnit(vehicle.fuelType);
  const litres = createQuantityField(region, quantityUnit).parseText(litresText);
  const totalPrice = createAmountField(region).parseText(totalPriceText);
  const hasUnitPrice = typeof litres === 'number' && typeof totalPrice === 'number' && litres > 0;

  const numberProps = { control, inputMode: 'decimal' } as const;
  return (
    <>
      <RowGroup>
        <TextField
          {...numberProps}
          name="odometer"
          label="Odometer"
          unit={distanceUnit.symbol}
          hint={isNew && lastReading ? `Last reading: ${formatDistance(lastReading)}` : undefined}
          autoFocus={isNew}
        />
        <TextField
          {...numberProps}
          name="litres"
          label={quantityUnit.name}
          unit={quantityUnit.symbol}
        />
        <TextField {...numberProps} name="totalPrice" label="Total price" unit={currency} />
        {hasUnitPrice && (
          <CalculatedRow
            label="Unit price"
            value={formatUnitPrice({ litres, totalPrice }, vehicle.fuelType)}
          />
        )}
      </RowGroup>
      <RowGroup>
        <SwitchRow
          label={vehicle.fuelType === 'electric' ? 'Full charge' : 'Full tank'}
          color="car"
          hint={fullTankField.value ? undefined : 'This counts towards the next full one.'}
          value={fullTankField.value}
          onChange={fullTankField.onChange}
        />
        <SwitchRow
          label="Previous refuel missed"
          color="car"
          hint={missedField.value ? 'This stretch is left out of your consumption.' : undefined}
          value={missedField.value}
          onChange={missedField.onChange}
        />
      </RowGroup>
      <RowGroup>
        <TextField
          control={control}
          name="station"
          label="Station"
          placeholder="Optional"
          autoCapitalize="words"
        />
      </RowGroup>
      <SuggestionChips
        names={suggestNames(recentStations, station)}
        onSelect={(name) => setValue('station', name, { shouldDirty: true })}
      />
    </>
  );
}
