import { layOutStackedBar } from '../barLayout';
import { mergeSmallShares } from '../summary';

it('fills the width of a stacked bar', () => {
  const lastSegment = layOutStackedBar([{ value: 3 }, { value: 2 }, { value: 1 }], 300).at(-1);

  expect(lastSegment.x + lastSegment.width).toBeCloseTo(300);
});

it('keeps a tiny segment visible', () => {
  const [, tinySegment] = layOutStackedBar([{ value: 1e9 }, { value: 1 }], 300);

  expect(tinySegment.width).toBeGreaterThanOrEqual(4);
});

it('merges the smallest cost shares with the other costs', () => {
  const shares = [
    { category: 'fuel', amount: 90 },
    { category: 'other', amount: 50 },
    { category: 'tax', amount: 20 },
    { category: 'toll', amount: 5 },
  ];

  expect(mergeSmallShares(shares, 2)).toEqual([
    { category: 'fuel', amount: 90 },
    { category: 'tax', amount: 20 },
    { category: 'other', amount: 55 },
  ]);
});
