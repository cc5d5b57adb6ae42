import type { ReactNode } from 'react';
import { EmptyState } from '../../../components/states/EmptyState';
import { useCalendars } from '../../../hooks/calendars';

export function NoWritableCalendarState(): ReactNode {
  const { refetch } = useCalendars();
  return (
    <EmptyState
      icon="lock-closed"
      title="No calendar accepts new events"
      message="The calendars on this phone are read-only or turned off. Add a calendar account in your phone’s settings, then come back."
      action={{ label: 'Check again', onPress: () => void refetch() }}
    />
  );
}
