import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/narrowWindow';
import { spacing } from '../../theme';
import { Tile } from '../Tile';

const MAX_NARROW_ROW_LENGTH = 3;

/** A `false` entry is skipped. */
type Props = { actions: (ComponentProps<typeof Tile> | false)[] };

/** Up to four tiles in one row, or in two if the window is too narrow for their labels. */
export function ActionTiles({ actions }: Props): ReactNode {
  const tiles = actions.filter((action) => action !== false);
  const isSplit = useIsNarrowWindow() && tiles.length > MAX_NARROW_ROW_LENGTH;
  const rows = isSplit ? [tiles.slice(0, 2), tiles.slice(2)] : [tiles];
  return (
    <View style={styles.rows}>
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map((tile) => (
            <Tile key={tile.label} {...tile} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
});
