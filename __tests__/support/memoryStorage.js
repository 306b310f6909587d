/**
 * Returns a `createStorage` whose AsyncStorage databases live in memory and outlast a
 * simulated restart. `beforeWrite(name)` may throw to simulate a full disk or a crash.
 */
export const createMemoryStorageFactory = (beforeWrite = () => {}) => {
  const databases = new Map();
  return name => {
    if (!databases.has(name)) {
      databases.set(name, new Map());
    }
    const items = databases.get(name);
    const storage = {
      getAllKeys: async () => [...items.keys()],
      getItem: async key => items.get(key) ?? null,
      getMany: async keys =>
        Object.fromEntries(keys.map(key => [key, items.get(key) ?? null])),
      setItem: (key, value) => storage.setMany({ [key]: value }),
      removeItem: key => storage.removeMany([key]),
      clear: () => storage.removeMany([...items.keys()]),
      async setMany(entries) {
        beforeWrite(name);
        Object.entries(entries).forEach(([key, value]) =>
          items.set(key, value),
        );
      },
      async removeMany(keys) {
        beforeWrite(name);
        keys.forEach(key => items.delete(key));
      },
    };
    return storage;
  };
};
