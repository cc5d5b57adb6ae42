import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyPageNotice } from '../../components/calendar/EmptyPageNotice';
import { useAllDayItems } from '../../components/calendar/useAllDayItems';
import { useCalendarActions } from '../../components/events/useCalendarActions';
import { useToday } from '../../hooks/clock';
import { usePageEvents } from '../../hooks/events/pageEvents';
import { indexEventsByDay } from '../../lib/calendar/eventsByDay';
import { containsDate, type DateRange } from '../../lib/dates/calendarDate';
import { getDefaultDate } from '../../lib/dates/pageIndexes';
import { isHourGridEvent } from '../../lib/layout/daySegments';
import { spacing } from '../../theme';
import { DayRow } from './DayRow';
import { useRevealRow } from './useRevealRow';

/** The seven day rows of `week`. They share any spare height, and scroll if there is too little. */
export function AgendaPage({ week }: { week: DateRange }): ReactNode {
  const today = useToday();
  const { data: events } = usePageEvents(week);
  const allDayItems = useAllDayItems(week);
  const { openNewEvent } = useCalendarActions();
  const { scrollViewRef, onViewportLayout, onRowLayout, onTouchStart } = useRevealRow();
  const timedEventsByDay = indexEventsByDay(events?.filter(isHourGridEvent) ?? [], week);

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={onViewportLayout}
      onTouchStart={onTouchStart}
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      <EmptyPageNotice
        range={week}
        pageName="week"
        onAddEvent={() => openNewEvent(getDefaultDate(week, today))}
        style={styles.notice}
      />
      {[...timedEventsByDay].map(([date, timedEvents]) => (
        <DayRow
          key={date}
          date={date}
          isToday={date === today}
          isLoading={!events}
          allDayItems={allDayItems.filter(({ range }) => containsDate(range, date))}
          timedEvents={timedEvents}
          onLayout={date === today ? onRowLayout : undefined}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  notice: { marginHorizontal: spacing.md, marginVertical: spacing.sm },
});
