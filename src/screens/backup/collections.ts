import type { IconName } from '../../components/Icon';
import { LOG_APPEARANCES } from '../../components/logs/logAppearances';
import type { CollectionName } from '../../lib/backup/records';
import type { ColorName } from '../../theme';

export type RowAppearance = { label: string; icon: IconName; color: ColorName };

export const COLLECTION_APPEARANCES: Record<CollectionName, RowAppearance & { noun: string }> = {
  todos: { label: 'To-dos', noun: 'to-do', icon: 'checkmark-circle', color: 'todos' },
  vehicles: { label: 'Vehicles', noun: 'vehicle', icon: 'car', color: 'car' },
  ...LOG_APPEARANCES,
};

export const SETTINGS_APPEARANCE: RowAppearance = {
  label: 'Settings',
  icon: 'settings',
  color: 'secondary',
};
