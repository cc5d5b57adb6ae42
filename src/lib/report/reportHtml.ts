import type { CalendarDate } from '../dates/calendarDate';
import { createFormatters } from '../locale/formatters';
import type { Region } from '../locale/region';
import type { Settings } from '../settings/settings';
import { joinDetails } from '../text';
import { createVehicleFormatters } from '../vehicles/formatters';
import { formatPeriod, type Period } from '../vehicles/periods';
import type { Vehicle } from '../vehicles/types';
import { html, type Markup } from './markup';
import {
  calculateAmount,
  calculateTotals,
  type DistanceTotal,
  groupEntriesByMonth,
  type ReportEntry,
} from './mileageReport';
import { renderMonthTable, type ReportFormatters } from './monthTable';
import { formatRate } from './rate';
import { renderStyles, type ReportColors } from './reportStyles';

export type MileageReport = {
  vehicle: Vehicle;
  period: Period;
  entries: ReportEntry[];
  /** Without a rate, the report has no amount. */
  ratePerKm: number | null;
};

type RenderOptions = {
  settings: Settings;
  region: Region;
  today: CalendarDate;
  colors: ReportColors;
};

function renderFigure(label: string, figure: string, detail: string): Markup {
  return html`
    <div>
      <dt>${label}</dt>
      <dd class="figure">${figure}</dd>
      <dd class="detail">${detail}</dd>
    </div>
  `;
}

function renderTotals(
  { entries, ratePerKm }: MileageReport,
  settings: Settings,
  formatters: ReportFormatters,
): Markup {
  const { formatAmount, formatCount, formatDistance } = formatters;

  function renderDistance(label: string, total: DistanceTotal, noun: string): Markup {
    return renderFigure(label, formatDistance(total.distanceKm), formatCount(total.count, noun));
  }

  const totals = calculateTotals(entries);
  const figures = [
    renderDistance('Business', totals.business, 'trip'),
    renderDistance('Private', totals.private, 'trip'),
    renderDistance('Not logged', totals.gaps, 'gap'),
  ];
  if (ratePerKm !== null) {
    const amountText = formatAmount(calculateAmount(totals, ratePerKm));
    const rateText = formatRate(ratePerKm, settings, formatters);
    figures.push(renderFigure('Business amount', amountText, `at ${rateText}`));
  }
  return html`<dl class="totals">${figures}</dl>`;
}

/** Returns a self-contained HTML document for printing. */
export function renderReportHtml(report: MileageReport, options: RenderOptions): string {
  const { vehicle, period, entries } = report;
  const { settings, region, today, colors } = options;
  const regionFormatters = createFormatters(region);
  const formatters = {
    ...regionFormatters,
    ...createVehicleFormatters(settings, regionFormatters),
  };
  const periodText = formatPeriod(period, formatters.formatDate);
  const tables = [...groupEntriesByMonth(entries)].map(([month, monthEntries]) =>
    renderMonthTable(month, monthEntries, formatters),
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${joinDetails(['Mileage report', vehicle.name, periodText])}</title>
        ${renderStyles(colors)}
      </head>
      <body>
        <header>
          <h1>Mileage report</h1>
          <h2>${vehicle.name}</h2>
          <p>${joinDetails([periodText, vehicle.plate])}</p>
        </header>
        ${renderTotals(report, settings, formatters)}
        <p class="remarks">
          Made with Sennight on ${formatters.formatDate(today, 'longDayMonthYear')} from the
          driver’s own entries. “Not logged” is distance on the odometer between two trips.
        </p>
        ${tables}
      </body>
    </html>`.source;
}
