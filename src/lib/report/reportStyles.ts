import type { Markup } from './markup';

export const PAGE_MARGIN_POINTS = 40;

export type ReportColors = Record<
  'text' | 'secondary' | 'outline' | 'screen' | 'car' | 'warning',
  string
>;

/**
 * Rows are grids, because WebKit honours `break-inside` on blocks but not on table rows. The
 * `@supports` condition excludes iOS, where the print renderer adds the page margin itself.
 */
export function renderStyles(colors: ReportColors): Markup {
  return {
    source: `<style>
@supports not (-webkit-touch-callout: none) {
  @page {
    margin: ${PAGE_MARGIN_POINTS}pt;
    @bottom-right {
      content: "Page " counter(page) " of " counter(pages);
      font: 7.5pt system-ui, sans-serif;
      color: ${colors.secondary};
    }
  }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  font: 8.5pt/1.35 -apple-system, system-ui, sans-serif;
  font-variant-numeric: tabular-nums;
  color: ${colors.text};
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
header { padding-bottom: 10pt; border-bottom: 1.5pt solid ${colors.car}; }
h1 { font-size: 9pt; letter-spacing: 0.8pt; text-transform: uppercase; color: ${colors.car}; }
h2 { font-size: 20pt; line-height: 1.2; margin: 2pt 0; }
header p { font-size: 10.5pt; color: ${colors.secondary}; }
.totals { display: flex; gap: 6pt; margin-top: 12pt; }
.totals div { flex: auto; padding: 8pt 10pt; border-radius: 6pt; background: ${colors.screen}; }
.totals dt { font-weight: 600; }
.totals .figure { font-size: 13pt; font-weight: 700; }
.totals .detail { font-size: 7.5pt; color: ${colors.secondary}; }
table { width: 100%; table-layout: fixed; border-spacing: 0; margin-top: 16pt; }
thead { break-inside: avoid; break-after: avoid; }
tr {
  display: grid;
  grid-template-columns: 62pt minmax(0, 4fr) 54pt 54pt 44pt 48pt minmax(0, 3fr);
  column-gap: 4pt;
  padding: 3pt 4pt;
  border-bottom: 0.5pt solid ${colors.outline};
  break-inside: avoid;
}
th { text-align: left; font-size: 7.5pt; font-weight: 600; color: ${colors.secondary}; }
.month { grid-template-columns: auto 1fr; align-items: baseline; border: none; }
.month th { font-size: 11pt; font-weight: 700; color: ${colors.text}; }
.month td { text-align: right; color: ${colors.secondary}; }
.columns { background: ${colors.screen}; }
.number { text-align: right; white-space: nowrap; }
.distance { font-weight: 600; }
.purpose { padding-left: 6pt; }
.business { font-weight: 600; color: ${colors.car}; }
.notes { white-space: pre-line; color: ${colors.secondary}; }
.gap { font-style: italic; color: ${colors.warning}; }
.remarks { margin-top: 8pt; font-size: 7.5pt; color: ${colors.secondary}; }
</style>`,
  };
}
