import { parseDigits } from 'libphonenumber-js/min';

const TRUNK_PREFIX_AFTER_COUNTRY_CODE = /^(\s*\+\d{1,3})\s*\(0\)/;
const EXTENSION = /(?:extension|ext\.?|x)\s*(\d+)\s*$/i;
const NON_KEYPAD_CHARACTERS = /[^\d+*#,;]/g;

/**
 * Returns the keys to press for `number`, with the digits of other scripts as ASCII digits.
 * An extension follows a comma, which is a pause.
 */
function toDialString(number: string): string {
  return number
    .replace(TRUNK_PREFIX_AFTER_COUNTRY_CODE, '$1')
    .replace(EXTENSION, ',$1')
    .replace(NON_KEYPAD_CHARACTERS, (character) => parseDigits(character))
    .replaceAll('#', '%23');
}

export function buildCallUrl(number: string): string {
  return `tel:${toDialString(number)}`;
}

export function buildMessageUrl(number: string): string {
  return `sms:${toDialString(number).replace(/[,;].*/, '')}`;
}
