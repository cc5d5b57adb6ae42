import fc from 'fast-check';
import { assertProperty } from '../../../../test/property';
import { normalizeText } from '../../text';
import { createExcerpt, splitByMatches } from '../highlights';

function splitText(text, ...terms) {
  return splitByMatches(text, normalizeText(text), terms);
}

function formatSegments(segments) {
  return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

describe('splitByMatches', () => {
  it.each([
    ['Dentist', 'dent', '[Dent]ist'],
    ['Café Lumière', 'lumiere', 'Café [Lumière]'],
    ['Cafe\u0301 Noir', 'cafe', '[Cafe\u0301] Noir'],
    ['Große Straße 4', 'strasse', 'Große [Straße] 4'],
    ['Straße', 'stras', '[Straß]e'],
    ['🦷 Dentist', 'dent', '🦷 [Dent]ist'],
    ['Dentist', 'physio', 'Dentist'],
  ])('splits %p at %p as %p', (text, term, expectedText) => {
    expect(formatSegments(splitText(text, term))).toBe(expectedText);
  });

  it('marks each term', () => {
    expect(formatSegments(splitText('Site survey', 'vey', 'site'))).toBe('[Site] sur[vey]');
  });

  it('keeps the text intact for any terms, overlapping ones too', () => {
    const unit = fc.constantFrom('s', 'S', 'ß', 'é', 'e', '\u0301', '🦷', ' ');
    const term = fc.string({ unit, minLength: 1, maxLength: 3 }).map(normalizeText);

    assertProperty(
      fc.property(fc.string({ unit }), fc.array(term), (text, terms) => {
        const segments = splitText(text, ...terms);

        expect(segments.map((segment) => segment.text).join('')).toBe(text);
      }),
    );
  });
});

describe('createExcerpt', () => {
  it('keeps the start if the match is visible', () => {
    const segments = splitText('Bring the key', 'key');

    expect(formatSegments(createExcerpt(segments, 20))).toBe('Bring the [key]');
  });

  it('starts at a word before a match that is not visible', () => {
    const segments = splitText('Measure the north wall and photograph the fuse box', 'fuse');

    expect(formatSegments(createExcerpt(segments, 22))).toBe('…photograph the [fuse] box');
  });

  it('shortens text that has no spaces', () => {
    const segments = splitText('東京都千代田区丸の内一丁目', '丁目');

    expect(formatSegments(createExcerpt(segments, 6))).toBe('…丸の内一[丁目]');
  });

  it('joins lines', () => {
    const segments = splitText('Bring:\n\n  key\nladder', 'key');

    expect(formatSegments(createExcerpt(segments, 40))).toBe('Bring: [key] ladder');
  });
});
