import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { SEARCH_DEBOUNCE_MS, SearchField } from '../../components/SearchField';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryContent } from '../../components/states/QueryContent';
import { useCalls } from '../../hooks/calls';
import { sizes, spacing } from '../../theme';
import { CallList } from './CallList';

export function CallLog({ onAddCall }: { onAddCall: () => void }): ReactNode {
  const [inputText, setInputText] = useState('');
  const [searchText] = useDebounce(inputText.trim(), SEARCH_DEBOUNCE_MS);
  const query = useCalls(searchText);

  if (query.isSuccess && query.data.searchText === '' && query.data.calls.length === 0) {
    return (
      <EmptyState
        icon="call"
        color="calls"
        title="No calls yet"
        message="Keep a note of who you spoke to, when, and what you agreed."
        action={{ label: 'Add first call', onPress: onAddCall }}
      />
    );
  }

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search calls"
          placeholder="Name, number or notes"
          value={inputText}
          onChange={setInputText}
        />
      </View>
      <QueryContent query={query} errorTitle="Couldn’t load your calls">
        {(result) =>
          result.calls.length > 0 ? (
            <CallList key={result.searchText} calls={result.calls} onEndReached={loadNextPage} />
          ) : (
            <EmptyState
              icon="search"
              color="calls"
              title="No calls found"
              message="Try a name, part of a number or a word from your notes."
              action={{ label: 'Show all calls', onPress: () => setInputText('') }}
            />
          )
        }
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.md, paddingBottom: sizes.rowGap },
});
