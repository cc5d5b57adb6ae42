import * as z from 'zod/v3';
import type { NumberField } from '../../../lib/vehicles/numberFields';
import { FUEL_TYPES, MAX_VEHICLE_NAME_LENGTH, type Vehicle } from '../../../lib/vehicles/types';
import { createNumberSchema, optionalTextSchema } from './fields';

type VehicleValues = Pick<Vehicle, 'name' | 'fuelType' | 'archived'> & {
  plate: string;
  initialOdometer: string;
};

export function createVehicleSchema(
  odometerField: NumberField,
  original: Vehicle | null,
): z.ZodType<Omit<Vehicle, 'id'>, z.ZodTypeDef, VehicleValues> {
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, 'Give your vehicle a name.')
      .max(MAX_VEHICLE_NAME_LENGTH, `Use at most ${MAX_VEHICLE_NAME_LENGTH} characters.`),
    plate: optionalTextSchema,
    fuelType: z.enum(FUEL_TYPES),
    initialOdometer: createNumberSchema(odometerField, {
      missingMessage: 'Enter the odometer reading, or 0.',
      originalValue: original?.initialOdometer,
    }),
    archived: z.boolean(),
  });
}
