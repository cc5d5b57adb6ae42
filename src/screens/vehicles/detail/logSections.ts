import type { ListSection } from '../../../components/GroupedList';
import { groupBy } from '../../../lib/collections';
import { getDateParts, toCalendarDate } from '../../../lib/dates/calendarDate';
import type { DateFormatters } from '../../../lib/locale/dateFormatters';
import { findTripGaps, type TripGap } from '../../../lib/vehicles/trips';
import type { VehicleRecord } from '../../../lib/vehicles/types';

export type LogItem = VehicleRecord | ({ kind: 'gap' } & TripGap);

export function getItemKey(item: LogItem): string {
  return item.kind === 'gap' ? `gap:${item.nextTrip.id}` : item.id;
}

/**
 * Groups trips by month and the less frequent records by year. `records` are newest first, so a gap
 * follows the trip that ends it.
 */
export function buildSections(
  records: readonly VehicleRecord[],
  formatDate: DateFormatters['formatDate'],
): ListSection<LogItem>[] {
  const gaps = findTripGaps(records.filter((record) => record.kind === 'trip'));
  const gapsByNextTripId = new Map(gaps.map((gap) => [gap.nextTrip.id, gap]));
  const recordsByHeader = groupBy(records, (record) => {
    const date = toCalendarDate(record.date);
    return record.kind === 'trip' ? formatDate(date, 'monthYear') : String(getDateParts(date).year);
  });
  return [...recordsByHeader].map(([header, sectionRecords]) => ({
    key: header,
    header,
    items: sectionRecords.flatMap((record): LogItem[] => {
      const gap = gapsByNextTripId.get(record.id);
      return gap ? [record, { kind: 'gap', ...gap }] : [record];
    }),
  }));
}
