/** Returns the first item with the lowest cost, or undefined when no cost is within `maxCost`. */
export function findMinimum<Item>(
  items: readonly Item[],
  getCost: (item: Item) => number,
  maxCost = Infinity,
): Item | undefined {
  let bestItem: Item | undefined;
  let bestCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < bestCost && cost <= maxCost) {
      bestItem = item;
      bestCost = cost;
    }
  }
  return bestItem;
}
