import { type ReactNode, useEffectEvent, useLayoutEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CalendarGate } from '../../components/calendar/CalendarGate';
import { PageEventsGate } from '../../components/calendar/PageEventsGate';
import { GridSkeleton } from '../../components/grid/GridSkeleton';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/states/SkeletonList';
import { TodoPanel } from '../../components/todos/TodoPanel';
import { useToday } from '../../hooks/clock';
import { useSelectDate, useSelectedWeek } from '../../hooks/selectedDate';
import { DAYS_PER_WEEK, parseCalendarDate } from '../../lib/dates/calendarDate';
import type { WeekScreenProps } from '../../navigation/types';
import { WeekAgenda } from './WeekAgenda';
import { WeekGrid } from './WeekGrid';
import { WeekHeader } from './WeekHeader';

export function WeekScreen({ route: { params } }: WeekScreenProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const today = useToday();
  const week = useSelectedWeek();
  const selectDate = useSelectDate();
  const isLandscape = width > height;

  // Each navigation creates a new `params` object, so the same link works a second time.
  const selectLinkedDate = useEffectEvent((date?: string) =>
    selectDate(parseCalendarDate(date) ?? today),
  );
  useLayoutEffect(() => {
    if (params) selectLinkedDate(params.date);
  }, [params]);

  const skeleton = isLandscape ? (
    <GridSkeleton dayCount={DAYS_PER_WEEK} hasAxis />
  ) : (
    <SkeletonList rowCount={DAYS_PER_WEEK} />
  );
  return (
    <Screen>
      <WeekHeader />
      <View style={styles.days}>
        <CalendarGate skeleton={skeleton}>
          <PageEventsGate range={week} skeleton={skeleton}>
            {isLandscape ? <WeekGrid /> : <WeekAgenda />}
          </PageEventsGate>
        </CalendarGate>
      </View>
      {!isLandscape && <TodoPanel week={week} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ days: { flex: 1, overflow: 'hidden' } });
