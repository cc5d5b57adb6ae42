import { type ReactNode, useMemo, useState } from 'react';
import { CalendarGate } from '../../components/calendar/CalendarGate';
import { TodayStepper } from '../../components/calendar/TodayStepper';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { QueryContent } from '../../components/states/QueryContent';
import { useCalendarPermission } from '../../hooks/calendars';
import { useToday } from '../../hooks/clock';
import { useFormatters } from '../../hooks/locale';
import { useIsNarrowWindow } from '../../hooks/narrowWindow';
import { useYearEvents } from '../../hooks/yearEvents';
import { joinDetails } from '../../lib/text';
import { getIsoYear, parseYear } from '../../lib/year/yearRanges';
import { summarizeYear } from '../../lib/year/yearSummary';
import type { MoreScreenProps } from '../../navigation/types';
import { WeekList } from './WeekList';

export function YearScreen({ navigation, route }: MoreScreenProps<'Year'>): ReactNode {
  const { formatCount } = useFormatters();
  const { isGranted } = useCalendarPermission();
  const isNarrowWindow = useIsNarrowWindow();
  const today = useToday();
  const year = parseYear(route.params?.year) ?? getIsoYear(today);
  const { data: events, isError, refetch } = useYearEvents(year);
  const summary = useMemo(() => events && summarizeYear(events, year), [events, year]);
  const [todayPressCount, setTodayPressCount] = useState(0);

  function showCurrentWeek(): void {
    navigation.setParams({ year: undefined });
    setTodayPressCount(todayPressCount + 1);
  }

  function formatSubtitle(): string {
    if (!isGranted || isError || !summary?.eventCount) return 'By week';
    return joinDetails([
      !isNarrowWindow && formatCount(summary.weeks.length, 'week'),
      formatCount(summary.eventCount, 'event'),
    ]);
  }

  return (
    <Screen>
      <ScreenHeader title={String(year)} subtitle={formatSubtitle()} onBack={navigation.goBack}>
        <TodayStepper
          periodName="year"
          onStep={(step) => navigation.setParams({ year: String(year + step) })}
          onToday={showCurrentWeek}
        />
      </ScreenHeader>
      <CalendarGate>
        <QueryContent
          query={{ data: summary, isError, refetch }}
          errorTitle="Couldn’t load your events"
        >
          {(loadedSummary) => (
            // A new key returns the list to its initial scroll position.
            <WeekList key={`${year}:${todayPressCount}`} year={year} summary={loadedSummary} />
          )}
        </QueryContent>
      </CalendarGate>
    </Screen>
  );
}
