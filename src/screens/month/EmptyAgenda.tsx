import type { ReactNode } from 'react';
import { useCalendarActions } from '../../components/events/useCalendarActions';
import { EmptyState } from '../../components/states/EmptyState';
import { useFormatters } from '../../hooks/locale';
import type { CalendarDate } from '../../lib/dates/calendarDate';

type Props = { agendaStart: CalendarDate; hasEarlierItems: boolean };

export function EmptyAgenda({ agendaStart, hasEarlierItems }: Props): ReactNode {
  const { openNewEvent } = useCalendarActions();
  const monthName = useFormatters().formatDate(agendaStart, 'month');
  return (
    <EmptyState
      icon="calendar"
      title={hasEarlierItems ? `Nothing else in ${monthName}` : `No events in ${monthName}`}
      message="Touch and hold a date to plan something."
      action={{
        label: hasEarlierItems ? 'Add event' : 'Add first event',
        onPress: () => openNewEvent(agendaStart),
      }}
    />
  );
}
