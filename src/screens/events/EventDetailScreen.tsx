import type { ReactNode } from 'react';
import { useEventDetails } from '../../hooks/events/eventDetails';
import type { RootScreenProps } from '../../navigation/types';
import { EventDetailContent } from './detail/EventDetailContent';
import { EventGate } from './EventGate';
import { MissingEventState } from './MissingEventState';

export function EventDetailScreen({ route }: RootScreenProps<'EventDetail'>): ReactNode {
  const eventQuery = useEventDetails(route.params.occurrence);
  return (
    <EventGate eventQuery={eventQuery}>
      {(event, calendars) => {
        const calendar = calendars.find(({ id }) => id === event?.calendarId);
        if (!event || !calendar) return <MissingEventState />;
        return <EventDetailContent event={event} calendar={calendar} />;
      }}
    </EventGate>
  );
}
