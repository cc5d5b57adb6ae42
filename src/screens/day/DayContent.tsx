import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CalendarGate } from '../../components/calendar/CalendarGate';
import { PageEventsGate } from '../../components/calendar/PageEventsGate';
import { GridSkeleton } from '../../components/grid/GridSkeleton';
import { useContentWidth } from '../../hooks/contentWidth';
import { useIsOwned } from '../../hooks/entitlements';
import type { CalendarDate } from '../../lib/dates/calendarDate';
import { getDayRange } from '../../lib/dates/ranges';
import { DayGrid } from './DayGrid';
import { LogPanel } from './LogPanel';
import { LogSidebar } from './LogSidebar';
import { ReadFailureNotice } from './ReadFailureNotice';

const SKELETON = <GridSkeleton dayCount={1} hasAxis />;
const SIDEBAR_WIDTH_FRACTION = 0.42;

type Props = { date: CalendarDate; onDateChange: (date: CalendarDate) => void };

/** The hours and the log of `date`. Either is drawn when the other cannot be read. */
export function DayContent({ date, onDateChange }: Props): ReactNode {
  const { width, height } = useWindowDimensions();
  const contentWidth = useContentWidth();
  const isCallLogOwned = useIsOwned('callLog');
  const isCarManagerOwned = useIsOwned('carManager');
  const hasSidebar = width > height && (isCallLogOwned || isCarManagerOwned);
  const sidebarWidth = hasSidebar ? Math.round(contentWidth * SIDEBAR_WIDTH_FRACTION) : 0;
  return (
    <View style={[styles.content, hasSidebar && styles.columns]}>
      <View style={styles.hours}>
        <ReadFailureNotice date={date} />
        <CalendarGate skeleton={SKELETON}>
          <PageEventsGate range={getDayRange(date)} skeleton={SKELETON}>
            <DayGrid date={date} onDateChange={onDateChange} width={contentWidth - sidebarWidth} />
          </PageEventsGate>
        </CalendarGate>
      </View>
      {hasSidebar ? <LogSidebar date={date} width={sidebarWidth} /> : <LogPanel date={date} />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  columns: { flexDirection: 'row' },
  hours: { flex: 1, overflow: 'hidden' },
});
