import type { IconName } from '../../components/Icon';
import type { CollectionName } from '../../lib/backup/records';
import type { ColorName } from '../../theme';

export type RowAppearance = { label: string; icon: IconName; color: ColorName };

export const COLLECTION_APPEARANCES: Record<CollectionName, RowAppearance> = {
  todos: { label: 'To-dos', icon: 'checkmark-circle', color: 'todos' },
  calls: { label: 'Calls', icon: 'call', color: 'calls' },
  vehicles: { label: 'Vehicles', icon: 'car', color: 'car' },
  trips: { label: 'Trips', icon: 'navigate', color: 'car' },
  refuels: { label: 'Refuels', icon: 'water', color: 'car' },
  costs: { label: 'Costs', icon: 'receipt', color: 'car' },
};

export const SETTINGS_APPEARANCE: RowAppearance = {
  label: 'Settings',
  icon: 'settings',
  color: 'secondary',
};

export const RECORD_NOUNS: Record<CollectionName, string> = {
  todos: 'to-do',
  calls: 'call',
  vehicles: 'vehicle',
  trips: 'trip',
  refuels: 'refuel',
  costs: 'cost',
};
