import { getBirthdayTitle, getShortBirthdayTitle } from '../birthdayLabels';

describe.each([
  ['Maya Lindqvist', 34, 'Maya turns 34', 'Maya · 34'],
  ['Maya Lindqvist', null, 'Maya’s birthday', 'Maya'],
  ['Dr Priya Raman', 50, 'Dr Priya Raman turns 50', 'Dr Priya Raman · 50'],
  ['J. Weber', 41, 'J. Weber turns 41', 'J. Weber · 41'],
  ['Holm, Astrid', 29, 'Holm, Astrid turns 29', 'Holm, Astrid · 29'],
])('%s at age %s', (displayName, age, expectedTitle, expectedShortTitle) => {
  const birthday = { person: { displayName }, date: '2026-06-10', age };

  it(`has the title "${expectedTitle}"`, () => {
    expect(getBirthdayTitle(birthday)).toBe(expectedTitle);
  });

  it(`has the short title "${expectedShortTitle}"`, () => {
    expect(getShortBirthdayTitle(birthday)).toBe(expectedShortTitle);
  });
});
