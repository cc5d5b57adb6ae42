import { startOfMinute } from 'date-fns/startOfMinute';
import type { Instant } from '../../../lib/dates/calendarDate';
import { useServices } from '../../../services/services';

/** Returns a function that reads the clock. It drops the seconds, which no picker can show. */
export function useGetCurrentMinute(): () => Instant {
  const { clock } = useServices();
  return () => startOfMinute(clock.getNow()).getTime();
}
