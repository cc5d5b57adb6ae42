import { sumBy } from '../collections';

const SEGMENT_GAP = 2;
const MIN_SEGMENT_WIDTH = 4;

/** Divides `width` among `segments` by their positive values. The smallest stays visible. */
export function layOutStackedBar<Segment extends { value: number }>(
  segments: readonly Segment[],
  width: number,
): (Segment & { x: number; width: number })[] {
  const total = sumBy(segments, (segment) => segment.value);
  const flexibleWidth = width + SEGMENT_GAP - segments.length * (MIN_SEGMENT_WIDTH + SEGMENT_GAP);
  let nextX = 0;
  return segments.map((segment) => {
    const x = nextX;
    const segmentWidth = MIN_SEGMENT_WIDTH + (flexibleWidth * segment.value) / total;
    nextX += segmentWidth + SEGMENT_GAP;
    return { ...segment, x, width: segmentWidth };
  });
}
