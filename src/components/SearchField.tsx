import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

/** The delay between the last keystroke and the search. */
export const SEARCH_DEBOUNCE_MS = 150;

type Props = {
  label: string;
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
};

export function SearchField({ label, placeholder, value, onChange, autoFocus }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={18}
          color="secondary"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: sizes.rowGap,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
}));
