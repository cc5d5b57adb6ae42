import * as z from 'zod/v3';

const ownershipSchema = z.boolean().catch(false);

export const entitlementsSchema = z.object({
  standard: ownershipSchema,
  birthdays: ownershipSchema,
  todos: ownershipSchema,
  callLog: ownershipSchema,
  carManager: ownershipSchema,
  /** The instant at which the app store last confirmed these values. */
  lastVerified: z.number().nullable().catch(null),
});

export type Entitlements = z.infer<typeof entitlementsSchema>;
