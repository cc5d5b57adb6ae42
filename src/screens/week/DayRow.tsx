import { isWeekend } from 'date-fns/isWeekend';
import type { ReactNode } from 'react';
import { type LayoutChangeEvent, Pressable, StyleSheet, View } from 'react-native';
import { DateDisc } from '../../components/calendar/DateDisc';
import { DayChips } from '../../components/calendar/DayChips';
import type { AllDayItem } from '../../components/calendar/useAllDayItems';
import { useDateButtonProps } from '../../components/calendar/useDateButtonProps';
import { useCalendarActions } from '../../components/events/useCalendarActions';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/locale';
import { getOccurrenceKey } from '../../lib/calendar/occurrences';
import type { VisibleEvent } from '../../lib/calendar/types';
import { applyOpacity } from '../../lib/color';
import { type CalendarDate, toLocalDate } from '../../lib/dates/calendarDate';
import type { TimedEventTiming } from '../../lib/events/timing';
import { createThemedStyles, radius, spacing } from '../../theme';
import { DayTotals } from './DayTotals';
import { EventLine } from './EventLine';

type Props = {
  date: CalendarDate;
  isToday: boolean;
  isLoading: boolean;
  allDayItems: readonly AllDayItem[];
  timedEvents: readonly (VisibleEvent & TimedEventTiming)[];
  onLayout?: (event: LayoutChangeEvent) => void;
};

/** One day of the portrait week. A long press starts a new event on that day. */
export function DayRow({
  date,
  isToday,
  isLoading,
  allDayItems,
  timedEvents,
  onLayout,
}: Props): ReactNode {
  const styles = useStyles();
  const formatters = useFormatters();
  const { openEvent } = useCalendarActions();
  const dateButtonProps = useDateButtonProps()(date);
  const { onPress, onLongPress } = dateButtonProps;
  const isEmpty = !isLoading && allDayItems.length === 0 && timedEvents.length === 0;
  const numberColor = isWeekend(toLocalDate(date)) ? 'secondary' : 'text';

  return (
    <Pressable
      testID={`day-row-${date}`}
      accessible={false}
      tabIndex={-1}
      onLongPress={onLongPress}
      onLayout={onLayout}
      style={[styles.row, isToday && styles.todayRow]}
    >
      <Touchable {...dateButtonProps} style={styles.date}>
        <Text
          variant="axis"
          weight="semibold"
          color={isToday ? 'accent' : 'secondary'}
          isFixed
          style={styles.weekday}
        >
          {formatters.formatDate(date, 'weekdayShort')}
        </Text>
        <DateDisc
          date={date}
          size={isToday ? 30 : 26}
          color={isToday ? 'accent' : numberColor}
          isFilled={isToday}
        />
      </Touchable>
      <View style={styles.entries}>
        {allDayItems.length > 0 && <DayChips date={date} items={allDayItems} />}
        {timedEvents.map((event) => (
          <EventLine
            key={getOccurrenceKey(event)}
            event={event}
            date={date}
            onPress={() => openEvent(event)}
            onLongPress={onLongPress}
          />
        ))}
        {isLoading && <View style={styles.placeholder} />}
        {isEmpty && (
          <Text variant="secondary" color="secondary">
            Nothing planned
          </Text>
        )}
      </View>
      <DayTotals date={date} onPress={onPress} onLongPress={onLongPress} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    paddingRight: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
  },
  todayRow: { backgroundColor: applyOpacity(colors.accent, 0.08) },
  // The maximum height keeps the date near the top of a long row.
  date: {
    width: 62,
    maxHeight: 140,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  weekday: { letterSpacing: 0.5, textTransform: 'uppercase' },
  entries: { flex: 1, justifyContent: 'center', paddingVertical: spacing.xs },
  placeholder: {
    width: '55%',
    height: 14,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
}));
