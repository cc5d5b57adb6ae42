import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, sizes, spacing } from '../theme';
import { GroupLabel } from './GroupLabel';
import { Separator } from './Separator';

export type ListSection<Item> = {
  key: string;
  /** A string is drawn as a group label. */
  header?: string | ReactElement;
  items: readonly Item[];
};

type Cell<Item> =
  | { type: 'header'; key: string; header: string | ReactElement }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

type Props<Item> = Pick<
  FlashListProps<Cell<Item>>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent' | 'onEndReached' | 'testID'
> & {
  sections: readonly ListSection<Item>[];
  /** Must keep its identity between renders, or every cell is rebuilt. */
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** The key of the item or section that the list opens at. */
  initialKey?: string;
};

function flattenSections<Item>(
  sections: readonly ListSection<Item>[],
  getItemKey: (item: Item) => string,
): Cell<Item>[] {
  return sections.flatMap(({ key, header, items }) => {
    const rows = items.map((item, index): Cell<Item> => ({
      type: 'row',
      key: getItemKey(item),
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }));
    return header ? [{ type: 'header', key, header }, ...rows] : rows;
  });
}

/** A virtualized list that draws each section like a `RowGroup`. Rows are recycled. */
export function GroupedList<Item>({
  sections,
  getItemKey,
  renderItem,
  initialKey,
  ...listProps
}: Props<Item>): ReactNode {
  const styles = useStyles();
  const cells = useMemo(() => flattenSections(sections, getItemKey), [sections, getItemKey]);
  const initialIndex = initialKey ? cells.findIndex((cell) => cell.key === initialKey) : 0;

  function renderCell({ item: cell }: { item: Cell<Item> }): ReactElement {
    if (cell.type === 'header') {
      return typeof cell.header === 'string' ? <GroupLabel>{cell.header}</GroupLabel> : cell.header;
    }
    return (
      <View style={[styles.row, cell.isFirst && styles.firstRow, cell.isLast && styles.lastRow]}>
        {!cell.isFirst && <Separator />}
        {renderItem(cell.item)}
      </View>
    );
  }

  return (
    <FlashList
      data={cells}
      renderItem={renderCell}
      keyExtractor={(cell) => `${cell.type}:${cell.key}`}
      getItemType={(cell) => cell.type}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.xl },
  row: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  lastRow: {
    marginBottom: sizes.rowGap,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
}));
