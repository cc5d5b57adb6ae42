import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` if the choice switches the content below it, `radio` if it is a form value. */
  role?: 'tab' | 'radio';
};

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role={role}
            aria-label={option.label}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="control"
                color={isSelected ? 'text' : 'secondary'}
                numberOfLines={1}
                isFixed
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radius.md, backgroundColor: colors.card },
  target: { flex: 1, height: sizes.touchTarget, padding: spacing.xs },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
  selectedSegment: { backgroundColor: colors.raised },
}));
