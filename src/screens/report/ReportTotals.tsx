import type { ReactNode } from 'react';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useFormatters } from '../../hooks/locale';
import { useVehicleFormatters } from '../../hooks/vehicles/formatters';
import type { MileageTotals } from '../../lib/report/mileageReport';
import { TRIP_PURPOSE_LABELS } from '../../lib/vehicles/labels';

const TRIP_ROWS = [
  {
    key: 'business',
    title: TRIP_PURPOSE_LABELS.business,
    noun: 'trip',
    icon: 'briefcase',
    color: 'car',
  },
  {
    key: 'private',
    title: TRIP_PURPOSE_LABELS.private,
    noun: 'trip',
    icon: 'car',
    color: 'secondary',
  },
] as const;

const GAP_ROW = {
  key: 'gaps',
  title: 'Not logged',
  noun: 'gap',
  icon: 'help',
  color: 'warning',
} as const;

const GAP_NOTE = 'The report marks each gap. To fill one, tap it in the vehicle’s list of trips.';

export function ReportTotals({ totals }: { totals: MileageTotals }): ReactNode {
  const { formatCount } = useFormatters();
  const { formatDistance } = useVehicleFormatters();
  const hasGaps = totals.gaps.count > 0;
  const rows = hasGaps ? [...TRIP_ROWS, GAP_ROW] : TRIP_ROWS;
  return (
    <RowGroup footer={hasGaps ? GAP_NOTE : undefined}>
      {rows.map(({ key, title, noun, icon, color }) => (
        <ListRow
          key={key}
          accessible
          leading={<IconDisc icon={icon} color={color} />}
          title={title}
          subtitle={formatCount(totals[key].count, noun)}
          value={formatDistance(totals[key].distanceKm)}
        />
      ))}
    </RowGroup>
  );
}
