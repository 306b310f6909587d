const cloneJson = value => JSON.parse(JSON.stringify(value ?? null));

const createError = code => Object.assign(new Error(code), { code });

const isAfterCursor = (document, cursor) =>
  document.seq > cursor.seq ||
  (document.seq === cursor.seq && document.id > cursor.id);

/** One account's Firestore data in memory, with the sequence rule, for tests that run thousands of syncs. */
export class MemoryServer {
  head = { seq: 1, epoch: 'first', collectionSeqs: {}, devices: {} };
  readCount = 0;
  #documentsByPath = new Map();

  listDocuments(collection) {
    return [...this.#documentsByPath]
      .filter(([path]) => path.startsWith(`${collection}/`))
      .map(([path, data]) => ({ ...cloneJson(data), id: path.split('/')[1] }));
  }

  /** `takeFault()` returns 'lostRequest', 'lostReply' or nothing, for the next commit. */
  createRemote(takeFault = () => undefined) {
    const readHead = async () => {
      this.readCount += 1;
      return cloneJson(this.head);
    };
    return {
      readHead,
      watchHead: () => () => {},
      isAccountActive: async () => true,
      fetchDocuments: async (collection, { cursor, count }) => {
        const documents = this.listDocuments(collection)
          .filter(document => !cursor || isAfterCursor(document, cursor))
          .sort((first, second) => (isAfterCursor(first, second) ? 1 : -1))
          .slice(0, count);
        this.readCount += Math.max(documents.length, 1);
        return documents;
      },
      runTransaction: async callback => {
        let batch = null;
        const result = await callback({
          readHead,
          readDocument: async (collection, id) =>
            cloneJson(this.#documentsByPath.get(`${collection}/${id}`)),
          writeBatch: (head, writes) => {
            batch = cloneJson({ head, writes });
          },
        });
        if (batch) {
          this.#commitBatch(batch, takeFault());
        }
        return result;
      },
    };
  }

  #commitBatch({ head, writes }, fault) {
    if (fault === 'lostRequest') {
      throw createError('unavailable');
    }
    if (head.seq !== this.head.seq + 1) {
      throw createError('permission-denied');
    }
    this.head = head;
    for (const { collection, id, data } of writes) {
      this.#documentsByPath.set(`${collection}/${id}`, {
        ...data,
        seq: head.seq,
      });
    }
    if (fault === 'lostReply') {
      throw createError('unavailable');
    }
  }
}
