import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { PageContent, type RenderPage } from './PageContent';

// The content is a fixed row of page-wide slots, so a swipe needs no correction of the offset.
// When the index reaches either end of the row, it is assigned to the centre slot again.
const CENTER_SLOT = 100;
const LAST_SLOT = 2 * CENTER_SLOT;

export type PagerScrollViewProps = {
  index: number;
  /** Called as soon as another page covers more than half of the pager. */
  onIndexChange: (index: number) => void;
  /** Keep its identity stable, or every mounted page renders again on each swipe. */
  renderPage: RenderPage;
  /** Set it to false to postpone the neighbours' work until the current page is drawn. */
  shouldMountNeighbors?: boolean;
  width: number;
  testID: string;
};

export function PagerScrollView({
  index,
  onIndexChange,
  renderPage,
  shouldMountNeighbors = true,
  width,
  testID,
}: PagerScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const visibleSlotRef = useRef<number | null>(null);
  const [centerIndex, setCenterIndex] = useState(index);
  const slot = CENTER_SLOT + index - centerIndex;
  if (slot <= 0 || slot >= LAST_SLOT) setCenterIndex(index);

  useLayoutEffect(() => {
    if (visibleSlotRef.current === slot) return;
    visibleSlotRef.current = slot;
    scrollViewRef.current?.scrollTo({ x: slot * width, animated: false });
  }, [slot, width]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const visibleSlot = Math.round(nativeEvent.contentOffset.x / width);
    if (visibleSlot === visibleSlotRef.current) return;
    visibleSlotRef.current = visibleSlot;
    onIndexChange(centerIndex + visibleSlot - CENTER_SLOT);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      testID={testID}
      horizontal
      pagingEnabled
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      contentOffset={{ x: CENTER_SLOT * width, y: 0 }}
      style={{ width }}
      contentContainerStyle={{
        paddingLeft: (slot - 1) * width,
        paddingRight: (LAST_SLOT - slot - 1) * width,
      }}
    >
      {[index - 1, index, index + 1].map((pageIndex) => (
        <View
          key={pageIndex}
          aria-hidden={pageIndex !== index}
          collapsable={false}
          style={[styles.page, { width }]}
        >
          {(pageIndex === index || shouldMountNeighbors) && (
            <PageContent index={pageIndex} renderPage={renderPage} />
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1, flexShrink: 1 } });
