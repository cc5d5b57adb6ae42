import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, createThemedStyles, sizes, spacing } from '../theme';
import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  dotColor?: string;
  icon?: IconName;
};

type Props<Value> = {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  options: readonly Option<Value>[];
  /** The current choice. Omit it if the options are actions. */
  value?: Value;
  onSelect: (value: Value) => void;
  color?: ColorName;
};

export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  color = 'accent',
  ...sheetProps
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Sheet {...sheetProps}>
      {options.map((option, index) => (
        <Touchable
          key={index}
          {...(value !== undefined && { role: 'radio', 'aria-checked': option.value === value })}
          aria-label={option.label}
          accessibilityHint={option.description}
          onPress={() => {
            sheetProps.onClose();
            onSelect(option.value);
          }}
          style={[styles.option, index > 0 && styles.separated]}
        >
          {option.icon && <Icon name={option.icon} color={color} />}
          {option.dotColor ? <ColorDot color={option.dotColor} size={12} /> : null}
          <View style={styles.texts}>
            <Text variant="field">{option.label}</Text>
            {option.description ? (
              <Text variant="secondary" color="secondary">
                {option.description}
              </Text>
            ) : null}
          </View>
          {option.value === value && <Icon name="checkmark" color={color} />}
        </Touchable>
      ))}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.rowGap,
    paddingVertical: spacing.sm,
  },
  separated: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.outline },
  texts: { flex: 1 },
}));
