import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { LOG_APPEARANCES } from '../../components/logs/logAppearances';
import { useFormatters } from '../../hooks/locale';
import type { ExportKind } from '../../lib/export/exportFiles';
import { useTheme } from '../../theme';

type Props = { kind: ExportKind; recordCount: number; isBusy: boolean; onPress: () => void };

export function ExportRow({ kind, recordCount, isBusy, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  const { formatCount } = useFormatters();
  const { label, noun, icon, color } = LOG_APPEARANCES[kind];
  if (recordCount === 0) {
    return (
      <ListRow
        leading={<IconDisc icon={icon} color="secondary" />}
        title={label}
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
      title={label}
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
