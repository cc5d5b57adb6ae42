import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme';
import { IconButton } from './IconButton';

type Props = {
  periodName: string;
  onStep: (step: -1 | 1) => void;
  color?: ColorName;
  children: ReactNode;
};

/** A period's title between a previous and a next button. */
export function PeriodStepper({ periodName, onStep, color, children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${periodName}`}
        color={color}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        icon="chevron-forward"
        label={`Next ${periodName}`}
        color={color}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
