import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { CalendarPermissionGate } from '../../components/calendar/CalendarPermissionGate';
import { Screen } from '../../components/Screen';
import { QueryContent } from '../../components/states/QueryContent';
import type { DeviceCalendar, EventDetails } from '../../lib/calendar/types';
import { EventSkeleton } from './EventSkeleton';

type Props = {
  eventQuery: UseQueryResult<EventDetails | null>;
  children: (event: EventDetails | null, calendars: DeviceCalendar[]) => ReactNode;
};

/** Draws the permission, loading and error states of a screen about one event. */
export function EventGate({ eventQuery, children }: Props): ReactNode {
  const skeleton = <EventSkeleton />;
  return (
    <Screen>
      <CalendarPermissionGate skeleton={skeleton}>
        {(calendars) => (
          <QueryContent
            query={eventQuery}
            errorTitle="Couldn’t load this event"
            skeleton={skeleton}
          >
            {(event) => children(event, calendars)}
          </QueryContent>
        )}
      </CalendarPermissionGate>
    </Screen>
  );
}
