import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorName, sizes, useTheme } from '../theme';
import { Disc } from './Disc';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const DISC_SIZE = 36;

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color: ColorName;
  isBusy?: boolean;
  isDisabled?: boolean;
};

/** The add or save control of a header, in the area's accent colour. */
export function DiscButton({ icon, label, onPress, color, isBusy, isDisabled }: Props): ReactNode {
  const { colors } = useTheme();
  const glyphColor = isDisabled ? 'secondary' : 'onAccent';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Disc size={DISC_SIZE} color={isDisabled ? 'secondary' : color} isSolid={!isDisabled}>
        {isBusy ? (
          <ActivityIndicator color={colors[glyphColor]} />
        ) : (
          <Icon name={icon} size={24} color={glyphColor} />
        )}
      </Disc>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { padding: (sizes.touchTarget - DISC_SIZE) / 2 } });
