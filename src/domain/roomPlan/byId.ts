interface Identified {
  id: string;
}

export function findById<Item extends Identified>(
  items: readonly Item[],
  id: string,
): Item | undefined {
  return items.find((item) => item.id === id);
}

export function replaceById<Item extends Identified>(
  items: readonly Item[],
  id: string,
  update: (item: Item) => Item,
): Item[] {
  return items.map((item) => (item.id === id ? update(item) : item));
}

export function removeById<Item extends Identified>(items: readonly Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}
