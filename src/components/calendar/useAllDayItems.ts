import { useMemo } from 'react';
import { usePageEvents } from '../../hooks/events/pageEvents';
import { useFormatters } from '../../hooks/locale';
import { getEventLabel } from '../../lib/calendar/eventLabels';
import {
  getEventDateRange,
  getEventTitle,
  getOccurrenceKey,
  getStartInstant,
} from '../../lib/calendar/occurrences';
import type { DateRange } from '../../lib/dates/calendarDate';
import { isHourGridEvent } from '../../lib/layout/daySegments';
import { useCalendarActions } from '../events/useCalendarActions';
import type { IconName } from '../Icon';

/** Anything that Week and Day show as a chip or a bar instead of at an hour. */
export type AllDayItem = {
  key: string;
  title: string;
  /** `#RRGGBB`. */
  color: string;
  range: DateRange;
  icon?: IconName;
  /** Shown before the title on the item's first day. */
  startTime?: string;
  accessibilityLabel: string;
  onPress: () => void;
};

/** Returns the items that overlap `range`, which is a week or a day, in order of start. */
export function useAllDayItems(range: DateRange): AllDayItem[] {
  const { data: events } = usePageEvents(range);
  const { openEvent } = useCalendarActions();
  const formatters = useFormatters();
  return useMemo(
    () =>
      (events ?? [])
        .filter((event): boolean => !isHourGridEvent(event))
        .sort((first, second) => getStartInstant(first) - getStartInstant(second))
        .map((event) => ({
          key: getOccurrenceKey(event),
          title: getEventTitle(event),
          color: event.color,
          range: getEventDateRange(event),
          startTime: event.allDay ? undefined : formatters.formatTime(event.start),
          accessibilityLabel: getEventLabel(event, formatters),
          onPress: () => openEvent(event),
        })),
    [events, formatters, openEvent],
  );
}
