import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { GroupedList } from '../../components/GroupedList';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/locale';
import { getOccurrenceKey } from '../../lib/calendar/occurrences';
import { groupBy } from '../../lib/collections';
import { createCalendarDate } from '../../lib/dates/calendarDate';
import type { SearchEntry } from '../../lib/search/eventSearch';
import { spacing } from '../../theme';
import { ResultRow } from './ResultRow';

type Props = { entries: readonly SearchEntry[]; terms: readonly string[]; year: number };

function getEntryKey(entry: SearchEntry): string {
  return getOccurrenceKey(entry.event);
}

export function ResultList({ entries, terms, year }: Props): ReactNode {
  const { formatCount, formatDate } = useFormatters();
  const sections = useMemo(
    () =>
      [...groupBy(entries, (entry) => entry.month)].map(([month, items]) => {
        const monthName = formatDate(createCalendarDate(year, month, 1), 'month');
        return { key: monthName, header: monthName, items };
      }),
    [entries, year, formatDate],
  );

  return (
    <GroupedList
      sections={sections}
      getItemKey={getEntryKey}
      renderItem={(entry) => <ResultRow entry={entry} terms={terms} />}
      ListHeaderComponent={
        <Text aria-live="polite" variant="secondary" color="secondary" style={styles.count}>
          {`${formatCount(entries.length, 'match', 'matches')} in ${year}`}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: spacing.xs / 2, paddingBottom: spacing.sm },
});
