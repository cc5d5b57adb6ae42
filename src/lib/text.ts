const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Characters that Unicode decomposition does not reduce to the form that people type. */
const CHARACTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const FOLDED_CHARACTERS = new RegExp(`[${Object.keys(CHARACTER_FOLDS).join('')}]`, 'g');

/** Returns `text` in lower case and without accents, for searching and matching. */
export function normalizeText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  // String.normalize calls into Java on Android, so ASCII text skips it.
  if (!NON_ASCII_CHARACTER.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(FOLDED_CHARACTERS, (character) => CHARACTER_FOLDS[character] ?? character);
}

/** Returns `text` trimmed, or null if it is blank or absent. */
export function trimToNull(text: string | null | undefined): string | null {
  return text?.trim() || null;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
