const BATCH_SIZE = 500;

/** Calls `visitItem` for each of `items`. Between batches, touches are handled and frames render. */
export async function forEachInBatches<Item>(
  items: Iterable<Item>,
  visitItem: (item: Item) => void,
): Promise<void> {
  let itemCount = 0;
  for (const item of items) {
    visitItem(item);
    itemCount += 1;
    if (itemCount % BATCH_SIZE === 0) await new Promise((resolve) => setTimeout(resolve, 0));
  }
}
