import { memo, type ReactNode } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import { shallow } from 'zustand/shallow';
import { getEventLabel } from '../../lib/calendar/eventLabels';
import { getEventTitle } from '../../lib/calendar/occurrences';
import type { VisibleEvent } from '../../lib/calendar/types';
import type { TimedEventTiming } from '../../lib/events/timing';
import { describeTimeRange } from '../../lib/events/timingText';
import { applyDragOffset } from '../../lib/layout/dragTiming';
import { BLOCK_INSET, type Frame } from '../../lib/layout/gridGeometry';
import type { Formatters } from '../../lib/locale/formatters';
import { joinDetails } from '../../lib/text';
import { EventBlock } from './EventBlock';
import { TIMING_ACTIONS } from './timingActions';
import { LONG_PRESS_DURATION_MS } from './useDragGesture';

const MIN_WIDTH_FOR_START_TIME = 64;
const MIN_WIDTH_FOR_ALL_DETAILS = 140;

const ACCESSIBILITY_ACTIONS = TIMING_ACTIONS.map(({ name, label }) => ({ name, label }));

type Props = Frame & {
  event: VisibleEvent & TimedEventTiming;
  isClampedAtTop: boolean;
  isClampedAtBottom: boolean;
  formatters: Formatters;
  onOpen: (event: VisibleEvent) => void;
  /** Omitted for an event of a read-only calendar. */
  onMove?: (event: VisibleEvent, timing: TimedEventTiming) => unknown;
};

/** A clamped block's position does not tell its start, so its title does, after the arrow. */
function getBlockTexts(props: Props): { title: string; detail?: string } {
  const { event, width, isClampedAtTop, isClampedAtBottom, formatters } = props;
  const arrows = (isClampedAtTop ? '↑' : '') + (isClampedAtBottom ? '↓' : '');
  const title = getEventTitle(event);
  const startTime = formatters.formatTime(event.start);
  if (width >= MIN_WIDTH_FOR_ALL_DETAILS) {
    return {
      title: arrows ? `${arrows} ${title}` : title,
      detail: joinDetails([describeTimeRange(event, formatters), event.location]),
    };
  }
  if (arrows) return { title: `${arrows} ${startTime} ${title}` };
  return { title, detail: width >= MIN_WIDTH_FOR_START_TIME ? startTime : undefined };
}

/** A long press starts a drag. Handling it keeps its release from counting as a press too. */
function ignoreLongPress(): void {}

/** A reload creates new event objects, so they are compared by value. */
function arePropsEqual(previous: Props, next: Props): boolean {
  return (
    shallow(previous.event, next.event) && shallow(previous, { ...next, event: previous.event })
  );
}

export const GridEvent = memo(function GridEvent(props: Props): ReactNode {
  const { event, left, top, width, height, formatters, onOpen, onMove } = props;

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = TIMING_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action) onMove?.(event, applyDragOffset(event, action.mode, action.offset));
  }

  return (
    <EventBlock
      {...getBlockTexts(props)}
      color={event.color}
      height={height - 2 * BLOCK_INSET}
      isNarrow={width < MIN_WIDTH_FOR_START_TIME}
      buttonProps={{
        testID: 'grid-event',
        'aria-label': getEventLabel(event, formatters),
        accessibilityActions: onMove && ACCESSIBILITY_ACTIONS,
        onAccessibilityAction: runAccessibilityAction,
        onPress: () => onOpen(event),
        onLongPress: ignoreLongPress,
        delayLongPress: LONG_PRESS_DURATION_MS,
        hitSlop: BLOCK_INSET,
      }}
      style={{
        position: 'absolute',
        left,
        top,
        width: width - 2 * BLOCK_INSET,
        margin: BLOCK_INSET,
      }}
    />
  );
}, arePropsEqual);
