import { memo, type ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';
import { SwipeRow } from '../../../components/SwipeRow';
import { CostRow } from '../../../components/vehicles/CostRow';
import { RefuelRow } from '../../../components/vehicles/RefuelRow';
import { TripRow } from '../../../components/vehicles/TripRow';
import { useFormatters } from '../../../hooks/locale';
import { toCalendarDate } from '../../../lib/dates/calendarDate';
import type { FuelType, VehicleRecord } from '../../../lib/vehicles/types';
import { useRecordDeletion } from '../recordDeletion';

type Props = { record: VehicleRecord; fuelType: FuelType };

/** A trip, refuel or cost that a swipe can delete. */
export const RecordRow = memo(function RecordRow({ record, fuelType }: Props): ReactNode {
  const { formatDate } = useFormatters();
  const getDeletion = useRecordDeletion();
  const caption = formatDate(toCalendarDate(record.date), 'dayMonth');

  function renderRow(deleteActionProps: AccessibilityProps): ReactNode {
    const rowProps = { caption, ...deleteActionProps };
    switch (record.kind) {
      case 'trip':
        return <TripRow trip={record} {...rowProps} />;
      case 'refuel':
        return <RefuelRow refuel={record} fuelType={fuelType} {...rowProps} />;
      case 'cost':
        return <CostRow cost={record} {...rowProps} />;
    }
  }

  return (
    <SwipeRow recordId={record.id} deletion={getDeletion(record)}>
      {renderRow}
    </SwipeRow>
  );
});
