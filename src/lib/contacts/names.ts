import { normalizeText } from '../text';

/** Returns the form in which two names are compared: no case, accents or surplus white space. */
export function normalizeName(name: string): string {
  return normalizeText(name).trim().replace(/\s+/g, ' ');
}
