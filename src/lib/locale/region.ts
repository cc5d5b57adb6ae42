/** The phone's regional preferences. */
export type Region = {
  /** BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  /** ISO 3166-1 alpha-2 code, such as `GB`. */
  regionCode: string | null;
  /** ISO 4217 code, such as `GBP`. */
  currencyCode: string | null;
  decimalSeparator: string;
  groupingSeparator: string;
  measurementSystem: 'metric' | 'us' | 'uk';
  uses24HourClock: boolean;
};
