import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from 'react-native';

type RevealRow = {
  scrollViewRef: RefObject<ScrollView | null>;
  onViewportLayout: (event: LayoutChangeEvent) => void;
  onRowLayout: (event: LayoutChangeEvent) => void;
};

/** Scrolls once, after both first layouts, if the row ends below the viewport. */
export function useRevealRow(): RevealRow {
  const scrollViewRef = useRef<ScrollView>(null);
  const layoutsRef = useRef<{ viewport?: LayoutRectangle; row?: LayoutRectangle }>({});

  function recordLayout(name: 'viewport' | 'row', { nativeEvent }: LayoutChangeEvent): void {
    if (layoutsRef.current[name]) return;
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
  };
}
