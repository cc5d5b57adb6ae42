const WHOLE_URL = /^(?:[a-z][a-z\d+.-]*:\/\/|www\.)\S+$/i;

// The bounded quantifiers keep the search linear in the length of the text.
const WEB_ADDRESS = /\b(?:https?:\/\/|www\.)[^\s<>"]+/;
const EMAIL_ADDRESS = /\b[\w.+-]{1,64}@[\w-]{1,63}(?:\.[\w-]{1,63})+/;
const INTERNATIONAL_NUMBER = /\+\d(?:[ ()-]{0,2}\d){8,13}\b/;
const TRUNK_PREFIX_NUMBER = /\b0[1-9](?: ?\d){8,13}\b/;
const NORTH_AMERICAN_NUMBER = /(?:\(\d{3}\) ?|\b\d{3}-)\d{3}-\d{4}\b/;
const PHONE_NUMBERS = [INTERNATIONAL_NUMBER, TRUNK_PREFIX_NUMBER, NORTH_AMERICAN_NUMBER];
const LINK = new RegExp(
  [
    `(${WEB_ADDRESS.source})`,
    `(${EMAIL_ADDRESS.source})`,
    ...PHONE_NUMBERS.map(({ source }) => source),
  ].join('|'),
  'gi',
);

const SENTENCE_PUNCTUATION = ".,;:!?'’”]";

type TextSegment = { text: string; url: string | null };

/** Returns whether all of `text` is one URL, such as the address of a video call. */
export function isUrl(text: string): boolean {
  return WHOLE_URL.test(text.trim());
}

/** Adds the scheme that an `address` starting with `www.` lacks. */
function toAbsoluteUrl(address: string): string {
  return address.trim().replace(/^(?=www\.)/i, 'https://');
}

/** A closing parenthesis belongs to `address` only if `address` has an opening one. */
function trimTrailingPunctuation(address: string): string {
  const punctuation = address.includes('(') ? SENTENCE_PUNCTUATION : `${SENTENCE_PUNCTUATION})`;
  let length = address.length;
  while (punctuation.includes(address.charAt(length - 1))) length -= 1;
  return address.slice(0, length);
}

/** Returns `location` if it is a URL, otherwise the first web address in it, or null. */
export function findLocationUrl(location: string): string | null {
  if (isUrl(location)) return toAbsoluteUrl(location);
  const [webAddress] = WEB_ADDRESS.exec(location) ?? [];
  return webAddress ? toAbsoluteUrl(trimTrailingPunctuation(webAddress)) : null;
}

function toLinkSegment([text, webAddress, emailAddress]: RegExpExecArray): TextSegment {
  if (webAddress) {
    const address = trimTrailingPunctuation(webAddress);
    return { text: address, url: toAbsoluteUrl(address) };
  }
  if (emailAddress) return { text, url: `mailto:${text}` };
  // The trunk prefix in `+44 (0)20` is not dialled.
  return { text, url: `tel:${text.replace(/\(0\)|[^+\d]/g, '')}` };
}

/** Splits `text` into plain segments and web, email and phone links. */
export function splitTextAtLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let index = 0;
  for (const match of text.matchAll(LINK)) {
    const link = toLinkSegment(match);
    segments.push({ text: text.slice(index, match.index), url: null }, link);
    index = match.index + link.text.length;
  }
  segments.push({ text: text.slice(index), url: null });
  return segments.filter((segment) => segment.text !== '');
}
