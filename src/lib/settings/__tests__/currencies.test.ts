import { getCurrency, listCurrencies, searchCurrencies } from '../currencies';

function searchCodes(query: string) {
  return searchCurrencies(listCurrencies(), query).map(({ code }) => code);
}

it('sorts the list by name', () => {
  const codes = listCurrencies().map(({ code }) => code);

  expect(codes.slice(0, 3)).toEqual(['AFN', 'ALL', 'DZD']);
});

it('finds a currency by its code in lower case', () => {
  expect(searchCodes(' sek ')).toEqual(['SEK']);
});

it('finds a name without its accents', () => {
  expect(searchCodes('cordoba')).toEqual(['NIO']);
});

it('finds words in any order', () => {
  expect(searchCodes('franc swiss')).toEqual(['CHF']);
});

it('lists an exact code before the names that contain it', () => {
  expect(searchCodes('ron').slice(0, 2)).toEqual(['RON', 'DKK']);
});

it('uses an unknown code as its name', () => {
  expect(getCurrency('XYZ')).toEqual({ code: 'XYZ', name: 'XYZ' });
});
