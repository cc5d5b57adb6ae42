import { type ReactNode, useMemo } from 'react';
import { useCalendars } from '../../hooks/calendars';
import { useMoveEvent } from '../../hooks/events/moveEvent';
import { usePageEvents } from '../../hooks/events/pageEvents';
import { useFormatters } from '../../hooks/locale';
import { getOccurrenceKey } from '../../lib/calendar/occurrences';
import type { DateRange } from '../../lib/dates/calendarDate';
import { filterWritableCalendars } from '../../lib/events/writableCalendars';
import type { GridGeometry } from '../../lib/layout/gridGeometry';
import { layOutGrid } from '../../lib/layout/gridLayout';
import { useCalendarActions } from '../events/useCalendarActions';
import { DayColumns } from './DayColumns';
import { DragLayer } from './DragLayer';
import { GridEvent } from './GridEvent';
import { GridSkeleton } from './GridSkeleton';
import { NowLine } from './NowLine';
import { OverflowBlock } from './OverflowBlock';
import type { GridScroll } from './useGridScroll';

type Props = { range: DateRange; geometry: GridGeometry; scroll: GridScroll };

/** The timed events of one week or day, drawn over the hour lines. */
export function GridPage({ range, geometry, scroll }: Props): ReactNode {
  const { data: events } = usePageEvents(range);
  const { data: calendars } = useCalendars();
  const { openEvent } = useCalendarActions();
  const moveEvent = useMoveEvent();
  const formatters = useFormatters();
  const layout = useMemo(
    () => layOutGrid(events ?? [], range.start, geometry),
    [events, range.start, geometry],
  );
  const writableCalendarIds = useMemo(
    () => new Set(filterWritableCalendars(calendars ?? []).map(({ id }) => id)),
    [calendars],
  );

  return (
    <DragLayer
      firstDate={range.start}
      layout={layout}
      writableCalendarIds={writableCalendarIds}
      geometry={geometry}
      scroll={scroll}
    >
      {geometry.dayCount > 1 && <DayColumns range={range} />}
      {!events && <GridSkeleton dayCount={geometry.dayCount} />}
      {layout.blocks.map(({ segment, frame }) => (
        <GridEvent
          key={`${segment.dayIndex}:${getOccurrenceKey(segment.event)}`}
          {...frame}
          event={segment.event}
          isClampedAtTop={segment.isClampedAtTop}
          isClampedAtBottom={segment.isClampedAtBottom}
          formatters={formatters}
          onOpen={openEvent}
          onMove={writableCalendarIds.has(segment.event.calendarId) ? moveEvent : undefined}
        />
      ))}
      {layout.overflows.map((overflow) => (
        <OverflowBlock
          key={`${overflow.frame.left}:${overflow.frame.top}`}
          overflow={overflow}
          formatters={formatters}
          onOpen={openEvent}
        />
      ))}
      <NowLine range={range} geometry={geometry} />
    </DragLayer>
  );
}
