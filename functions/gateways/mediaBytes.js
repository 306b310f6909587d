/** Returns the document id for a media `key`, which contains slashes. */
export const getMediaId = key => key.replaceAll('/', '~');

/**
 * Keeps the files of each media key in Firestore, one document a file.
 * A file must be smaller than Firestore's field limit of 1,048,487 bytes.
 */
export const createMediaBytesGateway = firestore => {
  const collection = firestore.collection('mediaBytes');
  const getReference = (key, fileName) =>
    collection.doc(`${getMediaId(key)}~${fileName}`);

  return {
    async writeFile(key, fileName, bytes) {
      await getReference(key, fileName).set({ key, bytes });
    },

    /** Returns a Buffer, or null when there is no such file. */
    async readFile(key, fileName) {
      return (await getReference(key, fileName).get()).get('bytes') ?? null;
    },

    async removeFiles(key) {
      const { docs } = await collection.where('key', '==', key).select().get();
      await Promise.all(docs.map(({ ref }) => ref.delete()));
    },
  };
};
