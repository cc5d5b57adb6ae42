import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Pager } from '../../components/Pager';
import { useFormatters } from '../../hooks/locale';
import { useSettings } from '../../hooks/settings';
import { addCalendarDays, type CalendarDate, DAYS_PER_WEEK } from '../../lib/dates/calendarDate';
import { getWeekAtIndex, getWeekIndex } from '../../lib/dates/pageIndexes';
import { getWeekRange } from '../../lib/dates/ranges';
import { createThemedStyles } from '../../theme';
import { WeekStripPage } from './WeekStripPage';

type Props = { selectedDate: CalendarDate; onSelect: (date: CalendarDate) => void };

/** The week of `selectedDate`. Swiping it selects the same weekday of the adjacent week. */
export function WeekStrip({ selectedDate, onSelect }: Props): ReactNode {
  const styles = useStyles();
  const { formatDateRange } = useFormatters();
  const { weekStart } = useSettings();
  const week = getWeekRange(selectedDate, weekStart);
  const index = getWeekIndex(week);
  return (
    <Pager
      pageName="week"
      pageDescription={formatDateRange(week)}
      index={index}
      onIndexChange={(newIndex) =>
        onSelect(addCalendarDays(selectedDate, (newIndex - index) * DAYS_PER_WEEK))
      }
      renderPage={(pageIndex) => (
        <WeekStripPage
          week={getWeekAtIndex(pageIndex, weekStart)}
          selectedDate={selectedDate}
          onSelect={onSelect}
        />
      )}
      style={styles.strip}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.outline },
}));
