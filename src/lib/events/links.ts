const WHOLE_URL = /^(?:[a-z][a-z\d+.-]*:\/\/|www\.)\S+$/i;

/** Returns whether all of `text` is one URL, such as the address of a video call. */
export function isUrl(text: string): boolean {
  return WHOLE_URL.test(text.trim());
}
