import type { ExportKind } from '../../lib/export/exportFiles';
import type { ColorName } from '../../theme';
import type { IconName } from '../Icon';

type Appearance = { label: string; noun: string; icon: IconName; color: ColorName };

export const LOG_APPEARANCES: Record<ExportKind, Appearance> = {
  calls: { label: 'Calls', noun: 'call', icon: 'call', color: 'calls' },
  trips: { label: 'Trips', noun: 'trip', icon: 'navigate', color: 'car' },
  refuels: { label: 'Refuels', noun: 'refuel', icon: 'water', color: 'car' },
  costs: { label: 'Costs', noun: 'cost', icon: 'receipt', color: 'car' },
};
