import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/locale';
import { sizes, spacing } from '../../../theme';

const INITIAL_ITEM_COUNT = 5;
const PAGE_SIZE = 50;

type Props<Item> = { label: string; items: Item[]; describeItem: (item: Item) => string };

/** Lists a message for each of `items` under its line in the file, a page at a time. */
export function LineMessages<Item extends { line: number }>({
  label,
  items,
  describeItem,
}: Props<Item>): ReactNode {
  const { formatNumber } = useFormatters();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  const hiddenCount = items.length - visibleCount;
  if (items.length === 0) return null;
  return (
    <RowGroup label={`${label} · ${formatNumber(items.length)}`}>
      {items.slice(0, visibleCount).map((item, index) => (
        <View key={index} accessible style={styles.row}>
          <Text variant="control" isTabular>
            Line {item.line}
          </Text>
          <Text variant="secondary" color="secondary">
            {describeItem(item)}
          </Text>
        </View>
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${Math.min(hiddenCount, PAGE_SIZE)} more`}
          variant="plain"
          color="car"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs / 2, paddingHorizontal: sizes.rowInset, paddingVertical: sizes.rowGap },
});
