import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCalendarActions } from '../../components/events/useCalendarActions';
import { GroupedList } from '../../components/GroupedList';
import { Notice } from '../../components/Notice';
import { useToday } from '../../hooks/clock';
import { useFormatters } from '../../hooks/locale';
import { groupBy } from '../../lib/collections';
import { containsDate, createCalendarDate } from '../../lib/dates/calendarDate';
import { getThursday } from '../../lib/dates/ranges';
import type { WeekSummary, YearSummary } from '../../lib/year/yearSummary';
import { spacing } from '../../theme';
import { WeekRow } from './WeekRow';

type Props = { year: number; summary: YearSummary };

function getWeekKey(week: WeekSummary): string {
  return week.range.start;
}

/** Lists each week under the month of its Thursday. It opens at the month of the current week. */
export function WeekList({ year, summary }: Props): ReactNode {
  const { formatDate } = useFormatters();
  const { openNewEvent } = useCalendarActions();
  const today = useToday();
  const sections = useMemo(() => {
    const weeksByMonth = groupBy(summary.weeks, ({ range }) =>
      formatDate(getThursday(range), 'month'),
    );
    return [...weeksByMonth].map(([month, items]) => ({ key: month, header: month, items }));
  }, [summary, formatDate]);
  const isCurrentWeek = (week: WeekSummary): boolean => containsDate(week.range, today);
  const currentSection = sections.find(({ items }) => items.some(isCurrentWeek));
  // 4 January is always in week 1.
  const newEventDate = currentSection ? today : createCalendarDate(year, 1, 4);

  return (
    <>
      {summary.eventCount === 0 && (
        <View style={styles.notice}>
          <Notice
            icon="calendar-outline"
            message="No events in these weeks"
            action={{ label: 'Add first event', onPress: () => openNewEvent(newEventDate) }}
          />
        </View>
      )}
      <GroupedList
        sections={sections}
        getItemKey={getWeekKey}
        initialKey={currentSection?.key}
        renderItem={(week) => (
          <WeekRow
            week={week}
            isCurrent={isCurrentWeek(week)}
            maxDailyEventCount={summary.maxDailyEventCount}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
