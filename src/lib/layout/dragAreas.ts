import { getOccurrenceKey } from '../calendar/occurrences';
import type { CalendarEvent } from '../calendar/types';
import type { DragAreas } from './drag';
import type { GridLayout } from './gridLayout';

export function listDragAreas(
  layout: GridLayout<CalendarEvent>,
  writableCalendarIds: ReadonlySet<string>,
): DragAreas {
  return {
    blocks: layout.blocks.map(({ segment, frame }) => ({
      eventKey: getOccurrenceKey(segment.event),
      frame,
      dayIndex: segment.dayIndex,
      startMinute: segment.startMinute,
      endMinute: segment.endMinute,
      isResizable: !segment.isClampedAtBottom,
      isReadOnly: !writableCalendarIds.has(segment.event.calendarId),
    })),
    overflowFrames: layout.overflows.map(({ frame }) => frame),
  };
}
