import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useRequireProduct } from '../../hooks/entitlements';
import { useMoveEvent } from '../../hooks/events/moveEvent';
import { useFormatters } from '../../hooks/locale';
import { useShowSnackbar } from '../../hooks/snackbar';
import { getEventTitle, getOccurrenceKey } from '../../lib/calendar/occurrences';
import type { VisibleEvent } from '../../lib/calendar/types';
import { type CalendarDate, toCalendarDate } from '../../lib/dates/calendarDate';
import type { TimedEventTiming } from '../../lib/events/timing';
import { describeTimeRange } from '../../lib/events/timingText';
import { type DragOffset, type DragTarget, ZERO_OFFSET } from '../../lib/layout/drag';
import { listDragAreas } from '../../lib/layout/dragAreas';
import { applyDragOffset, getSlotTiming } from '../../lib/layout/dragTiming';
import { getGridHeight, type GridGeometry } from '../../lib/layout/gridGeometry';
import type { GridLayout } from '../../lib/layout/gridLayout';
import { joinDetails } from '../../lib/text';
import type { RootNavigation } from '../../navigation/types';
import { useServices } from '../../services/services';
import { useTheme } from '../../theme';
import { DragPreview } from './DragPreview';
import { useDragGesture } from './useDragGesture';
import type { GridScroll } from './useGridScroll';

type Drag = {
  target: DragTarget;
  offset: DragOffset;
  /** The event as it was before the drag. Undefined for a free slot. */
  event: (VisibleEvent & TimedEventTiming) | undefined;
};

type Props = {
  firstDate: CalendarDate;
  layout: GridLayout<VisibleEvent>;
  writableCalendarIds: ReadonlySet<string>;
  geometry: GridGeometry;
  scroll: GridScroll;
  /** The page's blocks. They come from the parent, so a drag does not render them again. */
  children: ReactNode;
};

/** After a long press, moves or resizes an event, or creates one in a free slot. */
export function DragLayer({
  firstDate,
  layout,
  writableCalendarIds,
  geometry,
  scroll,
  children,
}: Props): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const formatters = useFormatters();
  const moveEvent = useMoveEvent();
  const requireProduct = useRequireProduct();
  const showSnackbar = useShowSnackbar();
  const [drag, setDrag] = useState<Drag | null>(null);
  const areas = useMemo(
    () => listDragAreas(layout, writableCalendarIds),
    [layout, writableCalendarIds],
  );

  function findEvent({ eventKey }: DragTarget): Drag['event'] {
    return layout.blocks
      .map(({ segment }) => segment.event)
      .find((event) => getOccurrenceKey(event) === eventKey);
  }

  function getTiming({ target, offset, event }: Drag): TimedEventTiming {
    return applyDragOffset(event ?? getSlotTiming(target, firstDate), target.mode, offset);
  }

  function startDrag(target: DragTarget): void {
    haptics.playFeedback(target.isReadOnly ? 'error' : 'impact');
    if (target.isReadOnly) showSnackbar({ text: 'This event’s calendar is read-only.' });
    else setDrag({ target, offset: ZERO_OFFSET, event: findEvent(target) });
  }

  function updateDrag(offset: DragOffset, fingerY: number): void {
    haptics.playFeedback('selection');
    setDrag((current) => current && { ...current, offset });
    scroll.scrollNearEdge(fingerY);
  }

  /** The preview stays at the drop position until the write has succeeded or been abandoned. */
  async function finishDrag(drop: Drag): Promise<void> {
    const timing = getTiming(drop);
    setDrag(drop);
    if (drop.event) {
      await moveEvent(drop.event, timing);
    } else if (drop.target.eventKey === null) {
      requireProduct('standard', () =>
        navigation.navigate('EventEditor', { initialValues: { timing } }),
      );
    }
    setDrag((current) => (current === drop ? null : current));
  }

  const { gesture, offset: animatedOffset } = useDragGesture({
    areas,
    geometry,
    scrollOffset: scroll.offset,
    testId: `drag-${firstDate}`,
    onStart: startDrag,
    onSnap: updateDrag,
    onDrop: (target, offset) => void finishDrag({ target, offset, event: findEvent(target) }),
    onCancel: () => setDrag(null),
  });

  function renderPreview({ target, offset, event }: Drag): ReactNode {
    const timing = getTiming({ target, offset, event });
    const dayText = formatters.formatDate(toCalendarDate(timing.start), 'weekdayDay');
    return (
      <DragPreview
        target={target}
        offset={animatedOffset}
        geometry={geometry}
        title={event ? getEventTitle(event) : 'New event'}
        color={event?.color ?? colors.accent}
        timeText={joinDetails([
          offset.dayCount !== 0 && dayText,
          describeTimeRange(timing, formatters),
        ])}
      />
    );
  }

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} style={{ height: getGridHeight(geometry) }}>
        {children}
        {drag && renderPreview(drag)}
      </View>
    </GestureDetector>
  );
}
