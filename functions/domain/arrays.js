/** Returns a Map from `getKey(item)` to its items. Node 20 has no `Map.groupBy`. */
export const groupBy = (items, getKey) => {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) {
      groups.get(key).push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
};

export const splitIntoBatches = (items, batchSize) =>
  Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );

export const sumBy = (items, getValue) =>
  items.reduce((sum, item) => sum + getValue(item), 0);

export const compareOldestFirst = (first, second) =>
  first.createdAt - second.createdAt;

export const compareNewestFirst = (first, second) =>
  second.createdAt - first.createdAt;
