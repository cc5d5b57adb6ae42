import type { ReactNode } from 'react';
import { EventRow } from '../../components/events/EventRow';
import { useIsNarrowWindow } from '../../hooks/narrowWindow';
import type { SearchEntry } from '../../lib/search/eventSearch';
import { createExcerpt, splitByMatches } from '../../lib/search/highlights';
import { HighlightedText } from './HighlightedText';

/** The approximate number of characters of each field that a row shows. */
const REGULAR_VISIBLE_LENGTHS = { title: 24, location: 30, notes: 56 };
const NARROW_VISIBLE_LENGTHS = { title: 16, location: 20, notes: 44 };

type Props = { entry: SearchEntry; terms: readonly string[] };

export function ResultRow({ entry, terms }: Props): ReactNode {
  const visibleLengths = useIsNarrowWindow() ? NARROW_VISIBLE_LENGTHS : REGULAR_VISIBLE_LENGTHS;

  function renderMatches(field: keyof typeof visibleLengths, normalizedText: string): ReactNode {
    const segments = splitByMatches(entry.event[field] ?? '', normalizedText, terms);
    if (!segments.some((segment) => segment.isMatch)) return undefined;
    return <HighlightedText segments={createExcerpt(segments, visibleLengths[field])} />;
  }

  return (
    <EventRow
      event={entry.event}
      title={renderMatches('title', entry.normalizedTitle)}
      location={renderMatches('location', entry.normalizedLocation)}
      excerpt={renderMatches('notes', entry.normalizedNotes)}
    />
  );
}
