import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../IconButton';

type Props = { periodName: string; onStep: (step: -1 | 1) => void; children: ReactNode };

/** A period's title between a previous and a next button. */
export function PeriodStepper({ periodName, onStep, children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <IconButton icon="chevron-back" label={`Previous ${periodName}`} onPress={() => onStep(-1)} />
      {children}
      <IconButton icon="chevron-forward" label={`Next ${periodName}`} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
