import type { EventTiming } from '../calendar/types';
import type { CalendarDate } from '../dates/calendarDate';
import { type DaySegment, splitIntoDaySegments } from './daySegments';
import { type Frame, type GridGeometry, MIN_BLOCK_WIDTH } from './gridGeometry';

const MIN_COLUMN_LIMIT = 2;
const MAX_COLUMN_LIMIT = 6;

export type GridBlock<Event> = { segment: DaySegment<Event>; frame: Frame };

/** Stands for two or more overlapping events that have no column of their own. */
export type GridOverflow<Event> = { segments: DaySegment<Event>[]; frame: Frame };

export type GridLayout<Event> = { blocks: GridBlock<Event>[]; overflows: GridOverflow<Event>[] };

/** A vertical interval of one column. Only a cell of the last column has several segments. */
type Cell<Event> = {
  columnIndex: number;
  top: number;
  bottom: number;
  segments: [DaySegment<Event>, ...DaySegment<Event>[]];
};

/** Cells that overlap directly or through others, from top to bottom. They share the day's width. */
type Cluster<Event> = { cells: Cell<Event>[]; lastCellByColumn: Cell<Event>[]; bottom: number };

function compareSegments(first: DaySegment<unknown>, second: DaySegment<unknown>): number {
  return first.startMinute - second.startMinute || second.bottom - first.bottom;
}

/** Adds `segment` to the first free column, or to the last column's cell if none is free. */
function addToCluster<Event>(
  cluster: Cluster<Event>,
  segment: DaySegment<Event>,
  columnLimit: number,
): void {
  const { top, bottom } = segment;
  cluster.bottom = Math.max(cluster.bottom, bottom);

  let columnIndex = 0;
  let lastCell = cluster.lastCellByColumn[0];
  while (lastCell && lastCell.bottom > top) {
    if (columnIndex === columnLimit - 1) {
      lastCell.segments.push(segment);
      lastCell.bottom = Math.max(lastCell.bottom, bottom);
      return;
    }
    columnIndex += 1;
    lastCell = cluster.lastCellByColumn[columnIndex];
  }
  const cell: Cell<Event> = { columnIndex, top, bottom, segments: [segment] };
  cluster.cells.push(cell);
  cluster.lastCellByColumn[columnIndex] = cell;
}

function groupIntoClusters<Event>(
  segments: DaySegment<Event>[],
  columnLimit: number,
): Cluster<Event>[] {
  const clusters: Cluster<Event>[] = [];
  let cluster: Cluster<Event> | undefined;
  for (const segment of segments.sort(compareSegments)) {
    if (!cluster || segment.top >= cluster.bottom) {
      cluster = { cells: [], lastCellByColumn: [], bottom: 0 };
      clusters.push(cluster);
    }
    addToCluster(cluster, segment, columnLimit);
  }
  return clusters;
}

/** Returns how many columns `cell` covers once it has widened into the free ones at its right. */
function countSpannedColumns(cell: Cell<unknown>, cluster: Cluster<unknown>): number {
  let endColumnIndex = cluster.lastCellByColumn.length;
  for (const other of cluster.cells) {
    if (other.top >= cell.bottom || endColumnIndex === cell.columnIndex + 1) break;
    if (other.bottom > cell.top && other.columnIndex > cell.columnIndex) {
      endColumnIndex = Math.min(endColumnIndex, other.columnIndex);
    }
  }
  return endColumnIndex - cell.columnIndex;
}

/** Lays out `events` on the grid that starts on `firstDate`. Blocks are in chronological order. */
export function layOutGrid<Event extends EventTiming>(
  events: readonly Event[],
  firstDate: CalendarDate,
  geometry: GridGeometry,
): GridLayout<Event> {
  const { dayWidth } = geometry;
  const fittingColumnCount = Math.floor(dayWidth / MIN_BLOCK_WIDTH);
  const columnLimit = Math.min(Math.max(fittingColumnCount, MIN_COLUMN_LIMIT), MAX_COLUMN_LIMIT);
  const clusters = splitIntoDaySegments(events, firstDate, geometry).flatMap((segments) =>
    groupIntoClusters(segments, columnLimit),
  );

  const layout: GridLayout<Event> = { blocks: [], overflows: [] };
  for (const cluster of clusters) {
    const columnWidth = dayWidth / cluster.lastCellByColumn.length;
    for (const cell of cluster.cells) {
      const { segments } = cell;
      const frame = {
        left: segments[0].dayIndex * dayWidth + cell.columnIndex * columnWidth,
        top: cell.top,
        width: countSpannedColumns(cell, cluster) * columnWidth,
        height: cell.bottom - cell.top,
      };
      if (segments.length === 1) layout.blocks.push({ segment: segments[0], frame });
      else layout.overflows.push({ segments, frame });
    }
  }
  return layout;
}
