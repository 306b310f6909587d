/**
 * Where photos are kept. An entry point hands an implementation to App as `mediaStore`.
 * A key is `<uid>/<purpose>/<id>` and is written once. Each method rejects on failure.
 *
 * @typedef {object} MediaStore
 * @property {(file: {base64: string}, key: string) => Promise<string>} put
 *   Stores a JPEG and resolves to its URL. Repeating a call is safe.
 * @property {(key: string, options?: {isPreview: boolean}) => Promise<string>} get
 *   Resolves to a URI for `<Image>`. With `isPreview` it may be a smaller copy.
 * @property {(key: string) => Promise<void>} remove
 *   Removes an image that no record uses. Does nothing when `key` has no image.
 */

const METHOD_NAMES = ['put', 'get', 'remove'];

/** Throws unless `mediaStore` implements the interface. */
export const assertMediaStore = mediaStore => {
  for (const name of METHOD_NAMES) {
    if (typeof mediaStore?.[name] !== 'function') {
      throw new TypeError(`mediaStore.${name} must be a function`);
    }
  }
};
