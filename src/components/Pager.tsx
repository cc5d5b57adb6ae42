import type { ReactNode } from 'react';
import { PixelRatio, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useContentWidth } from '../hooks/contentWidth';
import { sizes } from '../theme';
import { PagerScrollView, type PagerScrollViewProps } from './paging/PagerScrollView';

type Props = Omit<PagerScrollViewProps, 'width' | 'testID'> & {
  /** What one page shows, in lower case, such as "week". */
  pageName: string;
  /** What a screen reader says for the current page, such as "4–10 Jan". */
  pageDescription: string;
  /** The default is the width inside `Screen`. */
  width?: number;
  /** The default fills the parent's height. */
  style?: StyleProp<ViewStyle>;
};

/** Pages horizontally through all integers, with only the page at `index` and its neighbours mounted. */
export function Pager({
  pageName,
  pageDescription,
  width,
  style = styles.fill,
  ...scrollViewProps
}: Props): ReactNode {
  const contentWidth = useContentWidth();
  // Android snaps to multiples of the scroll view's width in whole pixels.
  const pageWidth = PixelRatio.roundToNearestPixel(width ?? contentWidth);
  const { index, onIndexChange } = scrollViewProps;
  return (
    <View style={style}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={`Shown ${pageName}`}
        aria-valuetext={pageDescription}
        accessibilityActions={[
          { name: 'decrement', label: `Previous ${pageName}` },
          { name: 'increment', label: `Next ${pageName}` },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onIndexChange(nativeEvent.actionName === 'increment' ? index + 1 : index - 1)
        }
        style={styles.screenReaderControl}
      />
      {/* A resized scroll view reports offsets of its previous width, so a new width remounts it. */}
      <PagerScrollView
        key={pageWidth}
        testID={`${pageName}-pager`}
        width={pageWidth}
        {...scrollViewProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  screenReaderControl: { position: 'absolute', left: 0, right: 0, height: sizes.touchTarget },
});
