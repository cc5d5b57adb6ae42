import { normalizeText } from '../text';

/** Returns the form in which two names are compared: no case, accents or surplus white space. */
export function normalizeName(name: string): string {
  return normalizeText(name).trim().replace(/\s+/g, ' ');
}

/** Returns the first letters of the first and last word of `name`; empty if no word has one. */
export function getInitials(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).flatMap((word) => /^\p{L}/u.exec(word) ?? []);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}
