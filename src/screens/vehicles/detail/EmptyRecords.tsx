import type { ReactNode } from 'react';
import type { IconName } from '../../../components/Icon';
import { EmptyState } from '../../../components/states/EmptyState';
import type { RecordKind, Vehicle } from '../../../lib/vehicles/types';
import { useOpenNewRecord } from '../openNewRecord';

const INTRODUCTIONS: Record<RecordKind, { icon: IconName; message: string }> = {
  trip: { icon: 'navigate', message: 'Note when and where you drove, for work or for yourself.' },
  refuel: { icon: 'water', message: 'Log each fill-up to follow your consumption.' },
  cost: { icon: 'receipt', message: 'Servicing, insurance, parking: see where the money goes.' },
};

type Props = { vehicle: Vehicle; kind: RecordKind; isFiltered: boolean; onShowAll: () => void };

export function EmptyRecords({ vehicle, kind, isFiltered, onShowAll }: Props): ReactNode {
  const openNewRecord = useOpenNewRecord(vehicle.id);
  const { icon, message } = INTRODUCTIONS[kind];
  if (isFiltered) {
    return (
      <EmptyState
        icon={icon}
        color="car"
        title={`No ${kind}s in this period`}
        message="Choose another period, or show them all."
        action={{ label: 'Show all', onPress: onShowAll }}
      />
    );
  }
  const addAction = { label: `Add first ${kind}`, onPress: () => openNewRecord(kind) };
  return (
    <EmptyState
      icon={icon}
      color="car"
      title={`No ${kind}s yet`}
      message={vehicle.archived ? 'Unarchive this vehicle to add one.' : message}
      action={vehicle.archived ? undefined : addAction}
    />
  );
}
