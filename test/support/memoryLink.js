/**
 * Two ends of a link over one in-memory queue. Messages wait in `queue` until a test delivers them,
 * so it can also drop, repeat and reorder them.
 */
export function createMemoryLink() {
  const listeners = {watch: new Set(), phone: new Set()};
  const queue = [];
  let connected = true;

  const end = (name, to) => ({
    async send(text) {
      if (!connected) throw new Error('The other device is out of reach');
      queue.push({to, text});
    },
    subscribe(listener) {
      listeners[name].add(listener);
      if (connected) listener.onConnection(true);
      return () => listeners[name].delete(listener);
    },
  });

  const deliver = ({to, text}) =>
    listeners[to].forEach(listener => listener.onMessage(text));

  return {
    watch: end('watch', 'phone'),
    phone: end('phone', 'watch'),
    queue,
    deliver,
    deliverAll: () => queue.splice(0).forEach(deliver),
    setConnected(value) {
      if (value === connected) return;
      connected = value;
      for (const listener of [...listeners.watch, ...listeners.phone])
        listener.onConnection(value);
    },
  };
}
