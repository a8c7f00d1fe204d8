/** Keeps each distinct item once, so that a plan can name it by its index. */
export interface Pool<T> {
  items: T[];
  /** Returns the item's index. */
  add: (item: T) => number;
}

export function createPool<T>(keyOf: (item: T) => string): Pool<T> {
  const items: T[] = [];
  const indexes = new Map<string, number>();
  return {
    items,
    add(item) {
      const key = keyOf(item);
      const index = indexes.get(key) ?? items.length;
      items[index] = item;
      indexes.set(key, index);
      return index;
    },
  };
}
