import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLatestCallback } from '../../hooks/latestCallback';
import { DeferredPage } from './DeferredPage';
import { listMountedIndexes, type RenderPage } from './PageContent';

// The content is a fixed row of page-wide slots, so a swipe needs no correction of the offset.
// Any other change of `index` replaces the pages in the visible slot: a scroll command is not part
// of React's commit, and would show empty slots until the commit is mounted.
// A swipe that reaches either end of the row continues from the centre slot.
const CENTER_SLOT = 100;
const LAST_SLOT = 2 * CENTER_SLOT;

export type PagerScrollViewProps = {
  index: number;
  /** Called as soon as another page covers more than half of the pager. */
  onIndexChange: (index: number) => void;
  /** Keep its identity stable, or every mounted page renders again on each swipe. */
  renderPage: RenderPage;
  /** Receives the fractional index on the UI thread, for a `PagerHeader`. */
  position?: SharedValue<number>;
  width: number;
  testID: string;
};

export function PagerScrollView({
  index,
  onIndexChange,
  renderPage,
  position,
  width,
  testID,
}: PagerScrollViewProps): ReactNode {
  const scrollViewRef = useRef<Animated.ScrollView>(null);
  const visibleSlotRef = useRef<number | null>(null);
  // True from a jump until the scroll view reports the new slot. Other reports are then outdated.
  const isJumpPendingRef = useRef(false);
  const scrollOffset = useSharedValue(CENTER_SLOT * width);
  const [slot, setSlot] = useState(CENTER_SLOT);
  const firstIndex = index - slot;

  const jumpToSlot = useLatestCallback(() => {
    visibleSlotRef.current = slot;
    isJumpPendingRef.current = true;
    scrollOffset.set(slot * width);
    scrollViewRef.current?.scrollTo({ x: slot * width, animated: false });
  });

  // A swipe passes through each slot. A scroll view that is hidden or detached can report any.
  const handleVisibleSlot = useLatestCallback((visibleSlot: number) => {
    const slotDistance = Math.abs(visibleSlot - (visibleSlotRef.current ?? slot));
    if (slotDistance === 0) {
      isJumpPendingRef.current = false;
    } else if (slotDistance === 1 && !isJumpPendingRef.current) {
      visibleSlotRef.current = visibleSlot;
      setSlot(visibleSlot > 0 && visibleSlot < LAST_SLOT ? visibleSlot : CENTER_SLOT);
      onIndexChange(firstIndex + visibleSlot);
    } else {
      jumpToSlot();
    }
  });

  useLayoutEffect(() => {
    if (visibleSlotRef.current !== slot) jumpToSlot();
  }, [slot, jumpToSlot]);

  function repeatPendingJump(): void {
    if (isJumpPendingRef.current) jumpToSlot();
  }

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.x);
    scheduleOnRN(handleVisibleSlot, Math.round(contentOffset.x / width));
  });

  useAnimatedReaction(
    () => firstIndex + scrollOffset.get() / width,
    (fractionalIndex) => position?.set(fractionalIndex),
  );

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      testID={testID}
      horizontal
      pagingEnabled
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onLayout={repeatPendingJump}
      contentOffset={{ x: CENTER_SLOT * width, y: 0 }}
      style={{ width }}
      contentContainerStyle={{
        paddingLeft: (slot - 1) * width,
        paddingRight: (LAST_SLOT - slot - 1) * width,
      }}
    >
      {listMountedIndexes(index).map((pageIndex) => (
        <View
          // Keyed by slot, because a scroll view that snaps to views follows one that moves.
          key={pageIndex - firstIndex}
          aria-hidden={pageIndex !== index}
          collapsable={false}
          style={[styles.page, { width }]}
        >
          <DeferredPage
            key={pageIndex}
            index={pageIndex}
            isCurrent={pageIndex === index}
            renderPage={renderPage}
          />
        </View>
      ))}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1, flexShrink: 1 } });
