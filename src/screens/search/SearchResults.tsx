import { memo, type ReactNode, useMemo } from 'react';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryContent } from '../../components/states/QueryContent';
import { useYearEvents } from '../../hooks/yearEvents';
import {
  createSearchIndex,
  MIN_QUERY_LENGTH,
  parseSearchTerms,
  searchEvents,
} from '../../lib/search/eventSearch';
import { ResultList } from './ResultList';

type Props = { query: string; year: number; onYearChange: (year: number) => void };

/** Memoized, so that a keystroke renders no result until the debounced `query` changes. */
export const SearchResults = memo(function SearchResults({
  query,
  year,
  onYearChange,
}: Props): ReactNode {
  const { data: events, isError, refetch } = useYearEvents(year);
  const index = useMemo(() => events && createSearchIndex(events, year), [events, year]);
  const terms = useMemo(() => parseSearchTerms(query), [query]);
  const matches = useMemo(() => index && searchEvents(index, terms), [index, terms]);

  if (terms.length === 0 && !isError) {
    return (
      <EmptyState
        icon="search"
        title={`Find an event in ${year}`}
        message={`Type ${MIN_QUERY_LENGTH} or more characters of its title, location or notes.`}
      />
    );
  }

  return (
    <QueryContent
      query={{ data: matches, isError, refetch }}
      errorTitle="Couldn’t load your events"
    >
      {(entries) =>
        entries.length > 0 ? (
          // A new key returns the list to the top.
          <ResultList key={`${year}:${query}`} entries={entries} terms={terms} year={year} />
        ) : (
          <EmptyState
            icon="search"
            title={`No matches in ${year}`}
            message="Try other words or another year. Hidden calendars aren’t searched."
            action={{ label: `Search ${year - 1}`, onPress: () => onYearChange(year - 1) }}
          />
        )
      }
    </QueryContent>
  );
});
