import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCalendarActions } from '../../components/events/useCalendarActions';
import { AllDayCaption } from '../../components/grid/AllDayCaption';
import { PagedHourGrid } from '../../components/grid/PagedHourGrid';
import { usePageEvents } from '../../hooks/events/pageEvents';
import type { CalendarDate, DateRange } from '../../lib/dates/calendarDate';
import { getDayAtIndex, getDayIndex } from '../../lib/dates/pageIndexes';
import { getDayRange } from '../../lib/dates/ranges';
import { getInitialMinute } from '../../lib/layout/initialScroll';
import { useServices } from '../../services/services';
import { spacing } from '../../theme';
import { AllDayRow } from './AllDayRow';
import { useDayItems } from './useDayItems';

const MIN_HOUR_HEIGHT = 60;

function getRange(dayIndex: number): DateRange {
  return getDayRange(getDayAtIndex(dayIndex));
}

function renderHeader(dayIndex: number): ReactNode {
  return <AllDayRow date={getDayAtIndex(dayIndex)} />;
}

type Props = { date: CalendarDate; onDateChange: (date: CalendarDate) => void; width: number };

export function DayGrid({ date, onDateChange, width }: Props): ReactNode {
  const { clock } = useServices();
  const { openNewEvent } = useCalendarActions();
  const { data: events = [] } = usePageEvents(getDayRange(date));
  const hasAllDayItems = useDayItems(date).length > 0;
  return (
    <PagedHourGrid
      pageName="day"
      index={getDayIndex(date)}
      onIndexChange={(dayIndex) => onDateChange(getDayAtIndex(dayIndex))}
      getRange={getRange}
      renderHeader={renderHeader}
      headerCaption={
        hasAllDayItems && (
          <View style={styles.caption}>
            <AllDayCaption />
          </View>
        )
      }
      width={width}
      minHourHeight={MIN_HOUR_HEIGHT}
      initialMinute={getInitialMinute(date, events, clock.getNow())}
      onAddEvent={() => openNewEvent(date)}
    />
  );
}

const styles = StyleSheet.create({ caption: { marginTop: spacing.xs } });
