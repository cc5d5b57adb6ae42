import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useDebounce } from 'use-debounce';
import { CalendarGate } from '../../components/calendar/CalendarGate';
import { Screen } from '../../components/Screen';
import { SEARCH_DEBOUNCE_MS, SearchField } from '../../components/SearchField';
import { useToday } from '../../hooks/clock';
import { getDateParts } from '../../lib/dates/calendarDate';
import { spacing } from '../../theme';
import { SearchResults } from './SearchResults';
import { YearPicker } from './YearPicker';

export function SearchScreen(): ReactNode {
  const today = useToday();
  const [year, setYear] = useState(getDateParts(today).year);
  const [query, setQuery] = useState('');
  const [debouncedQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS);

  return (
    <Screen>
      <CalendarGate>
        <View style={styles.controls}>
          <View style={styles.fill}>
            <SearchField
              label="Search events"
              placeholder="Search events"
              value={query}
              onChange={setQuery}
              autoFocus
            />
          </View>
          <YearPicker year={year} onChange={setYear} />
        </View>
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
          <SearchResults query={debouncedQuery} year={year} onYearChange={setYear} />
        </KeyboardAvoidingView>
      </CalendarGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  fill: { flex: 1 },
});
