import * as z from 'zod/v3';
import { useRegion } from '../../../hooks/locale';
import { useVehicleFormatters } from '../../../hooks/vehicles/formatters';
import { trimToNull } from '../../../lib/text';
import {
  createOdometerField,
  type NumberField,
  type NumberFieldError,
} from '../../../lib/vehicles/numberFields';

export const optionalTextSchema = z.string().transform(trimToNull);

/** The fields that `RecordFields` draws in every trip, refuel and cost. */
export const recordSchema = z.object({
  vehicleId: z.string(),
  date: z.number(),
  notes: optionalTextSchema,
});

export type RecordValues = z.input<typeof recordSchema>;

type NumberOptions = {
  /** The error for a blank field. */
  missingMessage: string;
  /** The value that the form opened with, which unchanged text keeps unrounded. */
  originalValue: number | undefined;
};

/** Returns a schema that converts the text of `field` to its stored value. */
export function createNumberSchema(
  field: NumberField,
  { missingMessage, originalValue }: NumberOptions,
): z.ZodType<number, z.ZodTypeDef, string> {
  const messages: Record<NumberFieldError, string> = {
    missing: missingMessage,
    notANumber: 'Enter a number of 0 or more.',
    tooLarge: 'That number is too large.',
  };
  return z.string().transform((text, context) => {
    const result = field.parseText(text, originalValue);
    if (typeof result === 'number') return result;
    context.addIssue({ code: 'custom', message: messages[result], fatal: true });
    return z.NEVER;
  });
}

export function useOdometerField(): NumberField {
  return createOdometerField(useRegion(), useVehicleFormatters().distanceUnit);
}
