import { normalizeText } from '../text';
import currencyNames from './currencyNames.json';

export type Currency = { code: string; name: string };

// Hermes has no Intl.DisplayNames, so the English names from Unicode CLDR are bundled.
const NAMES_BY_CODE: Record<string, string> = currencyNames;

/** A `code` that is newer than the bundled list is its own name. */
export function getCurrency(code: string): Currency {
  return { code, name: NAMES_BY_CODE[code] ?? code };
}

/** Returns the ISO 4217 currencies in circulation, sorted by name. */
export function listCurrencies(): Currency[] {
  const { compare } = new Intl.Collator('en');
  return Object.keys(NAMES_BY_CODE)
    .map(getCurrency)
    .sort((first, second) => compare(first.name, second.name));
}

/** Returns the `currencies` whose code or name has every word of `query`, an exact code first. */
export function searchCurrencies(currencies: Currency[], query: string): Currency[] {
  const words = normalizeText(query).split(/\s+/);
  const exactCode = query.trim().toUpperCase();
  const matches = currencies.filter(({ code, name }) => {
    const searchText = normalizeText(`${code} ${name}`);
    return words.every((word) => searchText.includes(word));
  });
  return [
    ...matches.filter(({ code }) => code === exactCode),
    ...matches.filter(({ code }) => code !== exactCode),
  ];
}
