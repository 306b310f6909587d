/** The only source of React Query keys. `params` must hold every value that the query reads. */
export const queryKeys = {
  /** A query over the record store, refreshed when any of `collections` changes. */
  records: (collections, name, params) => [
    'records',
    collections,
    name,
    params,
  ],
  /** A query that depends on the server or the device instead. */
  external: (name, params) => ['external', name, params],
};

export const dependsOnCollections = (
  [scope, collections],
  changedCollections,
) =>
  scope === 'records' && collections.some(name => changedCollections.has(name));
