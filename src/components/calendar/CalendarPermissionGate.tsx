import type { ReactNode } from 'react';
import { useCalendarPermission, useCalendars } from '../../hooks/calendars';
import type { DeviceCalendar } from '../../lib/calendar/types';
import { EmptyState } from '../states/EmptyState';
import { PermissionGate } from '../states/PermissionGate';
import { QueryContent } from '../states/QueryContent';

type Props = { skeleton?: ReactNode; children: (calendars: DeviceCalendar[]) => ReactNode };

/** Draws `children` once calendar access is granted and the phone has at least one calendar. */
export function CalendarPermissionGate({ skeleton, children }: Props): ReactNode {
  const permission = useCalendarPermission();
  const calendarsQuery = useCalendars();
  return (
    <PermissionGate
      permission={permission}
      icon="calendar"
      requestTitle="See your week"
      deniedTitle="Calendar access is off"
      reason="Sennight shows the events in your phone’s calendars and keeps no copy of them."
      skeleton={skeleton}
    >
      <QueryContent
        query={calendarsQuery}
        errorTitle="Couldn’t load your calendars"
        skeleton={skeleton}
      >
        {(calendars) =>
          calendars.length > 0 ? (
            children(calendars)
          ) : (
            <EmptyState
              icon="calendar"
              title="No calendars on this phone"
              message="Add a calendar account in your phone’s settings, then come back."
              action={{ label: 'Check again', onPress: () => void calendarsQuery.refetch() }}
            />
          )
        }
      </QueryContent>
    </PermissionGate>
  );
}
