import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from 'react-native';

type RevealRow = {
  scrollViewRef: RefObject<ScrollView | null>;
  onViewportLayout: (event: LayoutChangeEvent) => void;
  onRowLayout: (event: LayoutChangeEvent) => void;
  onTouchStart: () => void;
};

/**
 * Scrolls to the row if it ends below the viewport. Birthdays and to-dos load after the first
 * layout and change it, so each layout is checked until the user touches the page.
 */
export function useRevealRow(): RevealRow {
  const scrollViewRef = useRef<ScrollView>(null);
  const layoutsRef = useRef<{ viewport?: LayoutRectangle; row?: LayoutRectangle }>({});
  const hasBeenTouchedRef = useRef(false);

  function recordLayout(name: 'viewport' | 'row', { nativeEvent }: LayoutChangeEvent): void {
    if (hasBeenTouchedRef.current) return;
    layoutsRef.current[name] = nativeEvent.layout;
    const { viewport, row } = layoutsRef.current;
    if (viewport && row && row.y + row.height > viewport.height) {
      scrollViewRef.current?.scrollTo({ y: row.y, animated: false });
    }
  }

  return {
    scrollViewRef,
    onViewportLayout: (event) => recordLayout('viewport', event),
    onRowLayout: (event) => recordLayout('row', event),
    onTouchStart: () => {
      hasBeenTouchedRef.current = true;
    },
  };
}
