import { type ReactNode, useMemo } from 'react';
import { CallRow } from '../../components/calls/CallRow';
import { GroupedList, type ListSection } from '../../components/GroupedList';
import { SwipeRow } from '../../components/SwipeRow';
import { useToday } from '../../hooks/clock';
import { useFormatters } from '../../hooks/locale';
import type { CallEntry } from '../../lib/calls/types';
import { groupBy } from '../../lib/collections';
import {
  type CalendarDate,
  countDaysBetween,
  getDateParts,
  toCalendarDate,
} from '../../lib/dates/calendarDate';
import type { Formatters } from '../../lib/locale/formatters';
import { useCallDeletion } from './callDeletion';

type Props = { calls: CallEntry[]; onEndReached: () => void };

function getCallKey({ id }: CallEntry): string {
  return id;
}

function formatDayHeader(date: CalendarDate, today: CalendarDate, formatters: Formatters): string {
  if (Math.abs(countDaysBetween(today, date)) <= 1)
    return formatters.formatRelativeDate(date, today);
  const isCurrentYear = getDateParts(date).year === getDateParts(today).year;
  return formatters.formatDate(date, isCurrentYear ? 'longWeekdayDayMonth' : 'longDayMonthYear');
}

/** `calls` grouped by day. A swipe on a row offers to delete it. */
export function CallList({ calls, onEndReached }: Props): ReactNode {
  const today = useToday();
  const formatters = useFormatters();
  const getDeletion = useCallDeletion();

  const sections = useMemo((): ListSection<CallEntry>[] => {
    const callsByDate = groupBy(calls, (call) => toCalendarDate(call.at));
    return [...callsByDate].map(([date, items]) => ({
      key: date,
      header: formatDayHeader(date, today, formatters),
      items,
    }));
  }, [calls, today, formatters]);

  return (
    <GroupedList
      testID="call-list"
      sections={sections}
      getItemKey={getCallKey}
      onEndReached={onEndReached}
      renderItem={(call) => (
        <SwipeRow recordId={call.id} deletion={getDeletion(call)}>
          {(deleteActionProps) => <CallRow call={call} {...deleteActionProps} />}
        </SwipeRow>
      )}
    />
  );
}
