import type { ReactNode } from 'react';
import { EmptyState } from '../../../components/states/EmptyState';
import { useCalendars } from '../../../hooks/calendars';

export function NoWritableCalendarState(): ReactNode {
  const { refetch } = useCalendars();
  return (
    <EmptyState
      icon="calendar"
      title="No calendar accepts new events"
      message="Yours are read-only or turned off. Add a calendar account in your phone’s settings."
      action={{ label: 'Check again', onPress: () => void refetch() }}
    />
  );
}
