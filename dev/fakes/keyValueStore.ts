import type { KeyValueStore } from '@/services/keyValueStore';

interface FakeKeyValueStore extends KeyValueStore {
  items: Map<string, string>;
}

/** Stands in for both `keyValueStore` and `secureStore`. */
export function createFakeKeyValueStore(): FakeKeyValueStore {
  const items = new Map<string, string>();
  return {
    items,
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    setItem(key, value) {
      items.set(key, value);
      return Promise.resolve();
    },
    removeItem(key) {
      items.delete(key);
      return Promise.resolve();
    },
  };
}
