import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLatestCallback } from '../../hooks/latestCallback';
import {
  type DragAreas,
  type DragOffset,
  type DragTarget,
  findDragTarget,
  getDragOffset,
  type Point,
  ZERO_OFFSET,
} from '../../lib/layout/drag';
import type { GridGeometry } from '../../lib/layout/gridGeometry';

export const LONG_PRESS_DURATION_MS = 350;

type Touch = { target: DragTarget; startY: number; startScrollOffset: number; translation: Point };

type Options = {
  areas: DragAreas;
  geometry: GridGeometry;
  scrollOffset: SharedValue<number>;
  testId: string;
  onStart: (target: DragTarget) => void;
  /** Called for each new offset, with the finger's distance from the top of the grid. */
  onSnap: (offset: DragOffset, fingerY: number) => void;
  onDrop: (target: DragTarget, offset: DragOffset) => void;
  onCancel: () => void;
};

/** Returns the finger's movement over the grid, which can scroll under it. */
function getGridTranslation(
  { translation, startScrollOffset }: Touch,
  scrollOffset: number,
): Point {
  'worklet';
  return { x: translation.x, y: translation.y + scrollOffset - startScrollOffset };
}

/** Recognizes a long press and drag on a page, and computes its snapped offset on the UI thread. */
export function useDragGesture(options: Options): {
  gesture: PanGesture;
  offset: SharedValue<DragOffset>;
} {
  const { areas, geometry, scrollOffset, testId } = options;
  const onStart = useLatestCallback(options.onStart);
  const onSnap = useLatestCallback(options.onSnap);
  const onDrop = useLatestCallback(options.onDrop);
  const onCancel = useLatestCallback(options.onCancel);
  const activeTouch = useSharedValue<Touch | null>(null);
  const offset = useSharedValue(ZERO_OFFSET);

  useAnimatedReaction(
    () => ({ touch: activeTouch.get(), currentScrollOffset: scrollOffset.get() }),
    ({ touch, currentScrollOffset }) => {
      if (!touch) return;
      const translation = getGridTranslation(touch, currentScrollOffset);
      const newOffset = getDragOffset(touch.target, translation, geometry);
      const { dayCount, minuteCount } = offset.get();
      if (newOffset.dayCount === dayCount && newOffset.minuteCount === minuteCount) return;
      offset.set(newOffset);
      scheduleOnRN(onSnap, newOffset, touch.startY + translation.y);
    },
  );

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(testId)
        .maxPointers(1)
        .activateAfterLongPress(LONG_PRESS_DURATION_MS)
        .onStart(({ x, y }) => {
          const target = findDragTarget(areas, { x, y }, geometry);
          if (!target) return;
          offset.set(ZERO_OFFSET);
          scheduleOnRN(onStart, target);
          if (target.isReadOnly) return;
          activeTouch.set({
            target,
            startY: y,
            startScrollOffset: scrollOffset.get(),
            translation: { x: 0, y: 0 },
          });
        })
        .onUpdate(({ translationX: x, translationY: y }) => {
          const touch = activeTouch.get();
          if (touch) activeTouch.set({ ...touch, translation: { x, y } });
        })
        .onEnd(({ translationX: x, translationY: y }, isCompleted) => {
          const touch = activeTouch.get();
          if (!touch) return;
          activeTouch.set(null);
          if (!isCompleted) {
            scheduleOnRN(onCancel);
            return;
          }
          const translation = getGridTranslation(
            { ...touch, translation: { x, y } },
            scrollOffset.get(),
          );
          const finalOffset = getDragOffset(touch.target, translation, geometry);
          offset.set(finalOffset);
          scheduleOnRN(onDrop, touch.target, finalOffset);
        }),
    [areas, geometry, scrollOffset, testId, activeTouch, offset, onStart, onDrop, onCancel],
  );

  return { gesture, offset };
}
