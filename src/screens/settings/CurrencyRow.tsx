import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FormRow } from '../../components/form/FormRow';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Currency } from '../../lib/settings/currencies';
import { createThemedStyles, radius, spacing } from '../../theme';

type Props = { currency: Currency; isSelected: boolean; onPress: () => void };

export function CurrencyRow({ currency: { code, name }, isSelected, onPress }: Props): ReactNode {
  const styles = useStyles();
  const codeBadge = (
    <View style={[styles.badge, isSelected && styles.selectedBadge]}>
      <Text variant="event" color={isSelected ? 'onAccent' : 'secondary'} isFixed>
        {code}
      </Text>
    </View>
  );
  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${code}`}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <FormRow leading={codeBadge} label={name}>
        {isSelected && <Icon name="checkmark" color="accent" />}
      </FormRow>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    width: 48,
    alignItems: 'center',
    marginRight: spacing.xs,
    paddingVertical: 6,
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
  },
  selectedBadge: { backgroundColor: colors.accent },
}));
