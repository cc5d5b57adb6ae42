import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { Card } from './Card';
import { GroupLabel } from './GroupLabel';
import { Separator } from './Separator';
import { Text } from './Text';

type Props = { label?: string; footer?: string; children: ReactNode };

/** A card whose direct children are rows, with a separator between them. */
export function RowGroup({ label, footer, children }: Props): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {label ? <GroupLabel>{label}</GroupLabel> : null}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer ? (
        <Text variant="secondary" color="secondary" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  footer: { paddingHorizontal: sizes.rowInset, paddingTop: spacing.sm },
});
