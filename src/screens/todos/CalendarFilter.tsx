import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import type { DeviceCalendar } from '../../lib/calendar/types';
import { spacing } from '../../theme';

/** An undefined id selects all calendars. */
type Props = {
  calendars: DeviceCalendar[];
  selectedId: string | undefined;
  onSelect: (calendarId: string | undefined) => void;
};

export function CalendarFilter({ calendars, selectedId, onSelect }: Props): ReactNode {
  if (calendars.length < 2 && !selectedId) return null;
  return (
    <View style={styles.filter}>
      <ChipRow>
        <Chip
          label="All"
          color="todos"
          isSelected={selectedId === undefined}
          onPress={() => onSelect(undefined)}
        />
        {calendars.map(({ id, title, color }) => (
          <Chip
            key={id}
            label={title}
            color="todos"
            dotColor={color}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
