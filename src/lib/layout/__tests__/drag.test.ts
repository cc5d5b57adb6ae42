import { buildGeometry, buildTimingByDuration } from '../../../../test/builders/grid';
import { setTimeZone } from '../../../../test/timeZone';
import { createRange } from '../../collections';
import { findDragTarget, getDraggedFrame, getDragOffset, ZERO_OFFSET } from '../drag';
import { listDragAreas } from '../dragAreas';
import { applyDragOffset, getSlotTiming } from '../dragTiming';
import { layOutGrid } from '../gridLayout';

const MONDAY = '2026-06-08';
const GEOMETRY = buildGeometry();

/** Returns the target of a hold at `y` on Monday's only event. */
function startEventDrag(time: string, y: number, geometry = GEOMETRY) {
  return findTarget([buildTimingByDuration(`${MONDAY}T${time}`)], { x: 10, y }, geometry);
}

function findTarget(timings, point, geometry = GEOMETRY) {
  const events = timings.map((timing, index) => ({
    ...timing,
    id: String(index),
    calendarId: 'work',
  }));
  const areas = listDragAreas(layOutGrid(events, MONDAY, geometry), new Set(['work']));
  return findDragTarget(areas, point, geometry);
}

describe('findDragTarget', () => {
  it('moves a block that is held in the middle', () => {
    expect(startEventDrag('09:00', 570).mode).toBe('move');
  });

  it('resizes a block that is held at its lower edge', () => {
    expect(startEventDrag('09:00', 595).mode).toBe('resize');
  });

  it('does not resize at an edge that is not the end of the event', () => {
    expect(startEventDrag('23:30', 1439).mode).toBe('move');
  });

  it('takes a free hour from the quarter under the finger', () => {
    const slot = findTarget([], { x: 250, y: 620 });

    expect(getSlotTiming(slot, MONDAY)).toEqual(buildTimingByDuration('2026-06-10T10:15'));
  });

  it('finds nothing to drag on a "+n"', () => {
    const timings = createRange(0, 4).map(() => buildTimingByDuration('2026-06-08T09:00'));

    expect(findTarget(timings, { x: 100, y: 570 })).toBeNull();
  });
});

describe('getDragOffset', () => {
  it('snaps the start to a quarter of an hour', () => {
    expect(getDragOffset(startEventDrag('09:10', 570), { x: 0, y: 24 }, GEOMETRY).minuteCount).toBe(
      20,
    );
  });

  it('keeps an odd start when only the day changes', () => {
    expect(getDragOffset(startEventDrag('09:10', 570), { x: 250, y: 4 }, GEOMETRY)).toEqual({
      dayCount: 2,
      minuteCount: 0,
    });
  });

  it('stops at the last day and the last quarter', () => {
    expect(getDragOffset(startEventDrag('09:00', 570), { x: 5000, y: 5000 }, GEOMETRY)).toEqual({
      dayCount: 6,
      minuteCount: 885,
    });
  });

  it('starts a clamped event where its block is dropped', () => {
    const geometry = buildGeometry({ hourFrom: 8 });

    expect(
      getDragOffset(startEventDrag('06:00', 5, geometry), { x: 0, y: 60 }, geometry).minuteCount,
    ).toBe(180);
  });

  it('resizes to no less than a quarter of an hour, on the same day', () => {
    expect(getDragOffset(startEventDrag('09:00', 595), { x: 250, y: -300 }, GEOMETRY)).toEqual({
      dayCount: 0,
      minuteCount: -45,
    });
  });

  it.each([
    [-150, -1],
    [40, 0],
    [150, 1],
  ])('turns %i points sideways on a one-day grid into %i days', (x, dayCount) => {
    const geometry = buildGeometry({ dayCount: 1, dayWidth: 330 });

    expect(
      getDragOffset(startEventDrag('09:00', 570, geometry), { x, y: 0 }, geometry).dayCount,
    ).toBe(dayCount);
  });
});

describe('getDraggedFrame', () => {
  it('follows a move', () => {
    const frame = getDraggedFrame(
      startEventDrag('09:00', 570),
      { dayCount: 1, minuteCount: 30 },
      GEOMETRY,
    );

    expect(frame).toEqual({ left: 120, top: 570, width: 120, height: 60 });
  });

  it('follows a resize', () => {
    const frame = getDraggedFrame(
      startEventDrag('09:00', 595),
      { dayCount: 0, minuteCount: 30 },
      GEOMETRY,
    );

    expect(frame).toEqual({ left: 0, top: 540, width: 120, height: 90 });
  });
});

describe('applyDragOffset', () => {
  it('keeps the wall-clock time across a daylight-saving change', () => {
    setTimeZone('Europe/Berlin');

    const timing = applyDragOffset(buildTimingByDuration('2026-03-28T10:00'), 'move', {
      dayCount: 1,
      minuteCount: 0,
    });

    expect(timing).toEqual(buildTimingByDuration('2026-03-29T10:00'));
  });

  it('leaves a start with seconds unchanged without an offset', () => {
    const timing = buildTimingByDuration('2026-06-08T09:00:30');

    expect(applyDragOffset(timing, 'move', ZERO_OFFSET)).toEqual(timing);
  });

  it('does not shorten an event to nothing', () => {
    const timing = buildTimingByDuration('2026-06-08T09:00', 15);

    expect(applyDragOffset(timing, 'resize', { dayCount: 0, minuteCount: -15 })).toEqual(timing);
  });
});
