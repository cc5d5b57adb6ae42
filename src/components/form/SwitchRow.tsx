import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { type ColorName, useTheme } from '../../theme';
import { FormRow } from './FormRow';

type Props = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  color?: ColorName;
  hint?: string;
};

export function SwitchRow({ label, value, onChange, color = 'accent', hint }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <FormRow label={label} hint={hint}>
      <View>
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          thumbColor={colors.switchThumb}
          trackColor={{ true: colors[color], false: colors.switchTrack }}
        />
      </View>
    </FormRow>
  );
}
