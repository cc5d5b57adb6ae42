import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { spacing } from '../../../theme';

type Props = { names: string[]; onSelect: (name: string) => void };

export function SuggestionChips({ names, onSelect }: Props): ReactNode {
  if (names.length === 0) return null;
  return (
    <View style={styles.chips}>
      <ChipRow>
        {names.map((name) => (
          <Chip key={name} label={name} icon="time-outline" onPress={() => onSelect(name)} />
        ))}
      </ChipRow>
    </View>
  );
}

// A chip's touch target is higher than its outline.
const styles = StyleSheet.create({ chips: { marginVertical: -spacing.sm } });
