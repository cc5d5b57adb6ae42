export type Random = {
  /** Returns an integer from `min` to `max`, both included. */
  nextInteger: (min: number, max: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
};

/** A seeded linear congruential generator, so that sample and benchmark data are reproducible. */
export function createRandom(seed: number): Random {
  let state = seed;

  function nextInteger(min: number, max: number): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return min + Math.floor((state / 2 ** 32) * (max - min + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    return items[nextInteger(0, items.length - 1)] as Item;
  }

  return { nextInteger, pickItem };
}
