import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Capsule } from '../../components/Capsule';
import { FormRow } from '../../components/form/FormRow';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

type Props = { minutes: number; onChange: (minutes: number) => void; hint: string };

export function DurationStepper({ minutes, onChange, hint }: Props): ReactNode {
  return (
    <FormRow label="Duration" hint={hint}>
      <View style={styles.stepper}>
        <Capsule>
          <IconButton
            icon="remove"
            label="One minute less"
            isDisabled={minutes === 0}
            onPress={() => onChange(minutes - 1)}
          />
          <Text aria-live="polite" variant="rowTitle" isTabular isFixed>
            {`${minutes} min`}
          </Text>
          <IconButton icon="add" label="One minute more" onPress={() => onChange(minutes + 1)} />
        </Capsule>
      </View>
    </FormRow>
  );
}

const styles = StyleSheet.create({ stepper: { paddingVertical: spacing.xs } });
