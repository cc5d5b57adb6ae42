import { buildGeometry, buildTimingByDuration } from '../../../../test/builders/grid';
import { getInitialMinute, getInitialOffset } from '../initialScroll';

const NOW = new Date('2026-06-10T15:40').getTime();

it('opens today at the current time', () => {
  expect(getInitialMinute('2026-06-10', [buildTimingByDuration('2026-06-10T07:00')], NOW)).toBe(
    940,
  );
});

it('opens another day at the first event that starts on it', () => {
  const events = [
    buildTimingByDuration('2026-06-12T14:00'),
    buildTimingByDuration('2026-06-11T06:00', 1200),
  ];

  expect(getInitialMinute('2026-06-12', events, NOW)).toBe(840);
});

it('opens an empty day in the morning', () => {
  expect(getInitialMinute('2026-06-12', [], NOW)).toBe(600);
});

it('scrolls to a full hour before the initial time', () => {
  expect(getInitialOffset(940, buildGeometry(), 844)).toBe(780);
});

it('does not scroll above the first hour', () => {
  expect(getInitialOffset(300, buildGeometry({ hourFrom: 8 }), 844)).toBe(0);
});
