import { type ReactNode, useState } from 'react';
import { JumpToDateSheet } from '../../components/calendar/JumpToDateSheet';
import { Capsule } from '../../components/Capsule';
import { useCalendarActions } from '../../components/events/useCalendarActions';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextButton } from '../../components/TextButton';
import { useToday } from '../../hooks/clock';
import { useFormatters } from '../../hooks/locale';
import { useIsNarrowWindow } from '../../hooks/narrowWindow';
import { useSettings } from '../../hooks/settings';
import { useIsLowWindow } from '../../hooks/windowSize';
import { type CalendarDate, getDateParts, parseCalendarDate } from '../../lib/dates/calendarDate';
import { getWeekNumber, getWeekRange } from '../../lib/dates/ranges';
import { joinDetails } from '../../lib/text';
import type { CalendarViewScreenProps } from '../../navigation/types';
import { DayContent } from './DayContent';
import { WeekStrip } from './WeekStrip';

export function DayScreen({ navigation, route }: CalendarViewScreenProps<'Day'>): ReactNode {
  const { formatDate } = useFormatters();
  const { openNewEvent } = useCalendarActions();
  const { weekStart } = useSettings();
  const isLowWindow = useIsLowWindow();
  const isNarrowWindow = useIsNarrowWindow();
  const today = useToday();
  const [isJumpSheetOpen, setIsJumpSheetOpen] = useState(false);
  const date = parseCalendarDate(route.params?.date) ?? today;
  const weekdayName = formatDate(date, isNarrowWindow ? 'weekdayShort' : 'weekday');
  const monthName = formatDate(date, isNarrowWindow ? 'monthShort' : 'month');
  const { year, day } = getDateParts(date);
  const weekNumber = getWeekNumber(getWeekRange(date, weekStart));

  function selectDate(newDate: CalendarDate): void {
    navigation.setParams({ date: newDate });
  }

  return (
    <Screen>
      <ScreenHeader
        title={`${weekdayName} ${day}`}
        subtitle={joinDetails([`${monthName} ${year}`, `Week ${weekNumber}`])}
        titleAction={{ hint: 'Jumps to another date', onPress: () => setIsJumpSheetOpen(true) }}
        onBack={navigation.goBack}
        isCompact={isLowWindow}
      >
        <Capsule>
          <TextButton label="Today" onPress={() => selectDate(today)} />
          <IconButton icon="add" label="New event" size={26} onPress={() => openNewEvent(date)} />
        </Capsule>
      </ScreenHeader>
      <WeekStrip selectedDate={date} onSelect={selectDate} />
      <DayContent date={date} onDateChange={selectDate} />
      <JumpToDateSheet
        isOpen={isJumpSheetOpen}
        onClose={() => setIsJumpSheetOpen(false)}
        date={date}
        onSelect={selectDate}
      />
    </Screen>
  );
}
