import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';
import { useVehicleFormatters } from '../../hooks/vehicles/formatters';
import { joinDetails } from '../../lib/text';
import { COST_CATEGORY_LABELS } from '../../lib/vehicles/labels';
import type { CostItem } from '../../lib/vehicles/types';
import type { RootNavigation } from '../../navigation/types';
import { IconDisc } from '../IconDisc';
import { ListRow } from '../ListRow';
import { COST_CATEGORY_ICONS } from './costIcons';

type Props = AccessibilityProps & {
  cost: CostItem;
  /** The start of the subtitle, such as the date or the time. */
  caption: string;
};

/** Opens the cost's editor when pressed. */
export function CostRow({ cost, caption, ...accessibilityProps }: Props): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { formatAmount } = useVehicleFormatters();
  return (
    <ListRow
      leading={<IconDisc icon={COST_CATEGORY_ICONS[cost.category]} color="car" />}
      title={COST_CATEGORY_LABELS[cost.category]}
      subtitle={joinDetails([caption, cost.notes])}
      value={formatAmount(cost.amount)}
      onPress={() => navigation.navigate('CostEditor', { costId: cost.id })}
      {...accessibilityProps}
    />
  );
}
