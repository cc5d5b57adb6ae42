import { useNavigation } from '@react-navigation/native';
import type { AccessibilityProps } from 'react-native';
import { useToday } from '../../hooks/clock';
import { useFormatters } from '../../hooks/locale';
import type { CalendarDate } from '../../lib/dates/calendarDate';
import type { CalendarViewNavigation } from '../../navigation/types';
import { useServices } from '../../services/services';
import { useCalendarActions } from '../events/useCalendarActions';

const ACCESSIBILITY_ACTIONS = [{ name: 'newEvent', label: 'New event' }];

export type DateButtonProps = AccessibilityProps & { onPress: () => void; onLongPress: () => void };

/** `labelDetails` follow the date in the accessibility label. */
type GetDateButtonProps = (date: CalendarDate, labelDetails?: string[]) => DateButtonProps;

/**
 * Returns a function that builds the props of a date's `Touchable`: a press opens Day, and a long
 * press starts a new event. A grid calls this hook once, so its cells need no subscriptions.
 */
export function useDateButtonProps(): GetDateButtonProps {
  const navigation = useNavigation<CalendarViewNavigation>();
  const { haptics } = useServices();
  const { openNewEvent } = useCalendarActions();
  const { formatDate } = useFormatters();
  const today = useToday();

  return (date, labelDetails = []) => {
    const dateText = formatDate(date, 'longWeekdayDayMonth');
    return {
      'aria-label': [date === today ? `${dateText}, today` : dateText, ...labelDetails].join(', '),
      accessibilityActions: ACCESSIBILITY_ACTIONS,
      onAccessibilityAction: () => openNewEvent(date),
      onPress: () => navigation.navigate('Day', { date }),
      onLongPress: () => {
        haptics.playFeedback('impact');
        openNewEvent(date);
      },
    };
  };
}
