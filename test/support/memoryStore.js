/** A key-value store in memory that logs every batch and fails on demand. */
export function createMemoryStore(initial = {}) {
  const store = {
    data: {...initial},
    batches: [],
    reads: [],
    failWrites: false,
    failRead: () => false,

    async getAllKeys() {
      if (store.failRead('*')) throw new Error('Cannot list the keys');
      return Object.keys(store.data);
    },
    async getItem(key) {
      store.reads.push(key);
      if (store.failRead(key)) throw new Error(`Cannot read ${key}`);
      return store.data[key] ?? null;
    },
    async setMany(entries) {
      if (store.failWrites) throw new Error('The disk is full');
      store.batches.push(entries);
      Object.assign(store.data, entries);
    },
  };
  return store;
}
