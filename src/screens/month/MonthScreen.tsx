import { type ReactNode, useState } from 'react';
import { CalendarGate } from '../../components/calendar/CalendarGate';
import { JumpToDateSheet } from '../../components/calendar/JumpToDateSheet';
import { Capsule } from '../../components/Capsule';
import { useCalendarActions } from '../../components/events/useCalendarActions';
import { IconButton } from '../../components/IconButton';
import { Pager } from '../../components/Pager';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextButton } from '../../components/TextButton';
import { useToday } from '../../hooks/clock';
import { useFormatters } from '../../hooks/locale';
import { useIsNarrowWindow } from '../../hooks/narrowWindow';
import { type CalendarDate, getDateParts, parseCalendarDate } from '../../lib/dates/calendarDate';
import { getDefaultDate, getMonthAtIndex, getMonthIndex } from '../../lib/dates/pageIndexes';
import { getMonthRange } from '../../lib/dates/ranges';
import type { MoreScreenProps } from '../../navigation/types';
import { MonthPage } from './MonthPage';

function renderMonthPage(monthIndex: number): ReactNode {
  return <MonthPage monthStart={getMonthAtIndex(monthIndex)} />;
}

export function MonthScreen({ navigation, route }: MoreScreenProps<'Month'>): ReactNode {
  const { formatDate } = useFormatters();
  const { openNewEvent } = useCalendarActions();
  const isNarrowWindow = useIsNarrowWindow();
  const today = useToday();
  const date = parseCalendarDate(route.params?.date) ?? today;
  const newEventDate = getDefaultDate(getMonthRange(date), today);
  const [isJumpSheetOpen, setIsJumpSheetOpen] = useState(false);

  function showMonth(newDate: CalendarDate): void {
    navigation.setParams({ date: newDate });
  }

  return (
    <Screen>
      <ScreenHeader
        title={formatDate(date, isNarrowWindow ? 'monthShort' : 'month')}
        titleSuffix={String(getDateParts(date).year)}
        titleAction={{ hint: 'Jumps to another month', onPress: () => setIsJumpSheetOpen(true) }}
        onBack={navigation.goBack}
      >
        <Capsule>
          <TextButton label="Today" onPress={() => showMonth(today)} />
          <IconButton
            icon="add"
            label="New event"
            size={26}
            onPress={() => openNewEvent(newEventDate)}
          />
        </Capsule>
      </ScreenHeader>
      <CalendarGate>
        <Pager
          pageName="month"
          pageDescription={formatDate(date, 'monthYear')}
          index={getMonthIndex(date)}
          onIndexChange={(monthIndex) => showMonth(getMonthAtIndex(monthIndex))}
          renderPage={renderMonthPage}
        />
      </CalendarGate>
      <JumpToDateSheet
        precision="month"
        isOpen={isJumpSheetOpen}
        onClose={() => setIsJumpSheetOpen(false)}
        date={date}
        onSelect={showMonth}
      />
    </Screen>
  );
}
