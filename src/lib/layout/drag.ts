// The geometry of a drag on an hour grid. The worklets run on the UI thread.
import { MINUTES_PER_HOUR } from '../dates/calendarDate';
import {
  type Frame,
  getMinuteAtOffset,
  getMinuteOffset,
  type GridGeometry,
  MIN_BLOCK_HEIGHT,
} from './gridGeometry';

export const SNAP_MINUTES = 15;

const MAX_RESIZE_EDGE_HEIGHT = 16;

/** A one-day grid has no other column, so this horizontal distance selects the adjacent day. */
const ADJACENT_DAY_DISTANCE = 100;

export type DragMode = 'move' | 'resize';

/** A block, or a free slot, reduced to the values that the UI thread needs. */
export type DragArea = {
  /** The occurrence key of the block's event, or null for a free slot. */
  eventKey: string | null;
  frame: Frame;
  dayIndex: number;
  startMinute: number;
  endMinute: number;
  isResizable: boolean;
  isReadOnly: boolean;
};

export type DragAreas = { blocks: DragArea[]; overflowFrames: Frame[] };

export type DragTarget = DragArea & { mode: DragMode };

/** The wall-clock change of the start for a move, and of the end for a resize. */
export type DragOffset = { dayCount: number; minuteCount: number };

export const ZERO_OFFSET: DragOffset = { dayCount: 0, minuteCount: 0 };

export type Point = { x: number; y: number };

function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(value, max));
}

function containsPoint({ left, top, width, height }: Frame, { x, y }: Point): boolean {
  'worklet';
  return left <= x && x < left + width && top <= y && y < top + height;
}

function getFreeSlot(point: Point, geometry: GridGeometry): DragArea {
  'worklet';
  const { dayWidth, dayCount, hourHeight } = geometry;
  const dayIndex = clampNumber(Math.floor(point.x / dayWidth), 0, dayCount - 1);
  const startMinute =
    Math.floor(getMinuteAtOffset(point.y, geometry) / SNAP_MINUTES) * SNAP_MINUTES;
  const top = getMinuteOffset(startMinute, geometry);
  return {
    eventKey: null,
    frame: { left: dayIndex * dayWidth, top, width: dayWidth, height: hourHeight },
    dayIndex,
    startMinute,
    endMinute: startMinute + MINUTES_PER_HOUR,
    isResizable: false,
    isReadOnly: false,
  };
}

/** Returns the drag target at `point`: a block, its lower edge or a free hour. Null on a "+n". */
export function findDragTarget(
  areas: DragAreas,
  point: Point,
  geometry: GridGeometry,
): DragTarget | null {
  'worklet';
  if (areas.overflowFrames.some((frame) => containsPoint(frame, point))) return null;
  const area =
    areas.blocks.find(({ frame }) => containsPoint(frame, point)) ?? getFreeSlot(point, geometry);
  const { top, height } = area.frame;
  const isOnLowerEdge = point.y >= top + height - Math.min(MAX_RESIZE_EDGE_HEIGHT, height / 3);
  return { ...area, mode: area.isResizable && isOnLowerEdge ? 'resize' : 'move' };
}

function countDraggedDays(target: DragTarget, distance: number, geometry: GridGeometry): number {
  'worklet';
  if (target.mode === 'resize') return 0;
  if (geometry.dayCount === 1)
    return Math.abs(distance) < ADJACENT_DAY_DISTANCE ? 0 : Math.sign(distance);
  const dayIndex = target.dayIndex + Math.round(distance / geometry.dayWidth);
  return clampNumber(dayIndex, 0, geometry.dayCount - 1) - target.dayIndex;
}

function countDraggedMinutes(target: DragTarget, distance: number, geometry: GridGeometry): number {
  'worklet';
  // Less than half a step keeps a time that is not on a step, such as 10:10.
  const stepHeight = (geometry.hourHeight * SNAP_MINUTES) / MINUTES_PER_HOUR;
  if (Math.abs(distance) < stepHeight / 2) return 0;

  const { frame, mode, startMinute, endMinute } = target;
  const edgeOffset = frame.top + (mode === 'resize' ? frame.height : 0) + distance;
  const minute = Math.round(getMinuteAtOffset(edgeOffset, geometry) / SNAP_MINUTES) * SNAP_MINUTES;
  const firstMinute = geometry.hourFrom * MINUTES_PER_HOUR;
  const lastMinute = geometry.hourTo * MINUTES_PER_HOUR;
  return mode === 'resize'
    ? clampNumber(minute, startMinute + SNAP_MINUTES, lastMinute) - endMinute
    : clampNumber(minute, firstMinute, lastMinute - SNAP_MINUTES) - startMinute;
}

/** Returns the offset that puts the dragged edge of `target` on the nearest quarter of an hour. */
export function getDragOffset(
  target: DragTarget,
  translation: Point,
  geometry: GridGeometry,
): DragOffset {
  'worklet';
  return {
    dayCount: countDraggedDays(target, translation.x, geometry),
    minuteCount: countDraggedMinutes(target, translation.y, geometry),
  };
}

/** Returns the frame of `target` at `offset`, widened to the whole day. */
export function getDraggedFrame(
  target: DragTarget,
  offset: DragOffset,
  geometry: GridGeometry,
): Frame {
  'worklet';
  const dayIndex = clampNumber(target.dayIndex + offset.dayCount, 0, geometry.dayCount - 1);
  const frame = { ...target.frame, left: dayIndex * geometry.dayWidth, width: geometry.dayWidth };
  if (offset.minuteCount === 0) return frame;
  if (target.mode === 'move') {
    return { ...frame, top: getMinuteOffset(target.startMinute + offset.minuteCount, geometry) };
  }
  const bottom = getMinuteOffset(target.endMinute + offset.minuteCount, geometry);
  return { ...frame, height: Math.max(bottom - frame.top, MIN_BLOCK_HEIGHT) };
}
