import type { Region } from './region';

export type NumberFormatters = {
  /** Formats with the region's separators. By default it rounds to an integer. */
  formatNumber: (
    value: number,
    minimumFractionDigits?: number,
    maximumFractionDigits?: number,
  ) => string;
  /** `fractionDigits` defaults to that of `currency`. */
  formatMoney: (amount: number, currency: string, fractionDigits?: number) => string;
  /** "1 event" or "1,200 events". */
  formatCount: (count: number, singularNoun: string, pluralNoun?: string) => string;
};

// Constructing an Intl.NumberFormat is slow on Hermes.
const numberFormatCache = new Map<string, Intl.NumberFormat>();

function getNumberFormat(locale: string, options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const cacheKey = locale + JSON.stringify(options);
  let numberFormat = numberFormatCache.get(cacheKey);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat(locale, options);
    numberFormatCache.set(cacheKey, numberFormat);
  }
  return numberFormat;
}

export function createNumberFormatters(region: Region): NumberFormatters {
  function formatNumber(
    value: number,
    minimumFractionDigits = 0,
    maximumFractionDigits = minimumFractionDigits,
  ): string {
    // A phone's separators are a setting of their own and can differ from those of its language.
    return getNumberFormat('en-US', { minimumFractionDigits, maximumFractionDigits })
      .format(value)
      .replace(/[.,]/g, (separator) =>
        separator === '.' ? region.decimalSeparator : region.groupingSeparator,
      );
  }

  return {
    formatNumber,
    formatMoney: (amount, currency, fractionDigits) =>
      getNumberFormat(region.languageTag, {
        style: 'currency',
        currency,
        ...(fractionDigits !== undefined && {
          minimumFractionDigits: fractionDigits,
          maximumFractionDigits: fractionDigits,
        }),
      }).format(amount),
    formatCount: (count, singularNoun, pluralNoun = `${singularNoun}s`) =>
      `${formatNumber(count)} ${count === 1 ? singularNoun : pluralNoun}`,
  };
}
