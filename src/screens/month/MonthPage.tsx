import { type ReactNode, useMemo } from 'react';
import { EventRow } from '../../components/events/EventRow';
import { GroupedList } from '../../components/GroupedList';
import { QueryContent } from '../../components/states/QueryContent';
import { SkeletonList } from '../../components/states/SkeletonList';
import { useToday } from '../../hooks/clock';
import { useEvents } from '../../hooks/events/eventQueries';
import { useFormatters } from '../../hooks/locale';
import { useSettings } from '../../hooks/settings';
import { filterEventsInRange, getOccurrenceKey } from '../../lib/calendar/occurrences';
import { type CalendarDate, containsDate } from '../../lib/dates/calendarDate';
import { getMonthGrid } from '../../lib/dates/monthGrid';
import { getAgendaRange, summarizeMonth } from '../../lib/month/monthSummary';
import { DateGrid } from './DateGrid';
import { EmptyAgenda } from './EmptyAgenda';

/** The grid is the list's header, so that the events are reachable on a small phone. */
export function MonthPage({ monthStart }: { monthStart: CalendarDate }): ReactNode {
  const { formatDate } = useFormatters();
  const { weekStart } = useSettings();
  const today = useToday();
  const grid = useMemo(() => getMonthGrid(monthStart, weekStart), [monthStart, weekStart]);
  const eventsQuery = useEvents(grid.range);
  const events = eventsQuery.isError ? undefined : eventsQuery.data;
  const summary = useMemo(
    () => events && summarizeMonth(events, grid, today),
    [events, grid, today],
  );

  const monthName = formatDate(monthStart, 'month');
  const isCurrentMonth = containsDate(grid.month, today);
  const header = isCurrentMonth ? `Coming up in ${monthName}` : `Events in ${monthName}`;
  const items = summary?.agendaEvents ?? [];

  return (
    <GroupedList
      sections={items.length > 0 ? [{ key: 'agenda', header, items }] : []}
      getItemKey={getOccurrenceKey}
      renderItem={(event) => <EventRow event={event} />}
      ListHeaderComponent={<DateGrid grid={grid} markersByDate={summary?.markersByDate} />}
      ListEmptyComponent={
        <QueryContent
          query={eventsQuery}
          errorTitle="Couldn’t load your events"
          skeleton={<SkeletonList rowCount={4} />}
        >
          {(loadedEvents) => (
            <EmptyAgenda
              agendaStart={getAgendaRange(grid.month, today).start}
              hasEarlierEvents={filterEventsInRange(loadedEvents, grid.month).length > 0}
            />
          )}
        </QueryContent>
      }
    />
  );
}
