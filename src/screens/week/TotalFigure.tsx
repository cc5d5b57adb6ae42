import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { type ColorName, spacing } from '../../theme';

type Props = { text: string; icon: IconName; color: ColorName };

export function TotalFigure({ text, icon, color }: Props): ReactNode {
  return (
    <View style={styles.figure}>
      <Text variant="event" weight="regular" color="secondary" isTabular isFixed>
        {text}
      </Text>
      <Icon name={icon} size={13} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
