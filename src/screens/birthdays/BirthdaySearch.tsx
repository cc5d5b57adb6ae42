import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { SEARCH_DEBOUNCE_MS, SearchField } from '../../components/SearchField';
import { EmptyState } from '../../components/states/EmptyState';
import { useToday } from '../../hooks/clock';
import { listNextBirthdays } from '../../lib/birthdays/occurrences';
import { searchPeople } from '../../lib/contacts/people';
import type { Person } from '../../lib/contacts/types';
import { sizes, spacing } from '../../theme';
import { useAddBirthday } from './addBirthday';
import { BirthdayList } from './BirthdayList';

export function BirthdaySearch({ people }: { people: Person[] }): ReactNode {
  const today = useToday();
  const addBirthday = useAddBirthday();
  const [inputText, setInputText] = useState('');
  const [searchText] = useDebounce(inputText, SEARCH_DEBOUNCE_MS);
  const birthdays = useMemo(
    () => listNextBirthdays(searchPeople(people, searchText), today),
    [people, searchText, today],
  );

  return (
    <>
      <View style={styles.field}>
        <SearchField
          label="Search by name"
          placeholder="Name"
          value={inputText}
          onChange={setInputText}
          autoFocus
        />
      </View>
      {birthdays.length > 0 ? (
        <BirthdayList key={searchText} birthdays={birthdays} />
      ) : (
        <EmptyState
          icon="search"
          color="birthdays"
          title="No birthdays found"
          message="Check the spelling, or add the birthday to their contact."
          action={{ label: 'Add a birthday', onPress: addBirthday }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.md, paddingBottom: sizes.rowGap },
});
