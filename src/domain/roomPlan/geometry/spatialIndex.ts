import Flatbush from 'flatbush';

import type { Bounds } from './bounds';

/** Returns the items whose bounds touch the given bounds. */
export type SpatialSearch<Item> = (bounds: Bounds) => Item[];

export function createSpatialSearch<Item>(
  items: readonly Item[],
  getBounds: (item: Item) => Bounds,
): SpatialSearch<Item> {
  // Flatbush rejects an empty index.
  if (items.length === 0) return () => [];

  const index = new Flatbush(items.length);
  for (const item of items) {
    const { minX, minY, maxX, maxY } = getBounds(item);
    index.add(minX, minY, maxX, maxY);
  }
  index.finish();

  return ({ minX, minY, maxX, maxY }) =>
    index.search(minX, minY, maxX, maxY).flatMap((itemIndex) => items[itemIndex] ?? []);
}
