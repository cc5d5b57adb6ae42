import fc from 'fast-check';
import { buildGeometry, buildTimingByDuration } from '../../../../test/builders/grid';
import { assertProperty } from '../../../../test/property';
import { setTimeZone, TIME_ZONES } from '../../../../test/timeZone';
import { filterEventsInRange } from '../../calendar/occurrences';
import { createRange } from '../../collections';
import {
  addCalendarDays,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_DAY,
  toInstant,
} from '../../dates/calendarDate';
import { getDayRange } from '../../dates/ranges';
import { type Frame, getGridHeight, MIN_BLOCK_HEIGHT, MIN_BLOCK_WIDTH } from '../gridGeometry';
import { layOutGrid } from '../gridLayout';

const MONDAY = '2026-06-08';
const OFFICE_HOURS = { hourFrom: 8, hourTo: 18 };
const THREE_COLUMNS = { dayWidth: 150 };

function layOutWeek(events, geometryOverrides = {}) {
  return layOutGrid(events, MONDAY, buildGeometry(geometryOverrides));
}

function listFrames(events, geometryOverrides = {}) {
  return layOutWeek(events, geometryOverrides).blocks.map(({ frame }) => frame);
}

describe('position', () => {
  it('sizes a block by its duration in the column of its day', () => {
    expect(listFrames([buildTimingByDuration('2026-06-10T09:30', 90)])).toEqual([
      { left: 240, top: 570, width: 120, height: 90 },
    ]);
  });

  it.each(['2026-03-29', '2026-10-25'] as const)(
    'puts 10:00 on the 10:00 line on the daylight-saving day %s',
    (date) => {
      setTimeZone('Europe/Berlin');

      const { blocks } = layOutGrid(
        [buildTimingByDuration(`${date}T10:00`)],
        date,
        buildGeometry(),
      );

      expect(blocks[0].frame).toMatchObject({ top: 600, height: 60 });
    },
  );

  it.each([0, 15])(
    'draws %i minutes at the minimum height and keeps the true end',
    (minuteCount) => {
      const [block] = layOutWeek([buildTimingByDuration('2026-06-08T09:00', minuteCount)]).blocks;

      expect(block).toMatchObject({
        frame: { height: MIN_BLOCK_HEIGHT },
        segment: { endMinute: 540 + minuteCount },
      });
    },
  );

  it('keeps an event that ends at midnight off the next day', () => {
    const events = [
      buildTimingByDuration('2026-06-12T22:00', 120),
      buildTimingByDuration('2026-06-13T00:00', 30),
    ];

    expect(listFrames(events)).toEqual([
      { left: 480, top: 1320, width: 120, height: 120 },
      { left: 600, top: 0, width: 120, height: 30 },
    ]);
  });

  it('cuts an overnight event at midnight', () => {
    expect(layOutWeek([buildTimingByDuration('2026-06-08T22:00', 240)]).blocks).toMatchObject([
      { frame: { left: 0, top: 1320, height: 120 }, segment: { isClampedAtBottom: true } },
      { frame: { left: 120, top: 0, height: 120 }, segment: { isClampedAtTop: true } },
    ]);
  });

  it('leaves events of a day or more to the all-day strip', () => {
    const events = [
      { allDay: true, start: MONDAY, end: '2026-06-09' },
      buildTimingByDuration('2026-06-08T09:00', MINUTES_PER_DAY),
    ];

    expect(listFrames(events)).toEqual([]);
  });
});

describe('visible hours', () => {
  it.each([
    ['starts before', '07:00', 120, { top: 0, height: 60 }, true, false],
    ['is wholly before', '05:00', 60, { top: 0, height: 24 }, true, false],
    ['ends after', '17:00', 120, { top: 540, height: 60 }, false, true],
    ['is wholly after', '20:00', 60, { top: 576, height: 24 }, false, true],
    ['exactly fills', '08:00', 600, { top: 0, height: 600 }, false, false],
  ])(
    'fits in an event that %s them',
    (_, time, minuteCount, frame, isClampedAtTop, isClampedAtBottom) => {
      const [block] = layOutWeek(
        [buildTimingByDuration(`${MONDAY}T${time}`, minuteCount)],
        OFFICE_HOURS,
      ).blocks;

      expect(block).toMatchObject({ frame, segment: { isClampedAtTop, isClampedAtBottom } });
    },
  );
});

describe('overlaps', () => {
  it('puts overlapping events side by side', () => {
    const events = [
      buildTimingByDuration('2026-06-08T09:30'),
      buildTimingByDuration('2026-06-08T09:00'),
    ];

    expect(listFrames(events)).toMatchObject([
      { top: 540, left: 0, width: 60 },
      { top: 570, left: 60, width: 60 },
    ]);
  });

  it('gives consecutive events the full width', () => {
    const events = [
      buildTimingByDuration('2026-06-08T09:00'),
      buildTimingByDuration('2026-06-08T10:00'),
    ];

    expect(listFrames(events)).toMatchObject([{ width: 120 }, { width: 120 }]);
  });

  it('widens a block into the free columns at its right', () => {
    const events = [
      buildTimingByDuration('2026-06-08T09:00', 240),
      buildTimingByDuration('2026-06-08T09:00'),
      buildTimingByDuration('2026-06-08T09:00'),
      buildTimingByDuration('2026-06-08T11:00'),
    ];

    expect(listFrames(events, THREE_COLUMNS).at(-1)).toMatchObject({
      top: 660,
      left: 50,
      width: 100,
    });
  });

  it('collapses the events that do not fit into the last column', () => {
    const events = createRange(0, 5).map(() => buildTimingByDuration('2026-06-08T09:00'));

    expect(layOutWeek(events, THREE_COLUMNS)).toMatchObject({
      blocks: { length: 2 },
      overflows: [
        { segments: { length: 3 }, frame: { left: 100, top: 540, width: 50, height: 60 } },
      ],
    });
  });
});

describe.each(TIME_ZONES)('any week in %s', (timeZone) => {
  const TOLERANCE = 1e-6;
  // Together these weeks contain a daylight-saving change of each zone that has one.
  const FIRST_DATES = ['2026-03-05', '2026-04-02', '2026-09-03', '2026-10-22'] as const;

  const weekArbitrary = fc
    .record({
      firstDate: fc.constantFrom(...FIRST_DATES),
      hourFrom: fc.integer({ min: 0, max: 11 }),
      hourTo: fc.integer({ min: 12, max: 24 }),
      hourHeight: fc.integer({ min: 48, max: 100 }),
      dayWidth: fc.integer({ min: 2 * MIN_BLOCK_WIDTH, max: 340 }),
      spans: fc.array(
        fc.tuple(
          fc.integer({ min: -MINUTES_PER_DAY, max: 5 * MINUTES_PER_DAY }),
          fc.nat(MINUTES_PER_DAY - 1),
        ),
        { maxLength: 30, size: 'max' },
      ),
    })
    .map(({ firstDate, spans, ...geometryOverrides }) => {
      const events = spans.map(([startMinute, minuteCount]) => {
        const start = toInstant(firstDate) + startMinute * MILLISECONDS_PER_MINUTE;
        return {
          allDay: false as const,
          start,
          end: start + minuteCount * MILLISECONDS_PER_MINUTE,
        };
      });
      const geometry = buildGeometry(geometryOverrides);
      const { blocks, overflows } = layOutGrid(events, firstDate, geometry);
      return {
        firstDate,
        events,
        geometry,
        frames: [...blocks, ...overflows].map(({ frame }) => frame),
        segments: [
          ...blocks.map((block) => block.segment),
          ...overflows.flatMap((overflow) => overflow.segments),
        ],
      };
    });

  function doFramesIntersect(first: Frame, second: Frame) {
    const width =
      Math.min(first.left + first.width, second.left + second.width) -
      Math.max(first.left, second.left);
    const height =
      Math.min(first.top + first.height, second.top + second.height) -
      Math.max(first.top, second.top);
    return width > TOLERANCE && height > TOLERANCE;
  }

  beforeEach(() => setTimeZone(timeZone));

  it('has no two frames that intersect', () => {
    assertProperty(
      fc.property(weekArbitrary, ({ frames }) =>
        frames.every(
          (frame, index) =>
            !frames.slice(index + 1).some((other) => doFramesIntersect(frame, other)),
        ),
      ),
      60,
    );
  });

  it('has only tappable frames inside the grid', () => {
    assertProperty(
      fc.property(weekArbitrary, ({ frames, geometry }) =>
        frames.every(
          ({ top, width, height }) =>
            width >= MIN_BLOCK_WIDTH &&
            height >= MIN_BLOCK_HEIGHT &&
            top >= 0 &&
            top + height <= getGridHeight(geometry),
        ),
      ),
      60,
    );
  });

  it('makes every event reachable once on each day that it overlaps', () => {
    assertProperty(
      fc.property(weekArbitrary, ({ firstDate, events, segments }) => {
        for (const dayIndex of createRange(0, 7)) {
          const expectedEvents = filterEventsInRange(
            events,
            getDayRange(addCalendarDays(firstDate, dayIndex)),
          );
          const drawnEvents = segments
            .filter((segment) => segment.dayIndex === dayIndex)
            .map(({ event }) => event)
            .sort((first, second) => events.indexOf(first) - events.indexOf(second));
          expect(drawnEvents).toEqual(expectedEvents);
        }
      }),
      60,
    );
  });
});
