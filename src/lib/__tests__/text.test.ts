import { normalizeText } from '../text';

it.each([
  ['DENTIST', 'dentist'],
  ['Élodie', 'elodie'],
  ['Straße', 'strasse'],
  ['Søren Łukasz', 'soren lukasz'],
  ['İstanbul', 'istanbul'],
  ['Farmers’ market', "farmers' market"],
  ['東京', '東京'],
])('normalizes %s to %s', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
