import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius } from '../../theme';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 26;
/** Keeps a single event from filling a bar in a year with few events. */
const MIN_FULL_SCALE_COUNT = 3;

type Props = { counts: readonly number[]; maxCount: number };

/** One bar for each of the `counts`, at full height for `maxCount`. */
export function LoadBars({ counts, maxCount }: Props): ReactNode {
  const styles = useStyles();
  const heightPerEvent =
    (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) / Math.max(maxCount, MIN_FULL_SCALE_COUNT);
  return (
    <View aria-hidden style={styles.bars}>
      {counts.map((count, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            count > 0 ? { height: MIN_BAR_HEIGHT + count * heightPerEvent } : styles.emptyBar,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bars: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: radius.full, backgroundColor: colors.accent },
  emptyBar: { height: 2, backgroundColor: colors.switchTrack },
}));
