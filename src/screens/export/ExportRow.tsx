import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/locale';
import type { ExportKind } from '../../lib/export/exportFiles';
import { type ColorName, useTheme } from '../../theme';

type Appearance = { title: string; noun: string; icon: IconName; color: ColorName };

const APPEARANCES: Record<ExportKind, Appearance> = {
  calls: { title: 'Calls', noun: 'call', icon: 'call', color: 'calls' },
  trips: { title: 'Trips', noun: 'trip', icon: 'navigate', color: 'car' },
  refuels: { title: 'Refuels', noun: 'refuel', icon: 'water', color: 'car' },
  costs: { title: 'Costs', noun: 'cost', icon: 'receipt', color: 'car' },
};

type Props = { kind: ExportKind; recordCount: number; isBusy: boolean; onPress: () => void };

export function ExportRow({ kind, recordCount, isBusy, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  const { formatCount } = useFormatters();
  const { title, noun, icon, color } = APPEARANCES[kind];
  if (recordCount === 0) {
    return (
      <ListRow
        leading={<IconDisc icon={icon} color="secondary" />}
        title={title}
        subtitle="None yet"
      />
    );
  }
  const countText = formatCount(recordCount, noun);
  return (
    <ListRow
      aria-label={`Export ${countText}`}
      aria-busy={isBusy}
      leading={<IconDisc icon={icon} color={color} />}
      title={title}
      subtitle={countText}
      trailing={
        isBusy ? (
          <ActivityIndicator color={colors[color]} />
        ) : (
          <Icon name="share-outline" size={22} color={color} />
        )
      }
      onPress={onPress}
    />
  );
}
