import { MINUTES_PER_HOUR } from '../dates/calendarDate';

export const MIN_BLOCK_HEIGHT = 24;

/** Fits a word of about six letters, so that titles wrap between words. */
export const MIN_BLOCK_WIDTH = 44;

/** The distance between a block's frame, which takes the touches, and its drawing. */
export const BLOCK_INSET = 1;

/** The dimensions of one page of an hour grid, in points. */
export type GridGeometry = {
  hourFrom: number;
  hourTo: number;
  hourHeight: number;
  dayWidth: number;
  dayCount: number;
};

/** A rectangle in points, relative to the page. */
export type Frame = { left: number; top: number; width: number; height: number };

/** Returns the distance of the wall-clock time `minuteOfDay` from the top of the grid. */
export function getMinuteOffset(minuteOfDay: number, geometry: GridGeometry): number {
  'worklet';
  const minuteCount = minuteOfDay - geometry.hourFrom * MINUTES_PER_HOUR;
  return (minuteCount * geometry.hourHeight) / MINUTES_PER_HOUR;
}

/** Returns the wall-clock time, in fractional minutes, at the distance `y` from the top of the grid. */
export function getMinuteAtOffset(y: number, geometry: GridGeometry): number {
  'worklet';
  return geometry.hourFrom * MINUTES_PER_HOUR + (y * MINUTES_PER_HOUR) / geometry.hourHeight;
}

export function getGridHeight({ hourFrom, hourTo, hourHeight }: GridGeometry): number {
  return (hourTo - hourFrom) * hourHeight;
}

export function containsMinute({ hourFrom, hourTo }: GridGeometry, minuteOfDay: number): boolean {
  return hourFrom * MINUTES_PER_HOUR <= minuteOfDay && minuteOfDay < hourTo * MINUTES_PER_HOUR;
}
