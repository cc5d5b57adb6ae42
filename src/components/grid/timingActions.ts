import { type DragMode, type DragOffset, SNAP_MINUTES } from '../../lib/layout/drag';

type TimingAction = { name: string; label: string; mode: DragMode; offset: DragOffset };

const EARLIER = { dayCount: 0, minuteCount: -SNAP_MINUTES };
const LATER = { dayCount: 0, minuteCount: SNAP_MINUTES };
const PREVIOUS_DAY = { dayCount: -1, minuteCount: 0 };
const NEXT_DAY = { dayCount: 1, minuteCount: 0 };

/** What a screen reader offers on a block instead of dragging it. */
export const TIMING_ACTIONS: TimingAction[] = [
  { name: 'earlier', label: `Move ${SNAP_MINUTES} minutes earlier`, mode: 'move', offset: EARLIER },
  { name: 'later', label: `Move ${SNAP_MINUTES} minutes later`, mode: 'move', offset: LATER },
  { name: 'previousDay', label: 'Move to the previous day', mode: 'move', offset: PREVIOUS_DAY },
  { name: 'nextDay', label: 'Move to the next day', mode: 'move', offset: NEXT_DAY },
  { name: 'shorten', label: `Shorten by ${SNAP_MINUTES} minutes`, mode: 'resize', offset: EARLIER },
  { name: 'extend', label: `Extend by ${SNAP_MINUTES} minutes`, mode: 'resize', offset: LATER },
];
