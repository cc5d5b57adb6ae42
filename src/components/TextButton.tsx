import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, sizes } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { label: string; onPress: () => void; color?: ColorName };

/** A one-word action in a header, capsule or notice. */
export function TextButton({ label, onPress, color }: Props): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Text weight="semibold" color={color} isFixed>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
  },
});
