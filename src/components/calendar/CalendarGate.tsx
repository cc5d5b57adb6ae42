import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useVisibleCalendars } from '../../hooks/calendars';
import type { CalendarViewNavigation } from '../../navigation/types';
import { EmptyState } from '../states/EmptyState';
import { CalendarPermissionGate } from './CalendarPermissionGate';

type Props = { skeleton?: ReactNode; children: ReactNode };

/** Draws a calendar view once at least one calendar is readable and visible. */
export function CalendarGate({ skeleton, children }: Props): ReactNode {
  const navigation = useNavigation<CalendarViewNavigation>();
  const hasVisibleCalendar = useVisibleCalendars().length > 0;
  return (
    <CalendarPermissionGate skeleton={skeleton}>
      {() =>
        hasVisibleCalendar ? (
          children
        ) : (
          <EmptyState
            icon="eye-off"
            title="All calendars are hidden"
            message="Turn on at least one calendar to see its events."
            action={{ label: 'Choose calendars', onPress: () => navigation.navigate('Calendars') }}
          />
        )
      }
    </CalendarPermissionGate>
  );
}
