import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import * as z from 'zod/v3';
import { useRegion } from '../../hooks/locale';
import { useSavedRatePerKm, useSaveRatePerKm } from '../../hooks/mileageReport';
import { useVehicleFormatters } from '../../hooks/vehicles/formatters';
import { createRateField } from '../../lib/report/rate';
import type { NumberField } from '../../lib/vehicles/numberFields';

type RateValues = { rate: string };
type ParsedRateValues = { rate: number | null };

type RateForm = {
  form: UseFormReturn<RateValues, unknown, ParsedRateValues>;
  /** Null while the field is blank or invalid. */
  ratePerKm: number | null;
};

const ERROR_MESSAGES = {
  notANumber: 'Enter the rate as a number, or leave it empty.',
  tooLarge: 'That rate is too large.',
};

function createRateSchema(
  field: NumberField,
): z.ZodType<ParsedRateValues, z.ZodTypeDef, RateValues> {
  return z.object({
    rate: z.string().transform((text, context) => {
      const result = field.parseText(text);
      if (typeof result === 'number') return result;
      if (result !== 'missing')
        context.addIssue({ code: 'custom', message: ERROR_MESSAGES[result] });
      return null;
    }),
  });
}

/** Starts from the remembered rate, and remembers each valid rate that the user types. */
export function useRateForm(): RateForm {
  const field = createRateField(useRegion(), useVehicleFormatters().distanceUnit);
  const savedRatePerKm = useSavedRatePerKm();
  const saveRatePerKm = useSaveRatePerKm();
  const savedText = field.formatValue(savedRatePerKm ?? undefined);
  const schema = createRateSchema(field);
  const form = useForm({
    defaultValues: { rate: savedText },
    resolver: zodResolver(schema),
    mode: 'onTouched',
  });
  const text = useWatch({ control: form.control, name: 'rate' });
  const ratePerKm = schema.safeParse({ rate: text }).data?.rate;

  useEffect(() => {
    if (ratePerKm !== undefined && text !== savedText) saveRatePerKm(ratePerKm);
  }, [ratePerKm, text, savedText, saveRatePerKm]);

  return { form, ratePerKm: ratePerKm ?? null };
}
