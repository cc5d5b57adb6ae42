import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { sizes } from '../../../theme';

type Props = {
  icon: IconName;
  /** What screen readers announce instead of `icon`. */
  label: string;
  text: string;
  onPress?: () => void;
};

export function DetailRow({ icon, label, text, onPress }: Props): ReactNode {
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible aria-label={`${label}, ${text}`} onPress={onPress} style={styles.row}>
      <Icon name={icon} color="secondary" />
      <Text variant="field" style={styles.text}>
        {text}
      </Text>
      {onPress && <Icon name="chevron-forward" size={18} color="secondary" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.rowGap,
    paddingHorizontal: sizes.rowInset,
    paddingVertical: sizes.rowGap,
  },
  text: { flex: 1, minWidth: 0 },
});
