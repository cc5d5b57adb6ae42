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
import { opacity } from '../../theme';

/** The height of the line that centres the day's number. */
export const NUMBER_LINE_HEIGHT = 40;

const REGULAR_SIZES = { height: 58, discSize: 34, dotSize: 6 };
const NARROW_SIZES = { height: 51, discSize: 30, dotSize: 5 };

type Props = { date: CalendarDate; isInMonth: boolean; markers: DayMarkers | undefined };

/** A press opens the day. A long press starts a new event on it. */
export function DateCell({ date, isInMonth, markers }: Props): ReactNode {
  const navigation = useNavigation<CalendarViewNavigation>();
  const { formatCount, formatDate } = useFormatters();
  const { openNewEvent } = useCalendarActions();
  const { haptics } = useServices();
  const { height, discSize, dotSize } = useIsNarrowWindow() ? NARROW_SIZES : REGULAR_SIZES;
  const isToday = date === useToday();
  const numberColor = isInMonth ? 'text' : 'secondary';
  const labelParts = [
    formatDate(date, 'longWeekdayDayMonth'),
    isToday && 'today',
    markers && formatCount(markers.eventCount, 'event'),
    markers && markers.birthdayCount > 0 && formatCount(markers.birthdayCount, 'birthday'),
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
      style={[styles.cell, { height }]}
    >
      <View style={styles.numberLine}>
        <DateDisc
          date={date}
          size={discSize}
          color={isToday ? 'accent' : numberColor}
          isFilled={isToday}
        />
      </View>
      <View style={[styles.dots, !isInMonth && styles.dimmed]}>
        {markers?.dotColors.map((color, index) => (
          <ColorDot key={index} color={color} size={dotSize} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center' },
  numberLine: { height: NUMBER_LINE_HEIGHT, justifyContent: 'center' },
  dots: { flexDirection: 'row', gap: 2 },
  dimmed: { opacity: opacity.disabled },
});
