/** A TurboModule's event: call it to subscribe, and `emit` to play the native side. */
export function createNativeEvent() {
  const handlers = new Set();
  const event = handler => {
    handlers.add(handler);
    return {remove: () => handlers.delete(handler)};
  };
  event.emit = value => handlers.forEach(handler => handler(value));
  return event;
}
