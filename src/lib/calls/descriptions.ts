import type { CallDirection, CallEntry } from './types';

export const DIRECTION_LABELS: Record<CallDirection, string> = {
  incoming: 'Incoming',
  outgoing: 'Outgoing',
  missed: 'Missed',
};

/** "12 min", or "Missed". */
export function describeDuration({ direction, durationMin }: CallEntry): string {
  return direction === 'missed' ? DIRECTION_LABELS.missed : `${durationMin} min`;
}

/** "Outgoing call, 12 min", or "Missed call". */
export function describeCall(call: CallEntry): string {
  const description = `${DIRECTION_LABELS[call.direction]} call`;
  return call.direction === 'missed' ? description : `${description}, ${describeDuration(call)}`;
}
