import { type ReactNode, useMemo } from 'react';
import { EventRow } from '../../components/events/EventRow';
import { GroupedList } from '../../components/GroupedList';
import { QueryContent } from '../../components/states/QueryContent';
import { SkeletonList } from '../../components/states/SkeletonList';
import { useBirthdaysInRange, useRemoveDuplicateBirthdays } from '../../hooks/birthdays';
import { useToday } from '../../hooks/clock';
import { useEvents } from '../../hooks/events/eventQueries';
import { useFormatters } from '../../hooks/locale';
import { useSettings } from '../../hooks/settings';
import { filterEventsInRange } from '../../lib/calendar/occurrences';
import { type CalendarDate, containsDate } from '../../lib/dates/calendarDate';
import { getMonthGrid } from '../../lib/dates/monthGrid';
import {
  type AgendaItem,
  getAgendaItemKey,
  getAgendaRange,
  isBirthday,
  summarizeMonth,
} from '../../lib/month/monthSummary';
import { useTheme } from '../../theme';
import { BirthdayAgendaRow } from './BirthdayAgendaRow';
import { DateGrid } from './DateGrid';
import { EmptyAgenda } from './EmptyAgenda';

function renderAgendaItem(item: AgendaItem): ReactNode {
  return isBirthday(item) ? <BirthdayAgendaRow birthday={item} /> : <EventRow event={item} />;
}

/** The grid is the list's header, so that the events are reachable on a small phone. */
export function MonthPage({ monthStart }: { monthStart: CalendarDate }): ReactNode {
  const { formatDate } = useFormatters();
  const { weekStart } = useSettings();
  const { colors } = useTheme();
  const today = useToday();
  const grid = useMemo(() => getMonthGrid(monthStart, weekStart), [monthStart, weekStart]);
  const eventsQuery = useEvents(grid.range);
  const events = eventsQuery.isError ? undefined : eventsQuery.data;
  const birthdays = useBirthdaysInRange(grid.range);
  const removeDuplicateBirthdays = useRemoveDuplicateBirthdays();
  const summary = useMemo(() => {
    const visibleBirthdays = birthdays.map((birthday) => ({
      ...birthday,
      color: colors.birthdays,
    }));
    return (
      events && summarizeMonth(removeDuplicateBirthdays(events), visibleBirthdays, grid, today)
    );
  }, [birthdays, colors, events, grid, removeDuplicateBirthdays, today]);

  const monthName = formatDate(monthStart, 'month');
  const isCurrentMonth = containsDate(grid.month, today);
  const header = isCurrentMonth ? `Coming up in ${monthName}` : `Events in ${monthName}`;
  const items = summary?.agendaItems ?? [];
  const hasBirthdays = birthdays.some(({ date }) => containsDate(grid.month, date));

  return (
    <GroupedList
      sections={items.length > 0 ? [{ key: 'agenda', header, items }] : []}
      getItemKey={getAgendaItemKey}
      renderItem={renderAgendaItem}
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
              hasEarlierItems={
                hasBirthdays || filterEventsInRange(loadedEvents, grid.month).length > 0
              }
            />
          )}
        </QueryContent>
      }
    />
  );
}
