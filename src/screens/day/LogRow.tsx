import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/locale';
import { useVehicleFormatters } from '../../hooks/vehicles/formatters';
import type { LogEntry } from '../../lib/dayLog/logEntries';
import type { RootNavigation } from '../../navigation/types';
import { sizes } from '../../theme';
import { getLogEntryAppearance } from './logEntryAppearance';

function openEditor(navigation: RootNavigation, { kind, id }: LogEntry): void {
  switch (kind) {
    case 'call':
      return navigation.navigate('CallEditor', { callId: id });
    case 'trip':
      return navigation.navigate('TripEditor', { tripId: id });
    case 'refuel':
      return navigation.navigate('RefuelEditor', { refuelId: id });
    case 'cost':
      return navigation.navigate('CostEditor', { costId: id });
  }
}

/** A call, trip, refuel or cost on one line. Pressing it opens its editor. */
export function LogRow({ entry }: { entry: LogEntry }): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const time = useFormatters().formatTime(entry.date);
  const appearance = getLogEntryAppearance(entry, useVehicleFormatters());
  const { icon, color, title, value, spokenValue = value } = appearance;
  return (
    <Touchable
      aria-label={`${title}, ${spokenValue}, ${time}`}
      onPress={() => openEditor(navigation, entry)}
      style={styles.row}
    >
      <Icon name={icon} size={18} color={color} />
      <Text variant="field" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <Text color="secondary" isTabular>
        {value}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.rowGap,
    paddingHorizontal: sizes.rowInset,
  },
  title: { flex: 1 },
});
