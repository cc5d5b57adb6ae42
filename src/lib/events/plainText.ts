// Google and Outlook accounts store the notes of an event as HTML.

// Plain notes contain angle brackets too, as in `Maya <maya@example.com>`, so only known tags count.
const HTML_MARKER =
  /<br ?\/?>|<\/(?:a|b|i|u|p|em|strong|span|font|div|li|h[1-6]|td|body|html(?:-blob)?)>/i;
const DOCUMENT_MARKER = /<body[\s>]/i;

// An unclosed element extends to the end of the text, which keeps each search linear.
const INVISIBLE_CONTENT = /<(head|style|script)[\s>][\s\S]*?(?:<\/\1>|$)|<!--[\s\S]*?(?:-->|$)/gi;
const LINK = /<a(\s[^<>]*)>([\s\S]*?)(?:<\/a>|$)/gi;
const WEB_HREF = /\shref=["']?(https?:[^\s"']+)/i;
const LIST_ITEM = /<li(?:\s[^<>]*)?>(?:<p(?:\s[^<>]*)?>)?/gi;
const BLOCK_BOUNDARY = /(?:<\/?(?:p|div|ul|ol|li|h[1-6]|hr|table|tr)(?:\s[^<>]*)?>\s*)+/gi;
const LINE_BREAK = /<br(?:[\s/][^<>]*)?>/gi;
const CELL_END = /<\/t[dh]>/gi;
const TAG = /<\/?[a-z][a-z\d-]*(?::[a-z]+)?(?:\s[^<>]*)?\/?>|<![^<>]*>/gi;
const CHARACTER_REFERENCE = /&(?:#(\d{1,6}|x[\da-f]{1,5})|([a-z]+));/gi;

const NAMED_CHARACTERS = new Map(
  Object.entries({
    amp: '&',
    lt: '<',
    gt: '>',
    quot: '"',
    apos: "'",
    nbsp: ' ',
    ndash: '–',
    mdash: '—',
    hellip: '…',
    lsquo: '‘',
    rsquo: '’',
    ldquo: '“',
    rdquo: '”',
  }),
);

/** Appends the web address in `attributes` to `content`, unless `content` already shows it. */
function formatLink(attributes: string, content: string): string {
  const [, url] = WEB_HREF.exec(attributes) ?? [];
  return !url || content.replace(TAG, '').includes(url) ? content : `${content} (${url})`;
}

/** `codePoint` is decimal, or hexadecimal after an `x`. An unknown `name` keeps its `reference`. */
function decodeCharacter(reference: string, codePoint?: string, name = ''): string {
  if (codePoint) return String.fromCodePoint(Number(`0${codePoint}`));
  return NAMED_CHARACTERS.get(name) ?? reference;
}

/** Returns the text, line breaks and web addresses of HTML `notes`, and other `notes` unchanged. */
export function toPlainText(notes: string): string {
  if (!HTML_MARKER.test(notes)) return notes;
  // Line breaks in the source are significant in Google's fragments, but not in a whole document.
  const html = DOCUMENT_MARKER.test(notes) ? notes.replace(/\s+/g, ' ') : notes;
  const text = html
    .replace(INVISIBLE_CONTENT, '')
    .replace(LINK, (_, attributes: string, content: string) => formatLink(attributes, content))
    .replace(LIST_ITEM, '<li>• ')
    .replace(BLOCK_BOUNDARY, '\n')
    .replace(LINE_BREAK, '\n')
    .replace(CELL_END, ' ')
    .replace(TAG, '')
    .replace(CHARACTER_REFERENCE, decodeCharacter);
  const lines = text.split('\n').map((line) => line.trim());
  return lines
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
