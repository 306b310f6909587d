import { splitIntoBatches } from '../../functions/domain/arrays';
import { UserError } from '../../functions/domain/errors';

// SQLite limits the number of parameters in one statement.
const KEYS_PER_CALL = 500;

export class StorageFullError extends UserError {
  constructor(cause) {
    super(
      "This couldn't be saved because your phone's storage is full. Free up some space and try again.",
      'resource-exhausted',
      { cause },
    );
  }
}

/** Returns `[key, parsedValue]` for every entry of an AsyncStorage database. */
export const readAllJson = async storage => {
  const entries = [];
  const allKeys = await storage.getAllKeys();
  for (const keys of splitIntoBatches(allKeys, KEYS_PER_CALL)) {
    for (const [key, json] of Object.entries(await storage.getMany(keys))) {
      entries.push([key, JSON.parse(json)]);
    }
  }
  return entries;
};

/** Writes `[key, value]` entries in one transaction, or throws a StorageFullError. */
export const writeJson = async (storage, entries) => {
  const jsonByKey = Object.fromEntries(
    entries.map(([key, value]) => [key, JSON.stringify(value)]),
  );
  try {
    await storage.setMany(jsonByKey);
  } catch (cause) {
    throw new StorageFullError(cause);
  }
};

export const removeKeys = async (storage, keys) => {
  for (const batch of splitIntoBatches(keys, KEYS_PER_CALL)) {
    await storage.removeMany(batch);
  }
};
