import * as z from 'zod/v3';
import type { NumberField } from '../../../lib/vehicles/numberFields';
import type { Refuel } from '../../../lib/vehicles/types';
import { createNumberSchema, optionalTextSchema, recordSchema, type RecordValues } from './fields';

export type RefuelValues = RecordValues & {
  odometer: string;
  litres: string;
  totalPrice: string;
  fullTank: boolean;
  isPreviousRefuelMissing: boolean;
  station: string;
};

export type RefuelDraft = Omit<Refuel, 'id' | 'needsReview'>;

export type RefuelNumberFields = Record<'odometer' | 'litres' | 'totalPrice', NumberField>;

export function createRefuelSchema(
  fields: RefuelNumberFields,
  original: Refuel | null,
): z.ZodType<RefuelDraft, z.ZodTypeDef, RefuelValues> {
  return recordSchema.extend({
    odometer: createNumberSchema(fields.odometer, {
      missingMessage: 'Enter the odometer reading.',
      originalValue: original?.odometer,
    }),
    litres: createNumberSchema(fields.litres, {
      missingMessage: 'Enter how much you put in.',
      originalValue: original?.litres,
    }).refine((litres) => litres > 0, 'Enter more than 0.'),
    totalPrice: createNumberSchema(fields.totalPrice, {
      missingMessage: 'Enter what you paid, or 0 if it was free.',
      originalValue: original?.totalPrice,
    }),
    fullTank: z.boolean(),
    isPreviousRefuelMissing: z.boolean(),
    station: optionalTextSchema,
  });
}
