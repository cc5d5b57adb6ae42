import type { CostCategory } from '../../lib/vehicles/types';
import type { IconName } from '../Icon';

export const COST_CATEGORY_ICONS: Record<CostCategory, IconName> = {
  service: 'construct',
  repair: 'build',
  insurance: 'shield-checkmark',
  tax: 'document-text',
  parking: 'location',
  toll: 'ticket',
  other: 'receipt',
};
