import * as z from 'zod/v3';
import { useVehicleFormatters } from '../../../hooks/vehicles/formatters';
import { getTripDistance, type TripDraft } from '../../../lib/vehicles/trips';
import { TRIP_PURPOSES, type TripPurpose } from '../../../lib/vehicles/types';
import { createNumberSchema, recordSchema, type RecordValues, useOdometerField } from './fields';

export type TripValues = RecordValues & {
  fromPlace: string;
  toPlace: string;
  odoStart: string;
  odoEnd: string;
  purpose: TripPurpose;
};

export function useTripSchema(
  original: Partial<TripDraft>,
): z.ZodType<TripDraft, z.ZodTypeDef, TripValues> {
  const odometerField = useOdometerField();
  const { formatDistance } = useVehicleFormatters();
  return recordSchema
    .extend({
      fromPlace: z.string().trim().min(1, 'Enter where the trip started.'),
      toPlace: z.string().trim().min(1, 'Enter where the trip ended.'),
      odoStart: createNumberSchema(odometerField, {
        missingMessage: 'Enter the reading at the start.',
        originalValue: original.odoStart,
      }),
      odoEnd: createNumberSchema(odometerField, {
        missingMessage: 'Enter the reading at the end.',
        originalValue: original.odoEnd,
      }),
      purpose: z.enum(TRIP_PURPOSES),
    })
    .superRefine((trip, context) => {
      if (getTripDistance(trip) >= 0) return;
      const message = `End can’t be lower than the start, ${formatDistance(trip.odoStart)}.`;
      context.addIssue({ code: 'custom', path: ['odoEnd'], message });
    });
}
