import { type ComponentProps, useMemo, useRef, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  type SharedValue,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { getGridHeight, type GridGeometry } from '../../lib/layout/gridGeometry';
import { getInitialOffset } from '../../lib/layout/initialScroll';

/** Leaves room for the upper half of the first hour's label. */
export const GRID_TOP_PADDING = 10;

const AUTO_SCROLL_MARGIN = 32;
const AUTO_SCROLL_STEP = 64;

export type GridScroll = {
  offset: SharedValue<number>;
  /** Scrolls one step if the grid position `y` is near the top or the bottom of the viewport. */
  scrollNearEdge: (y: number) => void;
};

/** Controls the vertical scroll view of an hour grid, which opens with `initialMinute` in view. */
export function useGridScroll(
  initialMinute: number,
  geometry: GridGeometry,
): { scroll: GridScroll; scrollViewProps: Partial<ComponentProps<typeof Animated.ScrollView>> } {
  const windowHeight = useWindowDimensions().height;
  const scrollViewRef = useRef<Animated.ScrollView>(null);
  const viewportHeightRef = useRef<number | null>(null);
  const [initialOffset] = useState(getInitialOffset(initialMinute, geometry, windowHeight));
  // Unlike scrollTo, iOS does not limit contentOffset to the content.
  const [firstFrameOffset] = useState(
    Math.min(initialOffset, Math.max(0, getGridHeight(geometry) - windowHeight)),
  );
  const offset = useSharedValue(firstFrameOffset);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => offset.set(contentOffset.y));

  const scroll = useMemo((): GridScroll => {
    function scrollNearEdge(y: number): void {
      const currentOffset = offset.get();
      const viewportY = y + GRID_TOP_PADDING - currentOffset;
      if (viewportY < AUTO_SCROLL_MARGIN) {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, currentOffset - AUTO_SCROLL_STEP) });
      } else if (viewportY > (viewportHeightRef.current ?? Infinity) - AUTO_SCROLL_MARGIN) {
        scrollViewRef.current?.scrollTo({ y: currentOffset + AUTO_SCROLL_STEP });
      }
    }
    return { offset, scrollNearEdge };
  }, [offset]);

  return {
    scroll,
    scrollViewProps: {
      ref: scrollViewRef,
      contentOffset: { x: 0, y: firstFrameOffset },
      scrollEventThrottle: 16,
      onScroll,
      onLayout: ({ nativeEvent }: LayoutChangeEvent) => {
        // A grid that mounts under another screen can have no height, and then cannot scroll.
        if (nativeEvent.layout.height === 0) return;
        const isFirstLayout = viewportHeightRef.current === null;
        viewportHeightRef.current = nativeEvent.layout.height;
        if (isFirstLayout) scrollViewRef.current?.scrollTo({ y: initialOffset, animated: false });
      },
    },
  };
}
