import type { Deletion } from '../../hooks/dialogs';
import { useFormatters } from '../../hooks/locale';
import { useVehicleFormatters } from '../../hooks/vehicles/formatters';
import { useDeleteRecord } from '../../hooks/vehicles/records';
import { toCalendarDate } from '../../lib/dates/calendarDate';
import type { VehicleFormatters } from '../../lib/vehicles/formatters';
import type { VehicleRecord } from '../../lib/vehicles/types';

type RecordDeletion = Deletion & { label: string };

function describeRecord(record: VehicleRecord, formatters: VehicleFormatters): string {
  switch (record.kind) {
    case 'trip':
      return `The trip from ${record.fromPlace} to ${record.toPlace}`;
    case 'refuel':
      return `The refuel at ${formatters.formatDistance(record.odometer)}`;
    case 'cost':
      return `The cost of ${formatters.formatAmount(record.amount)}`;
  }
}

/** Returns a function that gives the confirmation texts and the action for deleting a record. */
export function useRecordDeletion(): (record: VehicleRecord) => RecordDeletion {
  const { formatDate } = useFormatters();
  const formatters = useVehicleFormatters();
  const deleteRecord = useDeleteRecord();
  return (record) => {
    const dateText = formatDate(toCalendarDate(record.date), 'dayMonthYear');
    return {
      label: `Delete ${record.kind}`,
      title: `Delete this ${record.kind}?`,
      message: `${describeRecord(record, formatters)} on ${dateText} will be removed.`,
      onDelete: () => deleteRecord(record),
    };
  };
}
