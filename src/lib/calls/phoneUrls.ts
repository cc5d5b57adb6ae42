const EXTENSION_PREFIX = /(?<=\d)[\s,]*(?:extension|ext\.?|x)\s*(?=\d+\s*$)/i;
const NON_DIALABLE_CHARACTERS = /[^\d+*#,;]/g;

/** Returns the keys to press for `number`. An extension follows a comma, which is a pause. */
function toDialString(number: string): string {
  return number.replace(EXTENSION_PREFIX, ',').replace(NON_DIALABLE_CHARACTERS, '');
}

export function buildCallUrl(number: string): string {
  return `tel:${toDialString(number).replaceAll('#', '%23')}`;
}
