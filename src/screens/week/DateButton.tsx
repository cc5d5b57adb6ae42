import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useCalendarActions } from '../../components/events/useCalendarActions';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/locale';
import type { CalendarDate } from '../../lib/dates/calendarDate';
import type { CalendarViewNavigation } from '../../navigation/types';

type Props = {
  date: CalendarDate;
  isToday: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Opens the Day screen at `date`. Holding it creates an event on that day. */
export function DateButton({ date, isToday, style, children }: Props): ReactNode {
  const navigation = useNavigation<CalendarViewNavigation>();
  const { openNewEvent } = useCalendarActions();
  const dateText = useFormatters().formatDate(date, 'longWeekdayDayMonth');
  return (
    <Touchable
      aria-label={isToday ? `${dateText}, today` : dateText}
      accessibilityActions={[{ name: 'longpress', label: 'New event' }]}
      onAccessibilityAction={() => openNewEvent(date)}
      onPress={() => navigation.navigate('Day', { date })}
      onLongPress={() => openNewEvent(date)}
      style={style}
    >
      {children}
    </Touchable>
  );
}
