import type { IconName } from '../../components/Icon';
import { COST_CATEGORY_ICONS } from '../../components/vehicles/costIcons';
import { describeCall, describeDuration } from '../../lib/calls/descriptions';
import type { LogEntry } from '../../lib/dayLog/logEntries';
import { joinDetails } from '../../lib/text';
import type { VehicleFormatters } from '../../lib/vehicles/formatters';
import { COST_CATEGORY_LABELS, formatRoute } from '../../lib/vehicles/labels';
import { getTripDistance } from '../../lib/vehicles/trips';
import type { ColorName } from '../../theme';

type LogEntryAppearance = {
  icon: IconName;
  color: ColorName;
  title: string;
  value: string;
  /** Replaces `value` for a screen reader. */
  spokenValue?: string;
};

export function getLogEntryAppearance(
  entry: LogEntry,
  { formatAmount, formatDistance, formatQuantity }: VehicleFormatters,
): LogEntryAppearance {
  switch (entry.kind) {
    case 'call':
      return {
        icon: 'call',
        color: entry.direction === 'missed' ? 'error' : 'calls',
        title: entry.name,
        value: describeDuration(entry),
        spokenValue: describeCall(entry),
      };
    case 'trip':
      return {
        icon: 'car',
        color: 'car',
        title: formatRoute(entry),
        value: formatDistance(getTripDistance(entry)),
      };
    case 'refuel': {
      const { fuelType } = entry.vehicle;
      const isElectric = fuelType === 'electric';
      const quantity = formatQuantity(entry.litres, fuelType);
      return {
        icon: isElectric ? 'flash' : 'water',
        color: 'car',
        title: joinDetails([isElectric ? 'Charge' : 'Refuel', quantity]),
        value: formatAmount(entry.totalPrice),
      };
    }
    case 'cost':
      return {
        icon: COST_CATEGORY_ICONS[entry.category],
        color: 'car',
        title: COST_CATEGORY_LABELS[entry.category],
        value: formatAmount(entry.amount),
      };
  }
}
