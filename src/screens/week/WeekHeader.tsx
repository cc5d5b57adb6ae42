import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { JumpToDateSheet } from '../../components/calendar/JumpToDateSheet';
import { Capsule } from '../../components/Capsule';
import { useCalendarActions } from '../../components/events/useCalendarActions';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextButton } from '../../components/TextButton';
import { useToday } from '../../hooks/clock';
import { useRequireProduct } from '../../hooks/entitlements';
import { useFormatters } from '../../hooks/locale';
import { useIsNarrowWindow } from '../../hooks/narrowWindow';
import { useSelectDate, useSelectedDate, useSelectedWeek } from '../../hooks/selectedDate';
import { useIsLowWindow } from '../../hooks/windowSize';
import { getDateParts } from '../../lib/dates/calendarDate';
import { getThursday, getWeekNumber } from '../../lib/dates/ranges';
import { joinDetails } from '../../lib/text';
import type { CalendarViewNavigation } from '../../navigation/types';

export function WeekHeader(): ReactNode {
  const navigation = useNavigation<CalendarViewNavigation>();
  const { formatDate, formatDateRange } = useFormatters();
  const { openNewEvent } = useCalendarActions();
  const requireProduct = useRequireProduct();
  const isLowWindow = useIsLowWindow();
  const isNarrowWindow = useIsNarrowWindow();
  const today = useToday();
  const week = useSelectedWeek();
  const selectedDate = useSelectedDate();
  const selectDate = useSelectDate();
  const [isJumpSheetOpen, setIsJumpSheetOpen] = useState(false);
  // Thursday decides the week's number, so it decides the month and the year too.
  const thursday = getThursday(week);

  return (
    <>
      <ScreenHeader
        title={formatDate(thursday, isNarrowWindow ? 'monthShort' : 'month')}
        titleSuffix={String(getDateParts(thursday).year)}
        subtitle={joinDetails([`Week ${getWeekNumber(week)}`, formatDateRange(week)])}
        titleAction={{ hint: 'Jumps to another date', onPress: () => setIsJumpSheetOpen(true) }}
        isCompact={isLowWindow}
      >
        <Capsule>
          <TextButton label="Today" onPress={() => selectDate(today)} />
          <IconButton
            icon="search"
            label="Search"
            size={20}
            onPress={() => requireProduct('standard', () => navigation.navigate('Search'))}
          />
          <IconButton
            icon="add"
            label="New event"
            size={26}
            onPress={() => openNewEvent(selectedDate)}
          />
        </Capsule>
      </ScreenHeader>
      <JumpToDateSheet
        isOpen={isJumpSheetOpen}
        onClose={() => setIsJumpSheetOpen(false)}
        date={selectedDate}
        onSelect={selectDate}
      />
    </>
  );
}
