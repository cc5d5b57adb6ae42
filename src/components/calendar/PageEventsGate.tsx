import { type ReactNode, useState } from 'react';
import { usePageEvents } from '../../hooks/events/pageEvents';
import type { DateRange } from '../../lib/dates/calendarDate';
import { ErrorState } from '../states/ErrorState';

type Props = { range: DateRange; skeleton: ReactNode; children: ReactNode };

/**
 * Mounts a pager once the events of its first page, `range`, have loaded, so that the neighbours'
 * reads do not delay that page. The pager then stays mounted while other pages load.
 */
export function PageEventsGate({ range, skeleton, children }: Props): ReactNode {
  const { data, isError, refetch } = usePageEvents(range);
  const [hasLoaded, setHasLoaded] = useState(false);
  if (data && !hasLoaded) setHasLoaded(true);

  if (isError) return <ErrorState title="Couldn’t load your events" onRetry={() => refetch()} />;
  return hasLoaded ? children : skeleton;
}
