import {
  getCountryCallingCode,
  isSupportedCountry,
  parseDigits,
  type PhoneNumber as ParsedNumber,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/min';
import { groupBy } from '../collections';
import type { PhoneNumber } from '../contacts/types';

const MAX_SHORT_CODE_LENGTH = 6;
const INTERNATIONAL_PREFIX = /^00/;
const NUMBER_SEARCH_TEXT = /^[\d\s+()./-]+$/;

/** Formatting would drop these keys, which a conference dial-in needs. */
const DIAL_SEQUENCE_KEYS = /[,;#]/;

export type PhoneNumberKind = 'complete' | 'withExtension' | 'shortCode' | 'unknown' | 'noDigits';

function toCountry(regionCode: string | null): CountryCode | undefined {
  return regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
}

/** Without `regionCode`, only a number in international form is valid. */
function parseValidNumber(text: string, regionCode: string | null): ParsedNumber | null {
  const options = { defaultCountry: toCountry(regionCode), extract: false };
  const parsedNumber = parsePhoneNumberFromString(text.trim(), options);
  return parsedNumber?.isValid() ? parsedNumber : null;
}

export function classifyPhoneNumber(text: string, regionCode: string | null): PhoneNumberKind {
  const parsedNumber = parseValidNumber(text, regionCode);
  if (parsedNumber) return parsedNumber.ext ? 'withExtension' : 'complete';
  const digitCount = parseDigits(text).length;
  if (digitCount === 0) return 'noDigits';
  return digitCount <= MAX_SHORT_CODE_LENGTH ? 'shortCode' : 'unknown';
}

/** Uses the national form within the region, else the international. Other text is unchanged. */
export function formatPhoneNumber(text: string, regionCode: string | null): string {
  const parsedNumber = parseValidNumber(text, regionCode);
  if (!parsedNumber || DIAL_SEQUENCE_KEYS.test(text)) return text;
  const country = toCountry(regionCode);
  const isDomestic = country && getCountryCallingCode(country) === parsedNumber.countryCallingCode;
  return isDomestic ? parsedNumber.formatNational() : parsedNumber.formatInternational();
}

/** Keeps the first of the `phoneNumbers` that differ only in notation. */
export function removeDuplicateNumbers(
  phoneNumbers: readonly PhoneNumber[],
  regionCode: string | null,
): PhoneNumber[] {
  const groups = groupBy(phoneNumbers, ({ number }) => formatPhoneNumber(number, regionCode));
  return [...groups.values()].flatMap((group) => group.slice(0, 1));
}

/** Returns the digits that a search looks in: those of `number`, then those of its national form. */
export function getIndexedDigits(number: string): string {
  const parsedNumber = parseValidNumber(number.replace(INTERNATIONAL_PREFIX, '+'), null);
  const nationalForm = parsedNumber?.formatNational() ?? '';
  return `${parseDigits(number)} ${parseDigits(nationalForm)}`.trim();
}

/** Returns the digits to search for, without a country code; empty if `text` is not a number. */
export function getSearchDigits(text: string): string {
  if (!NUMBER_SEARCH_TEXT.test(text)) return '';
  return parsePhoneNumberFromString(text)?.nationalNumber ?? parseDigits(text);
}
