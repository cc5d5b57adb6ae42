import { normalizeText } from '../text';

const MIN_PREFIX_LENGTH = 4;

export type HighlightSegment = { text: string; isMatch: boolean };

type TextRange = { start: number; end: number };

function findFirstMatches(normalizedText: string, terms: readonly string[]): TextRange[] {
  return terms.flatMap((term) => {
    const start = normalizedText.indexOf(term);
    return start === -1 ? [] : { start, end: start + term.length };
  });
}

/** Converts a range of `normalizeText(text)` to one of `text`, whose length can differ. */
function toSourceRange(text: string, normalizedRange: TextRange): TextRange {
  const range = { start: 0, end: 0 };
  let normalizedOffset = 0;
  for (const character of text) {
    const normalizedLength = normalizeText(character).length;
    // A combining mark has a normalized length of 0 and stays with the letter before it.
    if (normalizedOffset >= normalizedRange.end && normalizedLength > 0) break;
    normalizedOffset += normalizedLength;
    range.end += character.length;
    if (normalizedOffset <= normalizedRange.start) range.start = range.end;
  }
  return range;
}

/** Splits `text` around the first match of each term. `normalizedText` is `normalizeText(text)`. */
export function splitByMatches(
  text: string,
  normalizedText: string,
  terms: readonly string[],
): HighlightSegment[] {
  const ranges = findFirstMatches(normalizedText, terms)
    .map((range) => toSourceRange(text, range))
    .sort((first, second) => first.start - second.start);
  const segments: HighlightSegment[] = [];
  let offset = 0;
  for (const { start, end } of ranges) {
    segments.push({ text: text.slice(offset, start), isMatch: false });
    segments.push({ text: text.slice(Math.max(offset, start), end), isMatch: true });
    offset = Math.max(offset, end);
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

/** Returns at most the last `maxLength` characters of `text`, cut between words if possible. */
function truncateStart(text: string, maxLength: number): string {
  const characters = [...text];
  if (characters.length <= maxLength) return text;
  const tail = characters.slice(-maxLength).join('');
  return `…${tail.slice(tail.indexOf(' ') + 1)}`;
}

/**
 * Puts `segments` on one line and shortens the text before the first match, so that the match is
 * within the first `visibleLength` characters.
 */
export function createExcerpt(
  segments: readonly HighlightSegment[],
  visibleLength: number,
): HighlightSegment[] {
  const singleLineSegments = segments.map((segment) => ({
    ...segment,
    text: segment.text.replace(/\s+/g, ' '),
  }));
  const [prefix, firstMatch, ...laterSegments] = singleLineSegments;
  if (!prefix || prefix.isMatch || !firstMatch) return singleLineSegments;
  const maxPrefixLength = Math.max(MIN_PREFIX_LENGTH, visibleLength - firstMatch.text.length);
  const shortenedPrefix = { ...prefix, text: truncateStart(prefix.text, maxPrefixLength) };
  return [shortenedPrefix, firstMatch, ...laterSegments];
}
