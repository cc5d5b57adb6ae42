/** HTML source in which all text is already escaped. */
export type Markup = { source: string };

type Content = string | Markup | null | Content[];

function renderContent(content: Content): string {
  if (content === null) return '';
  if (Array.isArray(content)) return content.map(renderContent).join('');
  if (typeof content !== 'string') return content.source;
  return content.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, so that text never becomes markup. */
export function html(literals: TemplateStringsArray, ...values: Content[]): Markup {
  const parts = literals.map((literal, index) => literal + renderContent(values[index] ?? null));
  return { source: parts.join('') };
}
