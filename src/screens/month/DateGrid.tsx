import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateButtonProps } from '../../components/calendar/useDateButtonProps';
import { WeekdayLabels } from '../../components/calendar/WeekdayLabels';
import { useCalendarActions } from '../../components/events/useCalendarActions';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useToday } from '../../hooks/clock';
import { useFormatters } from '../../hooks/locale';
import { useIsNarrowWindow } from '../../hooks/narrowWindow';
import { type CalendarDate, containsDate, listDates } from '../../lib/dates/calendarDate';
import type { MonthGrid } from '../../lib/dates/monthGrid';
import { getWeekNumber } from '../../lib/dates/ranges';
import type { DayMarkers } from '../../lib/month/monthSummary';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { DateCell, NUMBER_LINE_HEIGHT } from './DateCell';

const WEEK_BADGE_HEIGHT = 20;

type Props = {
  grid: MonthGrid;
  /** Undefined until the events have loaded. */
  markersByDate: ReadonlyMap<CalendarDate, DayMarkers> | undefined;
};

export const DateGrid = memo(function DateGrid({ grid, markersByDate }: Props): ReactNode {
  const styles = useStyles();
  const { openWeek } = useCalendarActions();
  const { formatCount } = useFormatters();
  const getDateButtonProps = useDateButtonProps();
  const isNarrowWindow = useIsNarrowWindow();
  const today = useToday();

  function listCountTexts(date: CalendarDate): string[] {
    const markers = markersByDate?.get(date);
    if (!markers) return [];
    const eventText = formatCount(markers.eventCount, 'event');
    if (markers.birthdayCount === 0) return [eventText];
    return [eventText, formatCount(markers.birthdayCount, 'birthday')];
  }

  return (
    <View style={styles.grid}>
      <WeekdayLabels month={grid.month.start} style={[styles.row, styles.weekdays]} />
      {grid.weeks.map((week) => (
        <View key={week.start} style={styles.row}>
          <Touchable
            aria-label={`Week ${getWeekNumber(week)}`}
            onPress={() => openWeek(week)}
            style={styles.weekNumber}
          >
            <View style={styles.weekBadge}>
              <Text variant="axis" weight="medium" color="secondary" isTabular isFixed>
                {getWeekNumber(week)}
              </Text>
            </View>
          </Touchable>
          {listDates(week).map((date) => (
            <DateCell
              key={date}
              date={date}
              isToday={date === today}
              isInMonth={containsDate(grid.month, date)}
              isNarrow={isNarrowWindow}
              dotColors={markersByDate?.get(date)?.dotColors ?? []}
              buttonProps={getDateButtonProps(date, listCountTexts(date))}
            />
          ))}
        </View>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  // The negative margin cancels the list's padding.
  grid: { marginHorizontal: -spacing.md, marginBottom: sizes.rowGap },
  row: {
    flexDirection: 'row',
    paddingRight: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  weekdays: { paddingLeft: sizes.touchTarget, paddingBottom: spacing.sm },
  weekNumber: { width: sizes.touchTarget, alignItems: 'center' },
  weekBadge: {
    width: 24,
    height: WEEK_BADGE_HEIGHT,
    marginTop: (NUMBER_LINE_HEIGHT - WEEK_BADGE_HEIGHT) / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
  },
}));
