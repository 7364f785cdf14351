/** A reload frees the lock a moment after the new page asks for it. */
const PATIENCE_MS = 600;

/** Queues for a store's Web Lock and holds it for the life of the page, unless another tab takes over. */
export function claimStore(store: string, onChange: (isOurs: boolean) => void) {
  const patience = setTimeout(() => onChange(false), PATIENCE_MS);
  let queueing = new AbortController();

  async function request(options: LockOptions) {
    try {
      await navigator.locks.request(store, options, () => {
        clearTimeout(patience);
        onChange(true);
        return new Promise(() => {});
      });
    } catch (error) {
      const wasTaken =
        error instanceof DOMException &&
        error.name === 'AbortError' &&
        !options.signal?.aborted;
      if (!wasTaken) return;
      onChange(false);
      queueing = new AbortController();
      void request({signal: queueing.signal});
    }
  }

  void request({signal: queueing.signal});
  return function takeOver() {
    queueing.abort();
    void request({steal: true});
  };
}
