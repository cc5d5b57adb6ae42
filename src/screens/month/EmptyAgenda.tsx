import type { ReactNode } from 'react';
import { useCalendarActions } from '../../components/events/useCalendarActions';
import { EmptyState } from '../../components/states/EmptyState';
import { useFormatters } from '../../hooks/locale';
import type { CalendarDate } from '../../lib/dates/calendarDate';

type Props = { agendaStart: CalendarDate; hasEarlierEvents: boolean };

export function EmptyAgenda({ agendaStart, hasEarlierEvents }: Props): ReactNode {
  const { openNewEvent } = useCalendarActions();
  const monthName = useFormatters().formatDate(agendaStart, 'month');
  return (
    <EmptyState
      icon="calendar"
      title={hasEarlierEvents ? `Nothing else in ${monthName}` : `No events in ${monthName}`}
      message="Touch and hold a date to plan something."
      action={{
        label: hasEarlierEvents ? 'Add event' : 'Add first event',
        onPress: () => openNewEvent(agendaStart),
      }}
    />
  );
}
