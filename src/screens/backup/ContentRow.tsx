import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormRow } from '../../components/form/FormRow';
import { IconDisc } from '../../components/IconDisc';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import type { RowAppearance } from './collections';

type Props = RowAppearance & { value?: string; note?: string };

/** One part of a backup. Unlike the subtitle of a `ListRow`, its `note` wraps. */
export function ContentRow({ label, icon, color, value, note }: Props): ReactNode {
  return (
    <View accessible aria-label={[label, value, note].filter(Boolean).join(', ')}>
      <FormRow leading={<IconDisc icon={icon} color={color} size={32} />}>
        <View style={styles.texts}>
          <Text variant="field">{label}</Text>
          {note ? (
            <Text variant="secondary" color="secondary">
              {note}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="rowTitle" isTabular>
            {value}
          </Text>
        ) : null}
      </FormRow>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, paddingLeft: spacing.xs, paddingVertical: spacing.sm },
});
