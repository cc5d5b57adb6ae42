import fc from 'fast-check';
import { assertProperty } from '../../../../test/property';
import { findLocationUrl, isUrl, splitTextAtLinks } from '../links';

function listUrls(text: string) {
  return splitTextAtLinks(text).flatMap(({ url }) => url ?? []);
}

it.each([
  ['https://meet.example.com/studio', true],
  [' www.example.com ', true],
  ['zoommtg://example.com/join', true],
  ['12 Harbour Road', false],
  ['geo:52.52,13.405', false],
])('isUrl("%s") is %s', (text, expectedResult) => {
  expect(isUrl(text)).toBe(expectedResult);
});

it.each([
  ['www.example.com', 'https://www.example.com'],
  ['Room 4; https://meet.example.com/a', 'https://meet.example.com/a'],
  ['12 Harbour Road', null],
])('finds in the location "%s" the URL %s', (location, expectedUrl) => {
  expect(findLocationUrl(location)).toBe(expectedUrl);
});

describe('splitTextAtLinks', () => {
  it.each([
    ['See https://example.com/a?b=1.', 'https://example.com/a?b=1'],
    ['Plans (www.example.com/plans)', 'https://www.example.com/plans'],
    ['https://example.com/Oak_(wood)', 'https://example.com/Oak_(wood)'],
    ['Ask maya@example.com.', 'mailto:maya@example.com'],
    ['Ring +44 20 7946 0321 first', 'tel:+442079460321'],
    ['Ring 020 7946 0321.', 'tel:02079460321'],
    ['Ring +44 (0)20 7946 0321', 'tel:+442079460321'],
    ['Dial +1 415-555-0132 PIN', 'tel:+14155550132'],
    ['Call (415) 555-0132', 'tel:4155550132'],
  ])('links "%s" to %s', (text, expectedUrl) => {
    expect(listUrls(text)).toEqual([expectedUrl]);
  });

  it('does not link dates, times or measurements', () => {
    expect(listUrls('On 01-06-2026 09:00, order 2400 1200 18 boards')).toEqual([]);
  });

  it('keeps every character', () => {
    const fragment = fc.oneof(fc.string(), fc.constantFrom('https://', 'www.', 'a@b.co', '.', ')'));
    assertProperty(
      fc.property(fc.array(fragment), (fragments) => {
        const segments = splitTextAtLinks(fragments.join(''));

        expect(segments.map(({ text }) => text).join('')).toBe(fragments.join(''));
      }),
    );
  });
});
