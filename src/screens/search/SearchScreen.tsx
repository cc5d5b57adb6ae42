import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDebounce } from 'use-debounce';
import { CalendarGate } from '../../components/calendar/CalendarGate';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SEARCH_DEBOUNCE_MS, SearchField } from '../../components/SearchField';
import { useCalendarPermission, useVisibleCalendars } from '../../hooks/calendars';
import { useToday } from '../../hooks/clock';
import { useIsLowWindow } from '../../hooks/windowSize';
import { getDateParts } from '../../lib/dates/calendarDate';
import { spacing } from '../../theme';
import { SearchResults } from './SearchResults';
import { YearPicker } from './YearPicker';

export function SearchScreen(): ReactNode {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { isGranted } = useCalendarPermission();
  const canSearch = useVisibleCalendars().length > 0 && isGranted;
  const isLowWindow = useIsLowWindow();
  const today = useToday();
  const [year, setYear] = useState(getDateParts(today).year);
  const [query, setQuery] = useState('');
  const [debouncedQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS);

  // In a low window the header and the keyboard would leave no room for results.
  useLayoutEffect(() => {
    navigation.setOptions({ headerShown: !isLowWindow });
  }, [navigation, isLowWindow]);

  return (
    <Screen>
      <View style={[styles.controls, isLowWindow && { marginTop: top }]}>
        {isLowWindow && (
          <IconButton icon="chevron-back" label="Back" size={26} onPress={navigation.goBack} />
        )}
        <View style={styles.fill}>
          <SearchField
            label="Search events"
            placeholder="Search events"
            value={query}
            onChange={setQuery}
            autoFocus={canSearch}
          />
        </View>
        <YearPicker year={year} onChange={setYear} />
      </View>
      <CalendarGate>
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
