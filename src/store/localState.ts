import * as z from 'zod/v3';
import { pendingCallSchema } from '../lib/calls/pendingCall';

/** Values that survive a restart but are not settings. */
export const localStateSchema = z.object({
  isTodoPanelCollapsed: z.boolean().catch(false),
  lastBackupAt: z.number().nullable().catch(null),
  mileageRatePerKm: z.number().finite().nonnegative().nullable().catch(null),
  pendingCall: pendingCallSchema.nullable().catch(null),
});

export type LocalState = z.infer<typeof localStateSchema>;
