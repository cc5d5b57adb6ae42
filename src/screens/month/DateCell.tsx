import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateDisc } from '../../components/calendar/DateDisc';
import { ColorDot } from '../../components/ColorDot';
import { useCalendarActions } from '../../components/events/useCalendarActions';
import { Touchable } from '../../components/Touchable';
import { useToday } from '../../hooks/clock';
import { useFormatters } from '../../hooks/locale';
import { useIsNarrowWindow } from '../../hooks/narrowWindow';
import type { CalendarDate } from '../../lib/dates/calendarDate';
import type { DayMarkers } from '../../lib/month/monthSummary';
import type { CalendarViewNavigation } from '../../navigation/types';
import { useServices } from '../../services/services';
import { opacity, spacing } from '../../theme';

type Props = { date: CalendarDate; isInMonth: boolean; markers: DayMarkers | undefined };

/** A press opens the day. A long press starts a new event on it. */
export function DateCell({ date, isInMonth, markers }: Props): ReactNode {
  const navigation = useNavigation<CalendarViewNavigation>();
  const { formatCount, formatDate } = useFormatters();
  const { openNewEvent } = useCalendarActions();
  const { haptics } = useServices();
  const dotSize = useIsNarrowWindow() ? 5 : 6;
  const isToday = date === useToday();
  const numberColor = isInMonth ? 'text' : 'secondary';
  const labelParts = [
    formatDate(date, 'longWeekdayDayMonth'),
    isToday && 'today',
    markers && formatCount(markers.eventCount, 'event'),
  ];

  function handleLongPress(): void {
    haptics.playFeedback('impact');
    openNewEvent(date);
  }

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={[{ name: 'newEvent', label: 'New event' }]}
      onAccessibilityAction={() => openNewEvent(date)}
      onPress={() => navigation.navigate('Day', { date })}
      onLongPress={handleLongPress}
      style={styles.cell}
    >
      <DateDisc date={date} size={34} color={isToday ? 'accent' : numberColor} isFilled={isToday} />
      <View style={[styles.dots, !isInMonth && styles.dimmed]}>
        {markers?.dotColors.map((color, index) => (
          <ColorDot key={index} color={color} size={dotSize} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, height: 60, alignItems: 'center', gap: spacing.xs, paddingTop: 6 },
  dots: { flexDirection: 'row', gap: 2 },
  dimmed: { opacity: opacity.disabled },
});
