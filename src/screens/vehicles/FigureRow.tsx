import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useIsNarrowWindow } from '../../hooks/narrowWindow';
import { sizes, spacing } from '../../theme';

const NARROW_VARIANTS = { title: 'subtitle', heading: 'control' } as const;

type Props = {
  /** A `value` of null is drawn as a dash. */
  figures: { value: string | null; caption: string }[];
  variant: 'title' | 'heading';
};

/** Key figures side by side. Those that do not fit wrap to a further line. */
export function FigureRow({ figures, variant }: Props): ReactNode {
  const isNarrow = useIsNarrowWindow();
  const valueVariant = isNarrow ? NARROW_VARIANTS[variant] : variant;
  return (
    <View style={styles.row}>
      {figures.map(({ value, caption }) => (
        <View
          key={caption}
          accessible
          aria-label={value === null ? `No ${caption} figure` : `${value} ${caption}`}
          style={styles.figure}
        >
          <Text variant={valueVariant} color={value === null ? 'secondary' : 'text'} isTabular>
            {value ?? '—'}
          </Text>
          <Text variant="secondary" color="secondary">
            {caption}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: sizes.rowGap,
    rowGap: spacing.sm,
  },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
