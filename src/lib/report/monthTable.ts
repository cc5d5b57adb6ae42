import { type CalendarDate, toCalendarDate } from '../dates/calendarDate';
import type { Formatters } from '../locale/formatters';
import { joinDetails } from '../text';
import type { VehicleFormatters } from '../vehicles/formatters';
import { formatRoute, TRIP_PURPOSE_LABELS } from '../vehicles/labels';
import type { TripGap } from '../vehicles/trips';
import type { Trip } from '../vehicles/types';
import { html, type Markup } from './markup';
import { calculateTotals, type ReportEntry } from './mileageReport';

export type ReportFormatters = Formatters & VehicleFormatters;

function renderOdometerCells(startKm: number, endKm: number, formatters: ReportFormatters): Markup {
  const { formatDistanceValue } = formatters;
  return html`
    <td class="number">${formatDistanceValue(startKm)}</td>
    <td class="number">${formatDistanceValue(endKm)}</td>
    <td class="number distance">${formatDistanceValue(endKm - startKm)}</td>
  `;
}

function renderGapRow({ previousTrip, nextTrip }: TripGap, formatters: ReportFormatters): Markup {
  return html`
    <tr class="gap">
      <td></td>
      <td>Not logged</td>
      ${renderOdometerCells(previousTrip.odoEnd, nextTrip.odoStart, formatters)}
    </tr>
  `;
}

function renderTripRow(trip: Trip, formatters: ReportFormatters): Markup {
  return html`
    <tr>
      <td>${formatters.formatDate(toCalendarDate(trip.date), 'dayMonthYear')}</td>
      <td>${formatRoute(trip)}</td>
      ${renderOdometerCells(trip.odoStart, trip.odoEnd, formatters)}
      <td class="purpose ${trip.purpose}">${TRIP_PURPOSE_LABELS[trip.purpose]}</td>
      <td class="notes">${trip.notes}</td>
    </tr>
  `;
}

export function renderMonthTable(
  month: CalendarDate,
  entries: ReportEntry[],
  formatters: ReportFormatters,
): Markup {
  const { formatDate, formatDistance, distanceUnit } = formatters;
  const totals = calculateTotals(entries);
  const totalsText = joinDetails([
    `Business ${formatDistance(totals.business.distanceKm)}`,
    `Private ${formatDistance(totals.private.distanceKm)}`,
    totals.gaps.count > 0 && `Not logged ${formatDistance(totals.gaps.distanceKm)}`,
  ]);
  const rows = entries.map(({ trip, precedingGap }) => [
    precedingGap && renderGapRow(precedingGap, formatters),
    renderTripRow(trip, formatters),
  ]);
  return html`
    <table>
      <thead>
        <tr class="month">
          <th>${formatDate(month, 'monthYear')}</th>
          <td>${totalsText}</td>
        </tr>
        <tr class="columns">
          <th>Date</th>
          <th>Route</th>
          <th class="number">Start (${distanceUnit.symbol})</th>
          <th class="number">End (${distanceUnit.symbol})</th>
          <th class="number">${distanceUnit.name}</th>
          <th class="purpose">Purpose</th>
          <th>Notes</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
  `;
}
