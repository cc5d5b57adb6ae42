import { useMemo } from 'react';
import { useBirthdaysInRange, useRemoveDuplicateBirthdays } from '../../hooks/birthdays';
import { usePageEvents } from '../../hooks/events/pageEvents';
import { useFormatters } from '../../hooks/locale';
import {
  getBirthdayKey,
  getBirthdayLabel,
  getBirthdayTitle,
  getShortBirthdayTitle,
} from '../../lib/calendar/birthdayLabels';
import { getEventLabel } from '../../lib/calendar/eventLabels';
import {
  getEventDateRange,
  getEventTitle,
  getOccurrenceKey,
  getStartInstant,
} from '../../lib/calendar/occurrences';
import type { DateRange } from '../../lib/dates/calendarDate';
import { getDayRange } from '../../lib/dates/ranges';
import { isHourGridEvent } from '../../lib/layout/daySegments';
import { useTheme } from '../../theme';
import { useCalendarActions } from '../events/useCalendarActions';
import type { IconName } from '../Icon';

/** Anything that Week and Day show as a chip or a bar instead of at an hour. */
export type AllDayItem = {
  key: string;
  title: string;
  /** Replaces `title` in a day column of the landscape week. */
  shortTitle?: string;
  /** `#RRGGBB`. */
  color: string;
  range: DateRange;
  icon?: IconName;
  /** Shown before the title on the item's first day. */
  startTime?: string;
  accessibilityLabel: string;
  onPress: () => void;
};

/** Returns the events, in order of start, and then the birthdays of `range`: a week or a day. */
export function useAllDayItems(range: DateRange): AllDayItem[] {
  const { data: events } = usePageEvents(range);
  const birthdays = useBirthdaysInRange(range);
  const removeDuplicateBirthdays = useRemoveDuplicateBirthdays();
  const { openContact, openEvent } = useCalendarActions();
  const formatters = useFormatters();
  const { colors } = useTheme();
  return useMemo(() => {
    const eventItems = removeDuplicateBirthdays(events ?? [])
      .filter((event): boolean => !isHourGridEvent(event))
      .sort((first, second) => getStartInstant(first) - getStartInstant(second))
      .map((event): AllDayItem => ({
        key: getOccurrenceKey(event),
        title: getEventTitle(event),
        color: event.color,
        range: getEventDateRange(event),
        startTime: event.allDay ? undefined : formatters.formatTime(event.start),
        accessibilityLabel: getEventLabel(event, formatters),
        onPress: () => openEvent(event),
      }));
    const birthdayItems = birthdays.map((birthday): AllDayItem => ({
      key: getBirthdayKey(birthday),
      title: getBirthdayTitle(birthday),
      shortTitle: getShortBirthdayTitle(birthday),
      color: colors.birthdays,
      range: getDayRange(birthday.date),
      icon: 'gift',
      accessibilityLabel: getBirthdayLabel(birthday, formatters),
      onPress: () => openContact(birthday.person),
    }));
    return [...eventItems, ...birthdayItems];
  }, [birthdays, colors, events, formatters, openContact, openEvent, removeDuplicateBirthdays]);
}
