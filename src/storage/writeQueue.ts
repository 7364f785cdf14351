import type {KeyValueStore} from '../services/keyValueStore';

const RETRY_MS = 5000;

export interface Writable {
  isLoaded(): boolean;
  load(): Promise<void>;
  /** The keys and texts that make the store match memory. */
  encode(): Record<string, string>;
}

export type WriteQueue = ReturnType<typeof createWriteQueue>;

/**
 * Writes one batch at a time. A batch holds every changed document as it stood at one instant between
 * actions, so a kill never leaves half an action behind.
 */
export function createWriteQueue(
  store: KeyValueStore,
  onFailing: (failing: boolean) => void,
) {
  const changed = new Set<Writable>();
  const waiters: (() => void)[] = [];
  let writing = false;
  let failing = false;
  let closed = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function writeBatch() {
    // The first wait also lets the action that caused this write make the rest of its changes.
    do await Promise.all([...changed].map(document => document.load()));
    while ([...changed].some(document => !document.isLoaded()));

    const documents = [...changed];
    changed.clear();
    try {
      if (!closed)
        await store.setMany(
          Object.assign({}, ...documents.map(document => document.encode())),
        );
    } catch (error) {
      documents.forEach(document => changed.add(document));
      throw error;
    }
  }

  function setFailing(value: boolean) {
    if (failing !== value) onFailing((failing = value));
  }

  async function flush() {
    if (writing) return;
    writing = true;
    clearTimeout(retry);
    try {
      while (changed.size > 0) await writeBatch();
      setFailing(false);
      if (!closed) waiters.splice(0).forEach(resolve => resolve());
    } catch {
      setFailing(true);
      if (!closed) retry = setTimeout(flush, RETRY_MS);
    } finally {
      writing = false;
    }
  }

  return {
    flush,
    add(document: Writable) {
      changed.add(document);
      void flush();
    },
    /** Resolves once every change made so far is stored, however many retries that takes. */
    saved: () =>
      new Promise<void>(resolve =>
        writing || closed || changed.size > 0
          ? waiters.push(resolve)
          : resolve(),
      ),
    /** From now on nothing is written, and nothing counts as saved. */
    close() {
      closed = true;
      clearTimeout(retry);
    },
  };
}
